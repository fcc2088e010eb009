import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { createPipeline } from './pipeline.js';
import { creditsOf, liveRecords, organize, outcomeOf, setUp, setUpWithModel } from './testing/calls.js';
import { SORTED } from './testing/scriptedModel.js';

const push = (user, record) => user.post('/sync', { changes: [{ updatedAt: new Date().toISOString(), ...record }] });
const later = () => new Date(Date.now() + 5000).toISOString();
const cancel = (user, requestId) => user.post('/ai/cancel', { requestId });

test('a call stores its result as a record, names its engine and costs a credit', async (t) => {
  const { user } = await setUp(t);
  const { status, body } = await organize(user);
  assert.equal(status, 200);
  assert.deepEqual(body.result, {
    engine: 'built-in',
    crisis: false,
    done: ['Read chapter 3'],
    open: [],
    tomorrow: [],
  });
  assert.equal(body.creditsLeft, 4);
  assert.deepEqual(await liveRecords(user, 'reviewSummary'), [body.record]);
});

test('fifty requests at once never overspend, and only the five that can pay reach the model', async (t) => {
  const { user, model } = await setUpWithModel(t);
  const answers = await Promise.all(times(50, () => organize(user)));
  assert.deepEqual(countBy(answers, 'status'), { 200: 5, 402: 45 });
  assert.equal(model.requests.length, 5);
  assert.equal(await creditsOf(user), 0);
  assert.equal((await liveRecords(user, 'reviewSummary')).length, 5);
});

test('twenty copies of a request get one result, paid for once, at 0 credits too', async (t) => {
  const { user, model } = await setUpWithModel(t, { env: { FREE_CREDITS: '1' } });
  const requestId = randomUUID();
  const answers = await Promise.all(times(20, () => organize(user, { requestId })));
  answers.push(await organize(user, { requestId: requestId.toUpperCase() }));
  for (const { body } of answers) assert.deepEqual(body, { ...answers[0].body, creditsLeft: 0 });
  assert.equal(model.requests.length, 1);
});

test('an id belongs to one request of one user', async (t) => {
  const { server, user, model } = await setUpWithModel(t);
  const requestId = randomUUID();
  const other = () => organize(user, { requestId, wentWell: 'Something else' });
  const open = model.hold();
  const first = organize(user, { requestId });
  await model.received(1);
  assert.deepEqual(outcomeOf(await other()), [409, 'request_id_reused']);

  const stranger = await server.signUp();
  await cancel(await server.signUp(), requestId);
  open();
  assert.equal((await first).status, 200);
  assert.deepEqual(outcomeOf(await other()), [409, 'request_id_reused']);
  assert.notEqual((await organize(stranger, { requestId })).body.record.id, (await first).body.record.id);
});

test('a timeout charges nothing, and the same id then works', async (t) => {
  const { user } = await setUp(t, {
    env: { AI_ENGINE: 'standin', FREE_CREDITS: '1' },
    config: { aiTimeLimitMs: 2500 },
  });
  const requestId = randomUUID();
  assert.deepEqual(outcomeOf(await organize(user, { requestId }, { 'x-stand-in': 'timeout' })), [504, 'timeout']);
  assert.deepEqual(outcomeOf(await organize(user, { requestId }, { 'x-stand-in': '402' })), [402, 'quota_exhausted']);
  assert.equal(await creditsOf(user), 1);
  const { body } = await organize(user, { requestId });
  assert.deepEqual([body.result.engine, body.creditsLeft], ['stand-in', 0]);
});

test('the time limit also covers a task’s free checks', async (t) => {
  const { server, user } = await setUp(t, { config: { aiTimeLimitMs: 50 } });
  const task = { name: 'stuck', cost: () => 1, precheck: () => new Promise(() => {}) };
  const call = createPipeline(server.app, { concurrency: 1 }).answer({
    user: user.user,
    task,
    requestId: randomUUID(),
  });
  await assert.rejects(call, { code: 'timeout' });
});

test('a result that is stored after the caller hung up comes back for the same id', async (t) => {
  const { server, user, model } = await setUpWithModel(t);
  const request = { requestId: randomUUID(), wentWell: 'Read chapter 3.' };
  const open = model.hold();
  const caller = new AbortController();
  const call = fetch(`${await server.listen()}/ai/organize`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(request),
    signal: caller.signal,
  });
  await model.received(1);
  caller.abort();
  await assert.rejects(call);
  open();
  const { body } = await organize(user, request);
  assert.deepEqual([body.result.done, body.creditsLeft, model.requests.length], [SORTED.done, 4, 1]);
});

