// Entries that were once misheard, read with the real small models. None of them is among the rows for fitting.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEELINGS, isPleasant } from '#domain/journal/feelings.js';
import { testModels } from '../../testing/models.js';
import { converse, replyTo } from './testing/converse.js';

const models = await testModels();
const on = (text, options) => replyTo(text, { models, ...options });

for (const [text, situation, stepIsStudy] of [
  ['I finished nothing today', 'nothingDone', true],
  ['Sat for 4 hours and finished zero questions', 'nothingDone', true],
  ["I didn't get the scholarship", 'rejection', false],
  ['彼氏と喧嘩して勉強に集中できない', 'partner', false],
  ['My manager tore my report apart', 'feedback', false],
  ["can't afford the exam fee", 'money', false],
  ['stuck on Q7 eigenvalues matrix diagonalisation', 'hardTopic', true],
  ['cba w revision rn ngl', 'motivation', true],
]) {
  test(`“${text}” is heard as ${situation}`, async () => {
    const reply = await on(text);
    assert.deepEqual(
      [reply.situation, reply.stepIsStudy, reply.feelings.some(isPleasant)],
      [situation, stepIsStudy, false],
    );
  });
}

test('several worries come back as a list in the student’s words', async () => {
  const { worries, feelings } = await on(
    '3 assignments + a presentation + work shifts this week and i dont know where to even start',
  );
  assert.deepEqual(
    [worries, feelings[0]],
    [['3 assignments', 'a presentation', 'work shifts this week'], 'overwhelmed'],
  );
});

test('worries from different parts of life are listed, and a story is not', async () => {
  const { worries } = await on('My landlord wants more rent, my sister and I keep arguing, and I failed my last test.');
  assert.deepEqual(worries, ['My landlord wants more rent', 'my sister and I keep arguing', 'I failed my last test']);
  assert.equal((await on('I worked so hard, but I got a bad grade, and now my parents are angry.')).worries, undefined);
});

test('a decision gets its two sides and what would settle it', async () => {
  const { decision, stepIsStudy } = await on('Should I drop chemistry?');
  assert.deepEqual([decision.sides, stepIsStudy], [['Drop chemistry', 'Don’t, at least for now'], false]);
  assert.ok(decision.settledBy);
});

test('a good day gets no homework', async () => {
  for (const text of ['Got my physics paper back and it was a 94!', '漢検に受かってた！']) {
    const { feelings, step } = await on(text);
    assert.deepEqual([isPleasant(feelings[0]), step], [true, ''], text);
  }
});

test('an entry that shows no feeling gets some to tap, and none is claimed', async () => {
  const { feelings, offeredFeelings, free } = await on('Geography, pages 30 to 42.');
  assert.deepEqual([feelings, offeredFeelings.length, free], [[], 3, true]);
});

test('the second turn builds on the answer, and the third ends the thread', async () => {
  const texts = [
    'My history exam is on Friday and I am not ready',
    'the cold war unit',
    'I could make a timeline tonight',
  ];
  const [, second, third] = await converse(texts, { models });
  assert.match(second.step, /“the cold war unit”/);
  assert.match(third.step, /“I could make a timeline tonight”/);
  assert.deepEqual([second.ended, third.ended, third.question], [false, true, '']);
});

test('“no idea” gets an easier question, and thanks a goodbye, both free', async () => {
  const [, unsure, bye] = await converse(['I keep putting off my essay', 'no idea honestly', 'ok thanks, bye'], {
    models,
  });
  assert.deepEqual([unsure.free, Boolean(unsure.question), bye.free, bye.ended], [true, true, true, true]);
});

test('grief that comes up in an answer takes over from the study advice', async () => {
  const [, reply] = await converse(["I can't concentrate on anything", 'my grandad died on Sunday'], { models });
  assert.deepEqual([reply.situation, reply.stepIsStudy], ['loss', false]);
});

test('the large model is weighed in only where it passed its test', async () => {
  const odds = async () => FEELINGS.map((feeling) => (feeling === 'jealous' ? 0 : 30));
  const firstWith = async (passed) =>
    (await on('I keep thinking about what happened at school', { models: { ...models, large: { odds, passed } } }))
      .feelings[0];
  assert.equal(await firstWith(() => true), 'jealous');
  assert.notEqual(await firstWith(() => false), 'jealous');
});
