import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import times from 'lodash/times.js';
import { entry } from '../sync/testing/records.js';
import { createTestDatabase, createTestServer, onPostgres, PASSWORD } from '../testing/index.js';
import { closeAccount, removeClosedAccount } from './deletion.js';

// DELETION_MB=330 runs these at the size of a very large account.
const MEGABYTES = Number(process.env.DELETION_MB ?? 20);
const RECORDS = MEGABYTES * 5;

async function largeAccount(server) {
  const owner = await server.signUp();
  for (let pushed = 0; pushed < RECORDS; pushed += 25) {
    const { body } = await owner.post('/sync', { changes: times(25, () => entry({ padding: 'x'.repeat(200_000) })) });
    assert.deepEqual(body.rejected, []);
  }
  return owner;
}

const countOf = async (db, table, column, { user }) =>
  (await db.selectFrom(table).select(column).where(column, '=', user.id).execute()).length;
const recordsOf = (db, owner) => countOf(db, 'records', 'user_id', owner);
const pagesOf = async (db) => (await sql`pragma page_count`.execute(db)).rows[0].page_count;

test('others save while a large account is being deleted, and its space is used again', async (t) => {
  const server = await createTestServer();
  t.after(() => server.close());
  const [owner, neighbour] = [await largeAccount(server), await server.signUp()];
  const pages = !onPostgres && (await pagesOf(server.db));

  let reply;
  owner.delete('/account', { password: PASSWORD }).then((answer) => (reply = answer));
  const leftAtEachSave = [];
  while (!reply) {
    assert.equal((await neighbour.post('/sync', { changes: [entry()] })).status, 200);
    leftAtEachSave.push(await recordsOf(server.db, owner));
    await sleep(1);
  }
  assert.deepEqual([reply.status, await recordsOf(server.db, owner)], [204, 0]);
  assert.ok(leftAtEachSave.some((left) => left > 0 && left < RECORDS));

  if (!pages) return;
  await largeAccount(server);
  assert.ok((await pagesOf(server.db)) < pages * 1.2);
});

test('a deletion that is cut off midway has already ended the account, and the next start finishes it', async (t) => {
  const database = await createTestDatabase();
  t.after(database.remove);
  const server = await createTestServer({ database });
  const owner = await largeAccount(server);
  const exists = async () => (await server.post('/auth/exists', { id: owner.user.id })).body.exists;
  assert.equal(await exists(), true);

  await closeAccount(server.db, owner.user.id, Date.now());
  await assert.rejects(removeClosedAccount(server.db, owner.user.id, { signal: AbortSignal.abort() }));
  assert.ok(await recordsOf(server.db, owner));
  assert.deepEqual([await exists(), (await owner.get('/sync')).status], [false, 401]);
  assert.equal((await server.post('/auth/signin', { email: owner.email, password: PASSWORD })).status, 401);
  await server.signUp({ email: owner.email });
  await server.close();

  const restarted = await createTestServer({ database });
  while (await countOf(restarted.db, 'users', 'id', owner)) await sleep(20);
  assert.equal(await recordsOf(restarted.db, owner), 0);
  await restarted.close();
});