test('cancel stops a running request and frees its credit', async (t) => {
  const { user, model } = await setUpWithModel(t, { env: { FREE_CREDITS: '1' } });
  const requestId = randomUUID();
  const open = model.hold();
  const call = organize(user, { requestId });
  await model.received(1);
  assert.deepEqual((await cancel(user, requestId)).body, { result: { cancelled: true }, creditsLeft: 1 });
  assert.deepEqual(outcomeOf(await call), [409, 'cancelled']);
  open();
  assert.equal((await organize(user)).status, 200);
  assert.equal((await liveRecords(user, 'reviewSummary')).length, 1);
});

test('a cancel that overtakes its request stops it; one that comes too late says so', async (t) => {
  const { user } = await setUp(t);
  const [early, late] = times(2, () => randomUUID());
  await cancel(user, early);
  assert.deepEqual(outcomeOf(await organize(user, { requestId: early })), [409, 'cancelled']);
  await organize(user, { requestId: late });
  assert.deepEqual((await cancel(user, late)).body, { result: { cancelled: false, charged: 1 }, creditsLeft: 4 });
});

test('a result whose reservation has lapsed is neither stored nor charged', async (t) => {
  let time = Date.now();
  const { user, model } = await setUpWithModel(t, { now: () => time });
  const open = model.hold();
  const call = organize(user);
  await model.received(1);
  time += 28_000;
  open();
  assert.deepEqual(outcomeOf(await call), [504, 'timeout']);
  assert.deepEqual([await creditsOf(user), await liveRecords(user, 'reviewSummary')], [5, []]);
});

test('a full queue refuses at once and for free, while sync goes on', async (t) => {
  const { user, model } = await setUpWithModel(t, { config: { modelConcurrency: 1, aiMostWaiting: 2 } });
  const open = model.hold();
  const calls = times(4, () => organize(user));
  assert.deepEqual(outcomeOf(await Promise.race(calls)), [503, 'busy']);
  await push(user, { type: 'subject', id: randomUUID(), data: { name: 'Math' } });
  assert.equal((await liveRecords(user, 'subject')).length, 1);
  open();
  assert.deepEqual(countBy(await Promise.all(calls), 'status'), { 200: 3, 503: 1 });
  assert.equal(await creditsOf(user), 2);
});

test('deleting a review deletes its summary, the copy kept for replay, and a late result', async (t) => {
  const { server, user, model } = await setUpWithModel(t);
  const review = { type: 'review', id: randomUUID() };
  await push(user, { ...review, data: { date: '2026-03-02', wentWell: 'Read chapter 3.' } });
  await organize(user, { reviewId: review.id });

  const open = model.hold();
  const late = organize(user, { reviewId: review.id });
  await model.received(2);
  await push(user, { ...review, deleted: true, updatedAt: later() });
  open();
  assert.deepEqual(outcomeOf(await late), [410, 'source_deleted']);
  assert.deepEqual([await creditsOf(user), await liveRecords(user, 'reviewSummary')], [4, []]);
  assert.deepEqual(await server.db.selectFrom('ai_results').selectAll().execute(), []);
});

test('a pushed record changes neither a replay nor the balance', async (t) => {
  const { user } = await setUp(t);
  const requestId = randomUUID();
  const { result, record } = (await organize(user, { requestId })).body;
  await push(user, { ...record, updatedAt: later(), data: { ...record.data, done: ['Everything'] } });
  const { body } = await organize(user, { requestId });
  assert.deepEqual([body.result, body.creditsLeft], [result, 4]);
});

test('a crisis and a refusal are answered at 0 credits, reach no model and leave no row', async (t) => {
  const { server, user, model } = await setUpWithModel(t, { env: { FREE_CREDITS: '0' } });
  for (const improve of ['I want to die', '死にたい']) {
    const { status, body } = await organize(user, { improve });
    assert.deepEqual([status, body.result.crisis, body.record], [200, true, undefined]);
  }
  assert.deepEqual(outcomeOf(await organize(user, { wentWell: ' … ' })), [422, 'nothing_to_organize']);
  const emptyWeek = { requestId: randomUUID(), weekStart: '2026-03-02', subjects: [] };
  assert.deepEqual(outcomeOf(await user.post('/ai/weekly-report', emptyWeek)), [422, 'no_sessions']);
  assert.equal(model.requests.length, 0);
  for (const table of ['ai_results', 'ai_reservations', 'ai_months']) {
    assert.deepEqual(await server.db.selectFrom(table).selectAll().execute(), []);
  }
});

test('bad input is a 400 that names its field', async (t) => {
  const { user } = await setUp(t);
  const bad = { requestId: 'one', wentWell: 'あ'.repeat(2001), improve: 3, sessions: {}, reviewId: 7 };
  for (const [field, value] of Object.entries(bad)) {
    const { status, body } = await organize(user, { [field]: value });
    assert.deepEqual([status, body.error.field], [400, field]);
  }
  assert.equal((await user.post('/ai/organize', [])).status, 400);
  assert.equal((await user.post('/ai/organize')).status, 400);
});
