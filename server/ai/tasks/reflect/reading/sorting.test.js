import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sidesIn } from './sides.js';
import { partsOf } from './worries.js';

test('a list is cut into its items, however it is written', () => {
  const cases = {
    'I have a quiz, two essays and work': ['a quiz', 'two essays', 'work'],
    '- email Sam\n- 1,800 flashcards': ['email Sam', '1,800 flashcards'],
    'Rent is late. Also my boyfriend and I keep arguing.': ['Rent is late', 'my boyfriend and I keep arguing'],
    '1. essay 2. laundry 3. call home': ['essay', 'laundry', 'call home'],
    数学の宿題とレポートと部活が重なってる: ['数学の宿題', 'レポート', '部活'],
    '①予習 ②宿題 ③買い出し': ['予習', '宿題', '買い出し'],
    '1) essay 2) tax return': ['essay', 'tax return'],
    '彼氏と喧嘩したし、課題もある': ['彼氏と喧嘩した', '課題もある'],
  };
  for (const [text, parts] of Object.entries(cases)) assert.deepEqual(partsOf(text), parts);
});

test('a decision’s sides are the student’s own words', () => {
  const cases = {
    'Should I drop art or keep going?': ['Drop art', 'Keep going'],
    'Long week. Torn between law and history, honestly.': ['Law', 'History'],
    "I don't know whether to tell her or not": ['Tell her', 'Other'],
    'thinking about quitting choir but I would miss it': ['Quitting choir', 'Other'],
    'Biology vs economics': ['Biology', 'Economics'],
    'Leeds or York?': ['Leeds', 'York'],
    就職するか進学するか迷う: ['就職する', '進学する'],
    東京と京都で迷ってる: ['東京', '京都'],
    部活を辞めるべきかな: ['部活を辞める', 'Other'],
    'Should I ask her or is that weird?': ['Ask her', 'Other'],
    本当のことを話すべきか悩む: ['本当のことを話す', 'Other'],
    'The job pays more, but my friends are here. Hmm.': ['The job pays more', 'My friends are here'],
    '留学はしたいけど、就活に遅れるのも困る。': ['留学はしたい', '就活に遅れるのも困る'],
    'I have two offers but I cannot choose': [],
    'so hard to choose': [],
  };
  for (const [text, sides] of Object.entries(cases)) assert.deepEqual(sidesIn(text, 'Other'), sides, text);
});
