import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { LIMITS, ROW_BYTES } from '#domain/sync/limits.js';
import { createTestServer } from '../testing/index.js';
import { RUNS_KEPT } from './commits.js';
import { backUp } from './testing/backup.js';
import { deleted, edited, entry, MINUTE, NOON, pullAll, session, step } from './testing/records.js';

const server = await createTestServer({ now: () => NOON + 60 * MINUTE });
after(() => server.close());

let user;
beforeEach(async () => {
  user = await server.signUp();
});
const push = (...changes) => user.post('/sync', { changes });
const rowsOf = (table) => server.db.selectFrom(table).selectAll().where('user_id', '=', user.user.id).execute();
const setHead = (fields) =>
  server.db.updateTable('sync_heads').set(fields).where('user_id', '=', user.user.id).execute();
const isReset = async (cursor) => Boolean((await user.get(`/sync?since=${cursor}`)).body.reset);

test('an account’s size follows its records, tombstones and kept texts', async () => {
  const [first, second] = [entry(), entry()];
  await push(first, second, step({ sourceId: first.id }), deleted(session(), 0));
  await push(edited(second, 1, { text: '長い'.repeat(500) }, { history: {} }), deleted(first, 1));
  const [[head], rows] = [await rowsOf('sync_heads'), await rowsOf('records')];
  assert.deepEqual([rows.length, head.bytes], [5, sumBy(rows, 'bytes') + 5 * ROW_BYTES]);
});

test('at 512 MB an account takes no new record, growth or tombstone of an unknown id, until something is deleted', async () => {
  const [large, small] = [entry({ text: 'x'.repeat(2000) }), entry()];
  await push(large, small);
  await setHead({ bytes: LIMITS.accountBytes });

  const refused = [session(), deleted(session(), 1), edited(small, 1, { text: 'x'.repeat(500) })];
  const { status, body } = await push(...refused);
  assert.deepEqual([status, body.error], [413, { code: 'account_full', message: 'An account holds at most 512 MB.' }]);
  assert.deepEqual(
    body.rejected.map(({ id }) => id),
    refused.map(({ id }) => id),
  );
  assert.deepEqual(await pullAll(user), [large, small]);
  assert.deepEqual((await push(deleted(large, 1), ...refused)).body.rejected, []);
});

test('commits that follow each other take one row, and each of their cursors stays good', async () => {
  const cursors = [];
  for (let count = 0; count < 20; count++) cursors.push((await push(session())).body.cursor);
  assert.equal((await rowsOf('sync_commits')).length, 1);
  assert.deepEqual(
    await Promise.all(cursors.map(isReset)),
    times(20, () => false),
  );
});

test('a restore is noticed by the process that made the lost commits, once the numbers have caught up', async () => {
  const before = (await push(session())).body.cursor;
  const restore = await backUp(server.db, user.user.id);
  const lost = (await user.post('/sync', { changes: [session()], since: before })).body.cursor;
  await restore();
  assert.equal(await isReset(lost), true);
  for (let count = 0; count < 3; count++) await push(session());
  assert.deepEqual([await isReset(before), await isReset(lost)], [false, true]);
});

test('only the latest runs of commits are kept, and a device from before them starts over', async () => {
  const runs = times(RUNS_KEPT + 50, (index) => ({ user_id: user.user.id, seq: index + 1, mark: `run${index + 1}` }));
  await server.db.insertInto('sync_commits').values(runs).execute();
  await server.db
    .insertInto('sync_heads')
    .values({ ...runs.at(-1), live: 0 })
    .execute();
  await push(session());
  assert.equal((await rowsOf('sync_commits')).length, RUNS_KEPT);
  assert.deepEqual([await isReset('51.51.run51'), await isReset('52.52.run52')], [true, false]);
});
