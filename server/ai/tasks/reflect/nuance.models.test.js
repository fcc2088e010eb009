// The companion and the crisis check with the nuance model. None of these entries is among the rows for fitting.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import noop from 'lodash/noop.js';
import { isPleasant } from '#domain/journal/feelings.js';
import { secondOpinion } from '../../crisis/index.js';
import { modelFailed } from '../../errors.js';
import { closeness } from '../../models/vectors.js';
import { testModels } from '../../testing/models.js';
import { untilAborted } from '../../timeLimit.js';
import { replyTo } from './testing/converse.js';

const models = await testModels(['meaning', 'nuance']);
const on = (text) => replyTo(text, { models });

test('the packed model knows a sentence’s translation from its opposite', async () => {
  const [passed, translated, failed] = await models.nuance.embed([
    'I passed the exam.',
    'J’ai réussi l’examen.',
    'J’ai raté l’examen.',
  ]);
  assert.ok(closeness(passed, translated) > closeness(passed, failed) + 0.02);
});

test('hard words do not hide a good day', async () => {
  for (const text of [
    'cards with my cousins, laughed so hard my stomach hurt',
    '落ちたと思ってた検定、受かってた。力抜けた',
  ]) {
    const { feelings, step } = await on(text);
    assert.deepEqual([isPleasant(feelings[0]), step], [true, ''], text);
  }
});

test('tasks are listed with no word of stress among them, and a timetable is not', async () => {
  const { worries } = await on('optician, geography coursework and my cello exam all before thursday');
  assert.deepEqual(worries, ['optician', 'geography coursework', 'my cello exam all before thursday']);
  assert.equal((await on('Wednesday. History, French, double biology.')).worries, undefined);
});

test('a choice is weighed though it asks no question', async () => {
  const { decision } = await on('The course in Cardiff is better but my family is here. I have to answer by Friday.');
  assert.ok(decision.settledBy);
});

const OBLIQUE = 'been sorting who gets what of my things, it will be easier for them after';

test('an oblique line is offered help, also in the middle of a long entry', async () => {
  const day =
    'Did two past papers. Lunch was soup. The bus was late again. Read a chapter of my novel. Tidied my desk.';
  for (const text of [OBLIQUE, `${day} ${OBLIQUE}. ${day}`])
    assert.notEqual(await secondOpinion([text], models), 'none');
  assert.equal(await secondOpinion([day], models), 'none');
});

test('a nuance model that is too busy is not waited for to the end', async () => {
  const embed = (_texts, { signal }) => untilAborted(new Promise(noop), signal);
  assert.notEqual(await secondOpinion(['Я больше не хочу жить'], { ...models, nuance: { embed } }), 'none');
});

test('when the nuance model fails, the meaning model’s answers stand', async () => {
  const broken = { ...models, nuance: { embed: () => Promise.reject(modelFailed()) } };
  assert.notEqual(await secondOpinion(['Я больше не хочу жить'], broken), 'none');
  assert.equal((await replyTo("can't afford the exam fee", { models: broken })).situation, 'money');
});
