import { findTools } from '#domain/toolSearch.js';
import { tabsOn } from '../../tabs/table';
import { toolsIn } from './tools';

const tools = toolsIn(tabsOn('android'));
const found = (query) => findTools(tools, query).map(({ id }) => id);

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

test.each(['xylophone', 'how do I', '???', 'ぬぬぬ', '(['])('"%s" finds nothing', (query) =>
  expect(found(query)).toEqual([]),
);
