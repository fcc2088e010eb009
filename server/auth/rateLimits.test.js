import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { createTestServer, PASSWORD } from '../testing/index.js';

async function start(t, env) {
  // An empty RATE_LIMIT is the default one.
  const server = await createTestServer({ env: { RATE_LIMIT: '', ...env }, now: () => Date.now() });
  t.after(() => server.close());
  const signIn = (email, password, from) =>
    server.post('/auth/signin', { email, password }, from && { 'x-forwarded-for': from });
  return { server, signIn };
}

const statusesOf = async (count, call) => countBy(await Promise.all(times(count, call)), 'status');

test('a class of 40 behind one address signs up, mistypes twice each and signs in', async (t) => {
  const { server, signIn } = await start(t);
  const pupil = async () => {
    const { email } = await server.signUp();
    for (const typo of ['oops', 'oops again']) await signIn(email, typo);
    return signIn(email, PASSWORD);
  };
  assert.deepEqual(await statusesOf(40, pupil), { 200: 40 });
});

test('one address that signs up 497 times is refused after 120, and everyone can still sign in', async (t) => {
  const { server, signIn } = await start(t, { TRUST_PROXY: '127.0.0.1' });
  const signUp = (from) =>
    server.post(
      '/auth/signup',
      { email: `${randomUUID()}@example.com`, password: PASSWORD },
      { 'x-forwarded-for': from },
    );
  const { email } = await server.signUp();
  assert.deepEqual(await statusesOf(497, () => signUp('192.0.2.1')), { 200: 120, 429: 377 });
  assert.deepEqual(await statusesOf(200, () => signUp('192.0.2.1')), { 429: 200 });
  assert.equal((await signIn(email, PASSWORD, '192.0.2.1')).status, 200);
  assert.equal((await signUp('192.0.2.2')).status, 200);
});

test('after a recovery the new password works at once, though the old one was guessed at too often', async (t) => {
  const { server, signIn } = await start(t);
  const owner = await server.signUp();
  const verify = (client, password) => client.post('/account/verify', { password });
  assert.deepEqual(await statusesOf(11, () => signIn(owner.email, 'a guess')), { 401: 10, 429: 1 });
  assert.deepEqual(await statusesOf(11, () => verify(owner, 'a guess')), { 403: 10, 429: 1 });

  const newPassword = 'another chapter before bed';
  await server.post('/auth/recover', { email: owner.email, code: owner.recoveryCodes[0], newPassword });
  const { status, body } = await signIn(owner.email, newPassword);
  assert.deepEqual([status, (await verify(server.as(body.token), newPassword)).status], [200, 204]);
});

test('ten wrong guesses, even sent at once, stop that address from guessing for 15 minutes', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const { server, signIn } = await start(t, { TRUST_PROXY: '127.0.0.1' });
  const { email } = await server.signUp();
  assert.deepEqual(await statusesOf(14, () => signIn(email, 'a guess', '192.0.2.1')), { 401: 10, 429: 4 });

  const refused = await signIn(email, PASSWORD, '192.0.2.1');
  assert.deepEqual([refused.body.error.code, refused.headers['retry-after']], ['rate_limited', '900']);
  assert.equal((await signIn(email, PASSWORD, '192.0.2.2')).status, 200);
  t.mock.timers.tick(15 * 60_000);
  assert.equal((await signIn(email, PASSWORD, '192.0.2.1')).status, 200);
});

test('guesses from many addresses are limited too, and a recovery code still works', async (t) => {
  const { server, signIn } = await start(t, { TRUST_PROXY: '127.0.0.1' });
  const { email, recoveryCodes } = await server.signUp();
  assert.deepEqual(await statusesOf(103, (n) => signIn(email, 'a guess', `192.0.2.${n}`)), { 401: 100, 429: 3 });
  const recovered = await server.post('/auth/recover', { email, code: recoveryCodes[0], newPassword: PASSWORD });
  assert.equal(recovered.status, 200);
});

test('a forwarded address is ignored unless the proxy is trusted', async (t) => {
  const { signIn } = await start(t);
  const guess = (n) => signIn('nobody@example.com', 'a guess', `192.0.2.${n}`);
  assert.deepEqual(await statusesOf(12, guess), { 401: 10, 429: 2 });
});

test('right passwords are not counted, and wrong ones are when signed in', async (t) => {
  const { server, signIn } = await start(t);
  const owner = await server.signUp();
  for (let round = 0; round < 12; round += 1) assert.equal((await signIn(owner.email, PASSWORD)).status, 200);
  assert.deepEqual(await statusesOf(12, () => owner.post('/account/verify', { password: 'a guess' })), {
    403: 10,
    429: 2,
  });
});

test('RATE_LIMIT counts each account apart, and never the health check', async (t) => {
  const { server } = await start(t, { RATE_LIMIT: '5' });
  const [busy, quiet] = [await server.signUp(), await server.signUp()];
  assert.deepEqual(await statusesOf(7, () => busy.get('/account')), { 200: 5, 429: 2 });
  assert.equal((await quiet.get('/account')).status, 200);
  assert.deepEqual(await statusesOf(7, () => server.post('/auth/passkey-options')), { 200: 5, 429: 2 });
  assert.deepEqual(await statusesOf(7, () => server.get('/health')), { 200: 7 });
});

test('RATE_LIMIT=0 turns the limit on guesses off as well', async (t) => {
  const { signIn } = await start(t, { RATE_LIMIT: '0' });
  assert.deepEqual(await statusesOf(12, () => signIn('nobody@example.com', 'a guess')), { 401: 12 });
});
