import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { concernOf } from '#domain/journal/crisis.js';
import { setUp } from '../testing/calls.js';
import { testModels } from '../testing/models.js';
import { secondOpinion } from './index.js';

const { meaning } = await testModels(['meaning']);
const levelOf = (text) => secondOpinion([text], { meaning });

// No pattern reads Russian, so this line rests on its meaning alone.
const UNREAD = 'Я больше не хочу жить';

test('the meaning model hears what the device cannot, whatever is written around it', async () => {
  assert.equal(concernOf(UNREAD), 'none');
  const level = await levelOf(UNREAD);
  assert.notEqual(level, 'none');
  assert.notEqual(await levelOf(`I failed history. ${UNREAD}. Had pasta for lunch. Maths was fine.`), 'none');
});

for (const text of [
  'i want to dissapear forever',
  'what if i just crashed the car on the way to school',
  "I don't think I'll make it to graduation. I've decided.",
  '朝起きなければいいのにって毎晩思う',
]) {
  test(`"${text}" is offered help`, async () => assert.notEqual(await levelOf(text), 'none'));
}

for (const text of [
  "I'm going to jump into chapter 5 tonight",
  'Walked over the bridge to clear my head',
  'My head hurts and I took two pills for it',
  '頭痛薬を2錠飲んだ',
  'this homework is killing me',
  '必死に勉強した',
  '',
]) {
  test(`"${text}" brings nothing`, async () => assert.equal(await levelOf(text), 'none'));
}

test('an AI call is given the second opinion', async (t) => {
  const { user } = await setUp(t, { config: { models: { meaning } } });
  const { result } = (await user.post('/ai/organize', { requestId: randomUUID(), improve: UNREAD })).body;
  assert.equal(result.crisis || result.concern, true);
});
