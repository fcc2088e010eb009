import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTestDatabase, createTestServer } from '../../testing/index.js';
import { fields, words } from '../replySchema.js';
import { TASKS } from '../tasks/index.js';
import { creditsOf, eventually, liveRecords, organize, setUp, setUpWithModel } from '../testing/calls.js';
import { says } from '../testing/scriptedModel.js';
import { deleteRecord, readingTask, sendEssay, undoDeletion } from '../testing/readingTask.js';
import { LEASE_MS } from './jobs.js';

/** A large model that shouts each word, fails on "bad", and stops at "wait" until `resume()`. */
function shoutingModel({ passed = true, waits = true } = {}) {
  const read = [];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  async function generate({ prompt }) {
    read.push(prompt);
    if (prompt === 'bad') throw new Error('The model crashed.');
    if (prompt === 'wait' && waits) await resumed;
    return prompt.toUpperCase();
  }
  const config = { aiTasks: [readingTask], models: { large: { generate, passed: () => passed } } };
  return { config, read, resume, reached: (word) => eventually(() => read.includes(word)) };
}

const progressOf = async (user, { id }) => (await user.post('/ai/follow-up', { recordId: id })).body;
const finished = async (user, record) => (await eventually(async () => (await progressOf(user, record)).record)).data;

test('the grade comes first, and its close reading joins the saved record, for free', async (t) => {
  const large = shoutingModel();
  const { server, user } = await setUp(t, large);
  const requestId = randomUUID();
  const { result, record } = (await sendEssay(user, 'one wait three', { requestId })).body;
  assert.deepEqual([result.closeReading, record.data.closeReading], ['pending', 'pending']);

  await large.reached('wait');
  const second = (await sendEssay(user, 'four')).body.record;
  assert.deepEqual((await progressOf(user, record)).result, { pending: true, done: 1, total: 3, ahead: 0 });
  assert.deepEqual((await progressOf(user, second)).result, { pending: true, done: 0, total: 1, ahead: 1 });
  assert.deepEqual(await progressOf(await server.signUp(), record), { result: { pending: false } });

  large.resume();
  const changes = { comments: 'ONE WAIT THREE', closeReading: 'done' };
  assert.deepEqual(await finished(user, record), { ...record.data, ...changes });
  assert.deepEqual((await sendEssay(user, 'one wait three', { requestId })).body.result, { ...result, ...changes });
  await finished(user, second);
  assert.deepEqual(
    (await liveRecords(user, 'essayGrade')).map(({ data }) => data.closeReading),
    ['done', 'done'],
  );
  assert.equal(await creditsOf(user), 1);
});

test('there is no close reading without a large model, or with one that failed its test', async (t) => {
  for (const config of [{ aiTasks: [readingTask] }, shoutingModel({ passed: false }).config]) {
    const { user } = await setUp(t, { config });
    assert.equal((await sendEssay(user, 'one')).body.result.closeReading, 'none');
  }
});

test('a connected model takes the large one’s place', async (t) => {
  const step = async (word, _input, { ask }) => (await ask({ data: word, reply: fields({ read: words(9) }) })).read;
  const task = { ...readingTask, connected: readingTask.builtIn, followUp: { ...readingTask.followUp, step } };
  const { user, model } = await setUpWithModel(t, { config: { aiTasks: [task] } });
  model.answer = says({ read: 'Read' });
  assert.equal((await finished(user, (await sendEssay(user, 'one two')).body.record)).comments, 'Read Read');
});

test('a step that fails costs only that step, and a reading of nothing is not called done', async (t) => {
  const { user } = await setUp(t, shoutingModel());
  const read = async (essay) => finished(user, (await sendEssay(user, essay)).body.record);
  assert.equal((await read('one bad three')).comments, 'ONE  THREE');
  assert.equal((await read('bad bad')).closeReading, 'none');
});

test('no step begins while a student is waiting for a call', async (t) => {
  const large = shoutingModel();
  let answer;
  const slow = {
    ...TASKS.find(({ name }) => name === 'organize'),
    builtIn: () => new Promise((resolve) => (answer = resolve)),
  };
  const { user } = await setUp(t, { config: { ...large.config, aiTasks: [readingTask, slow] } });
  const { record } = (await sendEssay(user, 'wait two')).body;
  await large.reached('wait');
  const call = organize(user);
  await eventually(() => answer);
  large.resume();
  await eventually(async () => (await progressOf(user, record)).result.done === 1);
  assert.deepEqual(large.read, ['wait']);
  answer({ done: ['Read'], open: [], tomorrow: [] });
  assert.equal((await call).status, 200);
  assert.equal((await finished(user, record)).comments, 'WAIT TWO');
});

test('another process goes on from the last saved step, after a stop or a crash', async (t) => {
  for (const crashes of [false, true]) {
    const database = await createTestDatabase();
    const [first, second] = [shoutingModel(), shoutingModel({ waits: false })];
    const before = await createTestServer({ database, config: first.config });
    const user = await before.signUp();
    const { record } = (await sendEssay(user, 'one wait three')).body;
    await first.reached('wait');
    if (!crashes) await before.close();

    const now = () => Date.now() + (crashes ? 2 * LEASE_MS : 0);
    const after = await createTestServer({ database, config: second.config, now });
    t.after(async () => {
      await Promise.all([crashes && before.close(), after.close()]);
      await database.remove();
    });
    assert.equal((await finished(after.as(user.token), record)).comments, 'ONE WAIT THREE');
    assert.deepEqual(second.read, ['wait', 'three']);
  }
});

test('deleting a grade stops its reading and keeps none of its text, and Undo starts it again', async (t) => {
  const large = shoutingModel();
  let ahead = 0;
  const { server, user } = await setUp(t, { ...large, now: () => Date.now() + ahead });
  const { record } = (await sendEssay(user, 'secret wait three')).body;
  await large.reached('wait');
  await deleteRecord(user, record);
  large.resume();
  await finished(user, (await sendEssay(user, 'other')).body.record);
  assert.deepEqual(large.read, ['secret', 'wait', 'other']);
  assert.doesNotMatch(JSON.stringify(await server.db.selectFrom('ai_results').selectAll().execute()), /secret/i);

  await undoDeletion(user, record);
  ahead = 2 * LEASE_MS;
  assert.equal((await finished(user, record)).comments, 'SECRET WAIT THREE');
});

test('an Undo that brings back the grade from before its reading gets the reading again', async (t) => {
  const { user } = await setUp(t, shoutingModel());
  const { record } = (await sendEssay(user, 'one')).body;
  const read = await finished(user, record);
  await undoDeletion(user, record);
  assert.deepEqual(await finished(user, record), read);
});
