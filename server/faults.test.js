import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { entry, pullAll } from './sync/testing/records.js';
import { createTestDatabase, createTestServer, onPostgres, spawnServer } from './testing/index.js';

/** SQLite is really made to run out of pages. PostgreSQL is made to raise its own error for a full disk. */
async function fillDisk(db) {
  const run = (statement) => sql.raw(statement).execute(db);
  if (!onPostgres) {
    await run('pragma max_page_count = 1');
    return () => run('pragma max_page_count = 1000000');
  }
  await run(`create function fail() returns trigger language plpgsql as $$ begin raise disk_full; end $$`);
  await run('create trigger fail before insert on records execute function fail()');
  return () => run('drop trigger fail on records');
}

async function loggingServer(t) {
  const log = [];
  const server = await createTestServer({ logger: { level: 'warn', stream: { write: (line) => log.push(line) } } });
  t.after(() => server.close());
  return { server, log, user: await server.signUp() };
}

test('a full disk refuses a write whole and says why; reading goes on, and writing resumes', async (t) => {
  const { server, user } = await loggingServer(t);
  await user.post('/sync', { changes: [entry()] });
  const changes = Array.from({ length: 100 }, () => entry({ text: 'あ'.repeat(2000) }));

  const freeSpace = await fillDisk(server.db);
  const refused = await user.post('/sync', { changes });
  assert.deepEqual([refused.status, refused.body.error.code], [507, 'storage_full']);
  assert.equal((await pullAll(user)).length, 1);

  await freeSpace();
  assert.equal((await user.post('/sync', { changes })).status, 200);
  assert.equal((await pullAll(user)).length, 101);
});

test('a fault is logged with where it happened, and with no text or token of the user’s', async (t) => {
  const { server, log, user } = await loggingServer(t);
  await sql`drop table records`.execute(server.db);
  const { status, body } = await user.post('/sync', { changes: [entry({ text: 'a private worry' })] });
  assert.deepEqual([status, body.error.code], [500, 'internal']);
  assert.match(log.join(), /"route":"\/sync"/);
  for (const secret of ['private worry', user.token, user.email]) assert.equal(log.join().includes(secret), false);
});

test('SIGTERM takes no new connection, finishes the request under way, and exits with 0', async (t) => {
  const database = await createTestDatabase();
  const server = await spawnServer(database.env);
  t.after(() => server.stop('SIGKILL').then(database.remove));
  const { token } = await server.signUp();

  // A browser opens connections ahead of need, and may never use them.
  await once(
    connect(new URL(server.url).port, '127.0.0.1').on('error', () => {}),
    'connect',
  );
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const push = request(`${server.url}/sync`, { method: 'POST', headers, agent: false });
  await once(push, 'continue');

  const exited = server.stop();
  while (await server.get('/health', { connection: 'close' }).catch(() => null)) await sleep(10);
  const [response] = await once(push.end(JSON.stringify({ changes: [entry()] })), 'response');
  assert.deepEqual([response.statusCode, JSON.parse(await text(response)).rejected], [200, []]);
  assert.equal(await exited, 0);
});
