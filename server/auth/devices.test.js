import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase, createTestServer, PASSWORD } from '../testing/index.js';
import { issueToken, MOST_TOKENS } from './tokens.js';

const DAY = 86_400_000;
const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';

async function start(t, options) {
  const clock = { now: Date.now() };
  const server = await createTestServer({ now: () => clock.now, ...options });
  t?.after(() => server.close());
  const signIn = async ({ email }, fields, headers) =>
    server.as((await server.post('/auth/signin', { email, password: PASSWORD, ...fields }, headers)).body.token);
  return { server, clock, signIn };
}

const statusOf = async (client) => (await client.get('/account')).status;
const devicesOf = async (client) => (await client.get('/account/devices')).body.devices;
const countTokens = async (db) => (await db.selectFrom('tokens').select('hash').execute()).length;

test('an account lists its devices by name and ends any of them, and no other account can', async (t) => {
  const { server, clock, signIn } = await start(t);
  const phone = await server.signUp({ deviceName: 'Pixel 9' });
  clock.now += 1000;
  const laptop = await signIn(phone, {}, { 'user-agent': FIREFOX });
  const devices = await devicesOf(phone);
  assert.deepEqual(
    devices.map(({ name, current }) => [name, current]),
    [
      ['Firefox, Windows', false],
      ['Pixel 9', true],
    ],
  );

  await (await server.signUp()).delete('/account/devices', { id: devices[0].id });
  assert.equal(await statusOf(laptop), 200);
  assert.deepEqual((await phone.delete('/account/devices', { id: devices[0].id })).body.devices, [devices[1]]);
  assert.deepEqual([await statusOf(laptop), await statusOf(phone)], [401, 200]);
});

test('a token unused for 90 days expires, and one in use does not', async (t) => {
  const { server, clock, signIn } = await start(t);
  const used = await server.signUp();
  const idle = await signIn(used);
  clock.now += 89 * DAY;
  assert.equal((await devicesOf(used)).length, 2);
  clock.now += DAY;
  assert.deepEqual([await statusOf(idle), (await devicesOf(used)).length], [401, 1]);
});

test('expired tokens are removed from the database', async (t) => {
  const database = await createTestDatabase();
  t.after(database.remove);
  const { server, clock } = await start(null, { database });
  await server.signUp();
  clock.now += 2 * DAY;
  await server.signUp();
  await server.close();

  const later = await createTestServer({ database, now: () => clock.now + 89 * DAY });
  await later.app.close();
  assert.equal(await countTokens(later.db), 1);
  await later.close();
});

test('endless sign-ins keep only the tokens that were used last', async (t) => {
  const { server, clock } = await start(t);
  const owner = await server.signUp();
  const issue = () => issueToken(server.db, { userId: owner.user.id, now: ++clock.now });
  const first = server.as(await issue());
  for (let count = 2; count < MOST_TOKENS; count += 1) await issue();
  clock.now += DAY;
  await statusOf(owner);
  await issue();
  assert.deepEqual(
    [await countTokens(server.db), await statusOf(first), await statusOf(owner)],
    [MOST_TOKENS, 401, 200],
  );
});
