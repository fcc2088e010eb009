import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sortBy from 'lodash/sortBy.js';
import { createTestServer } from './testing/index.js';
import { callRoute, endsSession, EVERYTHING_ON, nameOf, sampleBody } from './testing/samples.js';

// Rate limits are on, so that their rows are looked at too.
const server = await createTestServer({ env: { ...EVERYTHING_ON, AI_ENGINE: 'standin', RATE_LIMIT: '100000' } });
after(() => server.close());

const guarded = server.routes.filter(({ open }) => !open);
const tables = (await server.db.introspection.getTables()).map(({ name }) => name);

/** For each table, the rows that hold the user's id or email anywhere. */
async function rowsOf({ user }) {
  const found = {};
  for (const table of tables) {
    const rows = (await server.db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row));
    found[table] = rows.filter((row) => row.includes(user.id) || row.includes(user.email)).sort();
  }
  return found;
}

/** An account that has used every route, and the bodies that it sent. */
async function busyUser() {
  const [user, sent] = [await server.signUp({ password: 'only the owner knows' }), new Map()];
  // A subscriber sees no ads, so the subscription comes last.
  for (const route of sortBy(guarded, ({ url }) => url.endsWith('subscription'))) {
    const body = await sampleBody(route, user);
    sent.set(nameOf(route), body);
    if (endsSession(route)) continue;
    const { status } = await callRoute(user, route, body);
    assert.ok(status < 300, `${nameOf(route)} gave ${status}`);
  }
  return { user, sent };
}

test('only these routes are open to anyone', () => {
  assert.deepEqual(
    server.routes
      .filter(({ open }) => open)
      .map(nameOf)
      .sort(),
    [
      'GET /.well-known/apple-app-site-association',
      'GET /.well-known/assetlinks.json',
      'GET /health',
      'POST /auth/exists',
      'POST /auth/passkey-options',
      'POST /auth/recover',
      'POST /auth/signin',
      'POST /auth/signup',
    ],
  );
});

test('every other route answers 401 to no token, a made-up one, a revoked one and a stored hash', async () => {
  const [user, gone] = [await server.signUp(), await server.signUp()];
  await gone.post('/auth/signout');
  const { hash } = await server.db.selectFrom('tokens').select('hash').executeTakeFirst();
  for (const route of guarded) {
    const body = await sampleBody(route, user);
    for (const client of [server, server.as('made-up'), gone, server.as(hash)]) {
      const reply = await callRoute(client, route, body);
      assert.deepEqual([reply.status, reply.body.error.code], [401, 'unauthorized'], nameOf(route));
    }
  }
});

test('another user who sends the owner’s very requests changes and sees nothing of the owner’s', async () => {
  const { user: owner, sent } = await busyUser();
  const [passkey] = (await owner.get('/account/passkeys')).body.passkeys;
  const recordIds = (await owner.get('/sync')).body.changes.map(({ id }) => id);
  sent.set('DELETE /account/passkeys', { id: passkey.id });
  const before = await rowsOf(owner);

  for (const route of guarded) {
    const body = sent.get(nameOf(route));
    const named = body && { ...body, userId: owner.user.id, email: owner.email };
    const reply = await callRoute(
      await server.signUp(),
      { ...route, url: `${route.url}?userId=${owner.user.id}` },
      named,
    );
    assert.ok(reply.status < 500, nameOf(route));
    if (body?.password) assert.equal(reply.status, 403, nameOf(route));
    const unsent = [owner.user.id, owner.email, passkey.id, ...recordIds].filter(
      (mark) => !JSON.stringify(body ?? '').includes(mark),
    );
    assert.deepEqual(
      unsent.filter((mark) => JSON.stringify(reply.body).includes(mark)),
      [],
      nameOf(route),
    );
    assert.deepEqual(await rowsOf(owner), before, nameOf(route));
  }
});

test('after an account is deleted no table holds anything of it, and others lose nothing', async () => {
  const [{ user }, { user: neighbour }] = [await busyUser(), await busyUser()];
  const tablesHolding = async (who) =>
    Object.entries(await rowsOf(who)).flatMap(([name, rows]) => (rows.length ? name : []));
  assert.deepEqual((await tablesHolding(user)).sort(), [...tables].sort(), 'the account should fill every table first');

  const kept = await rowsOf(neighbour);
  assert.equal((await user.delete('/account', { password: user.password })).status, 204);
  assert.deepEqual(await tablesHolding(user), []);
  assert.deepEqual(await rowsOf(neighbour), kept);
});

test('requests that race a deletion leave nothing behind and do not fault', async () => {
  for (let round = 0; round < 5; round += 1) {
    const user = await server.signUp();
    const deletion = user.delete('/account', { password: user.password });
    const keepCalling = async (route) => {
      let status;
      do ({ status } = await callRoute(user, route, await sampleBody(route, user)));
      while (status !== 401 && status !== 500);
      return status;
    };
    const racers = ['/sync', '/ai/ad-bonus', '/ai/cancel', '/ai/organize'].map((url) =>
      keepCalling({ method: 'POST', url }),
    );
    const { status } = await deletion;
    if (status !== 204) await user.post('/auth/signout');
    assert.deepEqual([status, ...(await Promise.all(racers))], [204, 401, 401, 401, 401]);
    assert.deepEqual(Object.values(await rowsOf(user)).flat(), []);
  }
});
