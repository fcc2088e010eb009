import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestServer, PASSWORD } from '../testing/index.js';

const server = await createTestServer();
after(() => server.close());

const newPassword = 'another chapter before bed';
const signIn = (email, password) => server.post('/auth/signin', { email, password });

test('a password change keeps this device signed in and signs the others out', async () => {
  const phone = await server.signUp();
  const tablet = server.as((await signIn(phone.email, PASSWORD)).body.token);
  assert.equal((await phone.post('/account/password', { password: PASSWORD, newPassword })).status, 204);
  assert.equal((await phone.get('/account')).status, 200);
  assert.equal((await tablet.get('/account')).status, 401);
  assert.equal((await signIn(phone.email, PASSWORD)).status, 401);
  assert.equal((await signIn(phone.email, newPassword)).status, 200);
});

test('no sign-in with the old password outlives a change that it raced', async () => {
  const owner = await server.signUp();
  const change = owner.post('/account/password', { password: PASSWORD, newPassword });
  const racers = await Promise.all(Array.from({ length: 16 }, () => signIn(owner.email, PASSWORD)));
  assert.equal((await change).status, 204);
  for (const { body } of racers) assert.equal((await server.as(body.token).get('/account')).status, 401);
});

test('new recovery codes replace the old', async () => {
  const owner = await server.signUp();
  const { recoveryCodes } = (await owner.post('/account/recovery-codes', { password: PASSWORD })).body;
  const recover = (code) => server.post('/auth/recover', { email: owner.email, code, newPassword });
  assert.equal((await recover(owner.recoveryCodes[0])).status, 401);
  assert.equal((await recover(recoveryCodes[0])).status, 200);
});

test('whatever needs the password answers a wrong one with 403, and a missing one with 400', async () => {
  const owner = await server.signUp();
  const paths = ['verify', 'password', 'recovery-codes', 'passkeys/options'].map((name) => [
    'POST',
    `/account/${name}`,
  ]);
  for (const [method, path] of [...paths, ['DELETE', '/account']]) {
    const wrong = await owner.call(method, path, { password: 'not the password', newPassword });
    assert.deepEqual([wrong.status, wrong.body.error.code], [403, 'wrong_password'], path);
    assert.equal((await owner.call(method, path, { newPassword })).status, 400, path);
  }
  assert.equal((await owner.post('/account/verify', { password: PASSWORD })).status, 204);
});

test('the name can be changed or emptied', async () => {
  const owner = await server.signUp({ displayName: 'Mei' });
  const rename = async (displayName) => (await owner.post('/account/name', { displayName })).body.user.displayName;
  assert.deepEqual([await rename(' Mei Tanaka '), await rename('')], ['Mei Tanaka', '']);
});

test('an account whose email has a typo signs in with it, and can change it to a right one that is free', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  await server.db.updateTable('users').set({ email: 'typo@gmail,com' }).where('id', '=', owner.user.id).execute();
  assert.equal((await signIn('typo@gmail,com', PASSWORD)).status, 200);

  const change = async (email, password = PASSWORD) => (await owner.post('/account/email', { email, password })).status;
  assert.equal(await change('still@gmail,com'), 400);
  assert.equal(await change(other.email), 409);
  assert.equal(await change('Mended@example.com', 'not the password'), 403);
  assert.equal(await change('Mended@example.com'), 200);
  assert.equal((await signIn('mended@example.com', PASSWORD)).body.user.id, owner.user.id);
  assert.equal((await signIn('typo@gmail,com', PASSWORD)).status, 401);
});

test('deleting an account revokes every token and frees its email', async () => {
  const phone = await server.signUp();
  const tablet = server.as((await signIn(phone.email, PASSWORD)).body.token);
  assert.equal((await phone.delete('/account', { password: PASSWORD })).status, 204);
  assert.equal((await phone.get('/account')).status, 401);
  assert.equal((await tablet.get('/account')).status, 401);
  assert.notEqual((await server.signUp({ email: phone.email })).user.id, phone.user.id);
});
