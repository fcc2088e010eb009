import { createToolSearch } from '#domain/toolSearch.js';
import { tabsOn } from '../../tabs/table';
import { toolsIn } from './tools';

const find = createToolSearch(toolsIn(tabsOn('android')));
const found = (query) => find(query).map(({ id }) => id);

test.each([
  ['radar', 'radar'],
  ['ＲＡＤ', 'radar'],
  ['Which subject am I weakest in?', 'radar'],
  ['How do I make the text bigger?', 'textSize'],
  ['can it check my writing', 'essay'],
  ['flashcards', 'vocabulary'],
  ['I forgot to start the timer yesterday', 'addSession'],
  ['how do I delete my account', 'deleteAccount'],
  ['log out', 'settings'],
  ['I feel stuck', 'journal'],
  ['れーだー', 'radar'],
  ['文字を大きくしたい', 'textSize'],
  ['英作文を添削してほしい', 'essay'],
  ['退会するには？', 'deleteAccount'],
  ['苦手はどこでわかる', 'radar'],
])('"%s" finds %s among the first two', (query, id) => expect(found(query).slice(0, 2)).toContain(id));

test.each([
  ['quizzes', 'questions'],
  ['planning', 'plans'],
  ['saved sets', 'savedSets'],
  ['how many hours did I study this week?', 'subjectStats'],
  ['watch an ad', 'subscription'],
  ['苦手な科目はどこで見られる？', 'radar'],
  ['日記を見られたくない', 'pin'],
  ['calender', 'calendar'],
  ['vocabluary', 'vocabulary'],
  ['sign out', 'settings'],
  ['delete a deck', 'vocabulary'],
  ['パスワードを忘れた', 'recoveryCodes'],
  ['pomod', 'timer'],
  ['ぽもど', 'timer'],
])('"%s" finds %s first', (query, id) => expect(found(query)[0]).toBe(id));

test('"graph" finds every chart of Stats', () =>
  expect(found('graph')).toEqual(expect.arrayContaining(['calendar', 'hourly', 'subjectStats', 'radar', 'matrix'])));

test('a tool’s own title, in each language, brings a tool of that title first', () => {
  const titles = toolsIn(tabsOn('android')).flatMap((tool) => tool.titles);
  expect(titles.filter((title) => !find(title)[0]?.titles.includes(title))).toEqual([]);
});

test.each(['xylophone', 'how do I', '???', 'ぬぬぬ', '(['])('"%s" finds nothing', (query) =>
  expect(found(query)).toEqual([]),
);
