import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { entry, pullAll } from './sync/testing/records.js';
import { createAuthenticator } from './testing/authenticator.js';
import { createTestDatabase, spawnServer } from './testing/index.js';

async function startServers(t, count, settingsOf = (env) => env) {
  const database = await createTestDatabase();
  const env = await settingsOf(database.env);
  // They start at once on an empty database, so their migrations race.
  const servers = await Promise.all(Array.from({ length: count }, () => spawnServer(env)));
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(database.remove));
  return Object.assign(servers, { env });
}

/** The line to the database, which the test can cut and mend, or freeze with its connections open. */
async function relayTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let frozen = false;
  const gate = () =>
    new Transform({ transform: (bytes, _, next) => frozen || next(null, bytes), flush: (end) => frozen || end() });
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    sockets.add(near);
    pipeline(near, gate(), connect(port || 5432, hostname), gate(), near, () => sockets.delete(near));
  });
  const listen = (on) => once(relay.listen(on, '127.0.0.1').unref(), 'listening');
  await listen(0);
  const own = relay.address().port;
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${own}` }).href,
    freeze: () => (frozen = true),
    mend: () => listen(own),
    cut() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

test('while the database is away every answer is a 503, and then all is as it was', async (t) => {
  let line;
  const [server] = await startServers(t, 1, async ({ DATABASE_URL }) => {
    line = await relayTo(DATABASE_URL);
    return { DATABASE_URL: line.url, RATE_LIMIT: '100000' };
  });
  const user = await server.signUp();
  const push = (record) => user.post('/sync', { changes: [record] });

  const records = Array.from({ length: 30 }, () => entry());
  const underWay = records.map(push);
  await Promise.race(underWay);
  line.cut();
  const statuses = (await Promise.all(underWay)).map(({ status }) => status);
  assert.deepEqual(new Set(statuses), new Set([200, 503]));

  const signIn = server.post('/auth/signin', { email: user.email, password: user.password });
  for (const { status, body } of await Promise.all([
    server.get('/health'),
    user.get('/sync'),
    user.get('/ai/quota'),
    signIn,
  ]))
    assert.deepEqual([status, body.error.code], [503, 'unavailable']);

  await line.mend();
  assert.equal((await server.get('/health')).status, 200);
  assert.equal((await push(entry())).status, 200);
  const stored = new Set((await pullAll(user)).map(({ id }) => id));
  assert.deepEqual(
    records.filter(({ id }, index) => statuses[index] === 200 && !stored.has(id)),
    [],
  );
});

test('a frozen database gives 503s, and does not keep the server from stopping', async (t) => {
  let line;
  const [server] = await startServers(t, 1, async ({ DATABASE_URL }) => {
    line = await relayTo(DATABASE_URL);
    return { DATABASE_URL: line.url };
  });
  t.after(line.cut);
  const user = await server.signUp();
  line.freeze();
  const pushes = Array.from({ length: 20 }, () => user.post('/sync', { changes: [entry()] }));
  const replies = await Promise.all([server.get('/health'), ...pushes]);
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([503]));
  assert.equal(await server.stop(), 0);
});

test('a process that stalls inside a push keeps only that student waiting, and not for long', async (t) => {
  const servers = await startServers(t, 2);
  const [stalling, healthy] = servers;
  const [student, classmate] = [await healthy.signUp(), await healthy.signUp()];
  const push = (user) => user.post('/sync', { changes: [entry()] });
  await push(student);

  // The push is held at the student's lock, so that its process is sure to be stopped with the lock in hand.
  const admin = new pg.Client(servers.env.DATABASE_URL);
  await admin.connect();
  await admin.query('begin; select from sync_heads for update');
  const stalled = push(stalling.as(student.token));
  while (!(await admin.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))')).rowCount)
    await sleep(10);
  stalling.child.kill('SIGSTOP');
  try {
    await admin.end();
    const retries = Promise.all(Array.from({ length: 15 }, () => push(student)));
    assert.equal((await push(classmate)).status, 200);
    assert.deepEqual(new Set((await retries).map(({ status }) => status)), new Set([200]));
  } finally {
    stalling.child.kill('SIGCONT');
  }
  assert.equal((await stalled).status, 503);
  assert.equal((await pullAll(student)).length, 16);
});

test('two processes share tokens and passkey challenges, and take an answer once between them', async (t) => {
  const servers = await startServers(t, 2, (env) => ({ ...env, TRUST_PROXY: '127.0.0.1' }));
  const [first, second] = servers;
  const { token, password } = await first.signUp();

  // Both stand behind one address, as they would behind a load balancer.
  const post = (server, path, body) => server.as(token).post(path, body, { 'x-forwarded-host': 'study.example' });
  const key = createAuthenticator();
  const options = (await post(first, '/account/passkeys/options', { password })).body;
  assert.equal((await post(second, '/account/passkeys', { passkey: key.create(options) })).status, 200);

  const passkey = key.get((await post(second, '/auth/passkey-options')).body);
  const replies = await Promise.all(servers.map((server) => post(server, '/auth/signin', { passkey })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);

  await post(second, '/auth/signout');
  assert.equal((await first.as(token).get('/account')).status, 401);
});

test('two processes count requests and wrong guesses together', async (t) => {
  const servers = await startServers(t, 2, (env) => ({ ...env, RATE_LIMIT: '20' }));
  const { token, email } = await servers[0].signUp();
  const refusedOf = async (count, call) => {
    const replies = await Promise.all(Array.from({ length: count }, (_, turn) => call(servers[turn % 2])));
    return replies.filter(({ status }) => status === 429).length;
  };
  assert.equal(await refusedOf(26, (server) => server.as(token).get('/account')), 6);
  assert.equal(await refusedOf(14, (server) => server.post('/auth/signin', { email, password: 'a guess' })), 4);
});
