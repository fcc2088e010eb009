import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestServer, PASSWORD } from '../testing/index.js';

const server = await createTestServer();
after(() => server.close());

const NEW_PASSWORD = 'another chapter before bed';
const signIn = (email, password) => server.post('/auth/signin', { email, password });
const recover = (email, code) => server.post('/auth/recover', { email, code, newPassword: NEW_PASSWORD });
const outcome = ({ status, body }) => [status, body.error?.code];

test('sign-up gives a token, the user and eight different recovery codes', async () => {
  const mei = await server.signUp({ email: 'mei@example.com', displayName: ' Mei ', timeZone: 'Asia/Tokyo' });
  const { id, createdAt, ...rest } = mei.user;
  assert.deepEqual(rest, { email: 'mei@example.com', displayName: 'Mei', tier: 'free', timeZone: 'Asia/Tokyo' });
  assert.equal(new Set(mei.recoveryCodes).size, 8);
  assert.deepEqual((await mei.get('/account')).body, { user: mei.user, recoveryCodesLeft: 8 });
});

test('a sign-up cannot choose its tier, and its time zone is UTC when none is given', async () => {
  const { user } = await server.signUp({ tier: 'sub' });
  assert.deepEqual([user.tier, user.timeZone], ['free', 'UTC']);
});

test('emails match without regard to case, width or outer spaces', async () => {
  const { user } = await server.signUp({ email: ' Ken@Example.com ' });
  assert.equal((await signIn('ＫＥＮ＠example.COM　', PASSWORD)).body.user.id, user.id);
  const again = await server.post('/auth/signup', { email: 'KEN@example.com', password: PASSWORD });
  assert.deepEqual(outcome(again), [409, 'email_taken']);
});

test('of five sign-ups at once with one email, one succeeds', async () => {
  const signUp = () => server.post('/auth/signup', { email: 'race@example.com', password: PASSWORD });
  const replies = await Promise.all(Array.from({ length: 5 }, signUp));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409, 409]);
});

test('a bad sign-up names its field and does not repeat the password', async () => {
  const bad = { email: 'no-at-sign', password: 'short', displayName: 'a\0b', timeZone: 'Mars/Olympus' };
  for (const [field, value] of [...Object.entries(bad), ['password', { secret: 'short' }]]) {
    const { status, body } = await server.post('/auth/signup', {
      email: 'a@example.com',
      password: PASSWORD,
      [field]: value,
    });
    assert.deepEqual([status, body.error.field], [400, field]);
    assert.doesNotMatch(body.error.message, /short/);
  }
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await server.signUp();
  const [wrong, unknown] = [await signIn(email, 'not the password'), await signIn('nobody@example.com', PASSWORD)];
  assert.deepEqual(outcome(wrong), [401, 'wrong_credentials']);
  assert.deepEqual(unknown.body, wrong.body);
});

test('the database holds no password, token or recovery code', async () => {
  const { user, token, recoveryCodes } = await server.signUp();
  const tables = ['users', 'tokens', 'recovery_codes'].map((name) => server.db.selectFrom(name).selectAll().execute());
  const [users, ...others] = await Promise.all(tables);
  assert.match(users.find(({ id }) => id === user.id).password_hash, /^\$argon2id\$v=19\$m=19456,t=2,/);
  const stored = JSON.stringify([users, others]);
  for (const secret of [PASSWORD, token, recoveryCodes[0], recoveryCodes[0].replaceAll('-', '')])
    assert.equal(stored.includes(secret), false);
});

test('signing out revokes that token and no other', async () => {
  const phone = await server.signUp();
  const tablet = server.as((await signIn(phone.email, PASSWORD)).body.token);
  assert.equal((await phone.post('/auth/signout')).status, 204);
  assert.deepEqual(outcome(await phone.get('/account')), [401, 'unauthorized']);
  assert.equal((await tablet.get('/account')).status, 200);
});

test('a recovery code, however it is typed, sets a new password once and signs every device out', async () => {
  const lost = await server.signUp();
  const [code] = lost.recoveryCodes;
  const { body } = await recover(lost.email, ` ${code.toLowerCase().replaceAll('-', ' ')}`);
  assert.equal((await server.as(body.token).get('/account')).body.recoveryCodesLeft, 7);
  assert.equal((await lost.get('/account')).status, 401);
  assert.equal((await signIn(lost.email, PASSWORD)).status, 401);
  assert.equal((await signIn(lost.email, NEW_PASSWORD)).status, 200);
  assert.deepEqual(outcome(await recover(lost.email, code)), [401, 'wrong_code']);
});

test('another account’s recovery code changes nothing', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  assert.deepEqual(outcome(await recover(owner.email, other.recoveryCodes[0])), [401, 'wrong_code']);
  assert.equal((await owner.get('/account')).status, 200);
  assert.equal((await signIn(owner.email, PASSWORD)).status, 200);
});

test('with SIGNUP off, nobody new gets in', async (t) => {
  const closed = await createTestServer({ env: { SIGNUP: 'off' } });
  t.after(() => closed.close());
  const reply = await closed.post('/auth/signup', { email: 'a@example.com', password: PASSWORD });
  assert.deepEqual(outcome(reply), [403, 'signup_closed']);
});
