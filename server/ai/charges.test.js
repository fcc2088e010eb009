import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { creditsOf, liveRecords, outcomeOf, setUp } from './testing/calls.js';
import { deleteRecord, readingTask, sendEssay, undoDeletion } from './testing/readingTask.js';

const setUpTask = (t, hooks, { env, models = {} } = {}) =>
  setUp(t, { env, config: { aiTasks: [{ ...readingTask, ...hooks }], models } });

const priceOf = async (user, essay) => (await user.post('/ai/essay/price', { essay })).body.result.cost;

test('after Delete and Undo, the same essay gets its saved grade for free', async (t) => {
  const { user } = await setUpTask(t);
  const first = (await sendEssay(user, 'An essay.')).body;
  await deleteRecord(user, first.record);
  assert.equal(await priceOf(user, 'An essay.'), 2);
  await undoDeletion(user, first.record);
  assert.equal(await priceOf(user, 'An essay.'), 0);
  const { result, record, creditsLeft } = (await sendEssay(user, 'An essay.')).body;
  assert.deepEqual([result, record.id, creditsLeft], [first.result, first.record.id, 3]);
});

test('a grade that a device made up earns no free grade', async (t) => {
  const { user } = await setUpTask(t);
  const { record } = (await sendEssay(user, 'An essay.')).body;
  await undoDeletion(user, { ...record, id: randomUUID(), data: { ...record.data, essay: 'Another.' } });
  assert.equal(await priceOf(user, 'Another.'), 2);
});

test('a request that was shown as free is refused rather than charged', async (t) => {
  const { user } = await setUpTask(t);
  const { record } = (await sendEssay(user, 'An essay.')).body;
  assert.equal((await sendEssay(user, 'An essay.', { onlyIfFree: true })).status, 200);
  await deleteRecord(user, record);
  assert.deepEqual(outcomeOf(await sendEssay(user, 'An essay.', { onlyIfFree: true })), [409, 'not_free']);
  assert.equal(await creditsOf(user), 3);
});

test('an id whose grade was deleted can be sent again', async (t) => {
  const { user } = await setUpTask(t);
  const requestId = randomUUID();
  await deleteRecord(user, (await sendEssay(user, 'An essay.', { requestId })).body.record);
  const { status, body } = await sendEssay(user, 'An essay.', { requestId });
  assert.deepEqual([status, body.creditsLeft], [200, 1]);
});

test('a grade made without the models is made again for free when they come, once, at 0 credits too', async (t) => {
  const models = {};
  const { user } = await setUpTask(t, {}, { models, env: { FREE_CREDITS: '2' } });
  const grade = async () => (await sendEssay(user, 'An essay.', { onlyIfFree: (await creditsOf(user)) === 0 })).body;
  const partial = await grade();
  assert.deepEqual([partial.result.meaningChecked, (await grade()).record], [false, partial.record]);

  Object.assign(models, { meaning: {}, fluency: {} });
  const whole = await grade();
  assert.deepEqual([whole.result.meaningChecked, whole.creditsLeft, (await grade()).record], [true, 0, whole.record]);
  assert.equal((await liveRecords(user, 'essayGrade')).length, 2);
});

test('a result that its task calls free is stored and not charged', async (t) => {
  const { user } = await setUpTask(t, { isFree: () => true });
  const requestId = randomUUID();
  const { record, creditsLeft } = (await sendEssay(user, 'An essay.', { requestId })).body;
  assert.deepEqual([await liveRecords(user, 'essayGrade'), creditsLeft], [[record], 5]);
  assert.deepEqual((await user.post('/ai/cancel', { requestId })).body.result, { cancelled: false, charged: 0 });
});

test('what a task adds as it presents a result is in every answer, and in no table', async (t) => {
  const { server, user } = await setUpTask(t, { present: (result) => ({ ...result, aside: 'unstored' }) });
  const requestId = randomUUID();
  for (const fields of [{ requestId }, { requestId }, {}]) {
    assert.equal((await sendEssay(user, 'An essay.', fields)).body.result.aside, 'unstored');
  }
  for (const table of ['ai_results', 'records']) {
    assert.doesNotMatch(JSON.stringify(await server.db.selectFrom(table).selectAll().execute()), /unstored/);
  }
});
