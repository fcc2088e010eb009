import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { test } from 'node:test';
import { entry, pullAll } from './sync/testing/records.js';
import { createAuthenticator } from './testing/authenticator.js';
import { createTestDatabase, spawnServer } from './testing/index.js';

async function startServers(t, count, settingsOf = (env) => env) {
  const database = await createTestDatabase();
  const env = await settingsOf(database.env);
  // They start at once on an empty database, so their migrations race.
  const servers = await Promise.all(Array.from({ length: count }, () => spawnServer(env)));
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(database.remove));
  return servers;
}

/** The line to the database, which the test can cut and mend. */
async function relayTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const relay = createServer((near) => {
    sockets.add(near);
    pipeline(near, connect(port || 5432, hostname), near, () => sockets.delete(near));
  });
  const listen = (on) => once(relay.listen(on, '127.0.0.1').unref(), 'listening');
  await listen(0);
  const own = relay.address().port;
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${own}` }).href,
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
