import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import times from 'lodash/times.js';
import { createTestServer } from '../testing/index.js';
import { readRecord, writeRecord } from './index.js';
import { at, deleted, edited, entry, MINUTE, NOON, pullAll, session, step } from './testing/records.js';

const NOW = NOON + 60 * MINUTE;
const server = await createTestServer({ now: () => NOW });
after(() => server.close());

let user;
beforeEach(async () => {
  user = await server.signUp();
});
const push = async (...changes) => (await user.post('/sync', { changes })).body;
const liveIds = async () => (await pullAll(user)).filter((record) => !record.deleted).map(({ id }) => id);

test('a pushed record comes back as it was sent, with unknown fields and any text', async () => {
  const record = session({ notes: 'NUL \0, a lone \ud83d, "quotes" and 勉強', later: { field: [1, null] } });
  assert.deepEqual((await push(record)).rejected, []);
  const { body } = await user.get('/sync');
  assert.deepEqual(body.changes, [record]);
  assert.equal(body.more, false);
  assert.equal(body.serverTime, at(60));
  assert.deepEqual(await pullAll(user, body.cursor), []);
});

test('the latest stamp wins, whichever arrives first', async () => {
  const record = session();
  const newer = edited(record, 5, { depth: 5 });
  await push(newer);
  await push(record);
  assert.deepEqual(await pullAll(user), [newer]);
});

test('equal stamps give one winner in either order, and a delete beats an edit', async () => {
  const first = session();
  const second = edited(first, 0, { depth: 1 });
  const other = await server.signUp();
  await push(first, second);
  await other.post('/sync', { changes: [second] });
  await other.post('/sync', { changes: [first] });
  assert.deepEqual(await pullAll(user), await pullAll(other));
  await push(deleted(first, 0), first, second);
  assert.deepEqual(await pullAll(user), [deleted(first, 0)]);
});

test('a tombstone holds no content, even if it is sent with some', async () => {
  const record = entry();
  await push(record, { ...edited(record, 1), deleted: true });
  assert.deepEqual(await pullAll(user), [deleted(record, 1)]);
});

test('only a stamp more than a minute ahead is clamped', async () => {
  await push(session({}, { updatedAt: at(61) }), session({}, { updatedAt: '2050-01-01T00:00:00.000Z' }));
  assert.deepEqual(
    (await pullAll(user)).map(({ updatedAt }) => updatedAt),
    [at(61), at(60)],
  );
});

test('an invalid record is rejected alone, with its reason', async () => {
  const [good, shallow, quoted] = [session(), session({ depth: 9 }), session({ depth: '3' })];
  const tier = { type: 'user', id: randomUUID(), updatedAt: at(0), data: { tier: 'sub' } };
  const { rejected } = await push(shallow, good, quoted, tier, null, entry({}, { id: good.id }));
  assert.deepEqual(rejected, [
    { id: shallow.id, reason: 'depth must be a whole number from 1 to 5' },
    { id: quoted.id, reason: 'depth must be a number' },
    { id: tier.id, reason: 'type is not a known type of record' },
    { id: null, reason: 'a record must be an object' },
    { id: good.id, reason: 'id belongs to a record of another type' },
  ]);
  assert.deepEqual(await pullAll(user), [good]);
});

test('a field that trips a schema’s own test is rejected like any other', async () => {
  const { rejected } = await push(entry({ mood: null, text: { trim: 1 } }));
  assert.equal(rejected.length, 1);
});

test('no user can read, change or delete a record of another, even by its id or with their cursor', async () => {
  const [record, other] = [entry(), await server.signUp()];
  const made = step({ sourceId: record.id });
  const { cursor } = await push(record, made);
  assert.deepEqual(await pullAll(other, cursor), []);
  await other.post('/sync', { changes: [deleted(record, 9)] });
  assert.deepEqual(await pullAll(user), [record, made]);
  assert.equal((await server.get('/sync')).status, 401);
  assert.equal((await server.post('/sync', { changes: [] })).status, 401);
});

test('a pull is paged by count and by size, and misses nothing that changes between pages', async () => {
  const small = times(1000, () => session());
  const large = times(12, () => session({ extra: 'x'.repeat(250_000) }));
  await push(...small);
  await push(...large);
  const { body: first } = await user.get('/sync');
  assert.deepEqual([first.changes.length, first.more], [1000, true]);
  assert.equal((await user.get(`/sync?since=${first.cursor}`)).body.changes.length, 8);
  const change = edited(small[0], 1, { depth: 1 });
  await push(change);
  assert.deepEqual(await pullAll(user, first.cursor), [...large, change]);
});

test('a device that is up to date does not pull its own push, unless the push lost', async () => {
  const record = session();
  const first = await push(edited(record, 5));
  assert.deepEqual([first.more, await pullAll(user, first.cursor)], [false, []]);
  const { body: second } = await user.post('/sync', { changes: [record], since: first.cursor });
  assert.deepEqual([second.more, await pullAll(user, second.cursor)], [true, [edited(record, 5)]]);
});

test('a cursor with an unknown mark starts over, and one that is not a cursor is refused', async () => {
  const record = session();
  await push(record);
  const { body } = await user.get('/sync?since=1.1.unknown');
  assert.deepEqual([body.reset, body.changes], [true, [record]]);
  assert.equal((await user.post('/sync', { changes: [], since: '9.9.unknown' })).body.reset, true);
  assert.equal((await user.get(`/sync?since=${at(0)}`)).status, 400);
});

test('pushes that overlap in time are all seen by a device that pulls meanwhile', async () => {
  const records = times(60, () => session());
  const pushes = Promise.all(records.map((record) => push(record)));
  const seen = new Set();
  let cursor = '';
  async function pullOnce() {
    const { body } = await user.get(`/sync?since=${cursor}`);
    body.changes.forEach(({ id }) => seen.add(id));
    cursor = body.cursor;
  }
  for (let round = 0; round < 30; round++) await pullOnce();
  await pushes;
  await pullOnce();
  assert.equal(seen.size, records.length);
});

test('what was made from a deleted record is deleted, at any remove, and however late it comes', async () => {
  const [source, bystander] = [entry(), step()];
  const child = step({ sourceId: source.id });
  const grandchild = step({ sourceId: child.id });
  await push(source, child, grandchild, bystander);
  await push(deleted(source, 1));
  await push(step({ sourceId: grandchild.id }), child);
  assert.deepEqual(await liveIds(), [bystander.id]);
});

test('records that name each other as their source do not hang a delete', async () => {
  const [a, b] = [randomUUID(), randomUUID()];
  await push(step({ sourceId: b }, { id: a }), step({ sourceId: a }, { id: b }));
  await push(deleted(step({}, { id: a }), 1));
  assert.deepEqual(await liveIds(), []);
});

test('the server writes a record inside a transaction, and a late one becomes a tombstone', async () => {
  const source = entry();
  const write = (record) => server.db.transaction().execute((trx) => writeRecord(trx, user.user.id, record, NOW));
  const { cursor } = await push(source);
  const written = await write(step({ sourceId: source.id }));
  assert.deepEqual(await pullAll(user, cursor), [written]);
  assert.deepEqual(await readRecord(server.db, user.user.id, written.id), written);
  await push(deleted(source, 1));
  assert.equal((await write(step({ sourceId: source.id }))).deleted, true);
  assert.deepEqual(await liveIds(), []);
});
