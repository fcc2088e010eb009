import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAuthenticator } from '../testing/authenticator.js';
import { createTestServer, PASSWORD } from '../testing/index.js';

const certificate = Buffer.alloc(32, 0xfb);
const env = {
  IOS_APP_ID: 'ABCDE12345.com.example.timer',
  ANDROID_APP_ID: 'com.example.timer',
  ANDROID_CERT_SHA256: certificate.toString('hex').match(/../g).join(':'),
};
let clock = Date.now();
const server = await createTestServer({ env, now: () => clock });
after(() => server.close());

const site = { host: 'study.example' };
const options = async () => (await server.post('/auth/passkey-options', {}, site)).body;
const signIn = (passkey) => server.post('/auth/signin', { passkey }, site);
const creationOptions = async (user) =>
  (await user.post('/account/passkeys/options', { password: PASSWORD }, site)).body;

async function withPasskey() {
  const [owner, key] = [await server.signUp(), createAuthenticator()];
  const added = await owner.post('/account/passkeys', { passkey: key.create(await creationOptions(owner)) }, site);
  assert.equal(added.status, 200);
  return { owner, key };
}

test('a passkey signs in with no email, and its answer cannot be replayed', async () => {
  const { owner, key } = await withPasskey();
  const answer = key.get(await options());
  assert.equal((await signIn(answer)).body.user.id, owner.user.id);
  assert.equal((await signIn(answer)).body.error.code, 'wrong_passkey');
  assert.equal((await owner.get('/account/passkeys')).body.passkeys[0].usedAt, new Date(clock).toISOString());
});

test('an answer is refused if it is late, unasked, unverified, forged or from another site', async () => {
  const { key } = await withPasskey();
  const late = key.get(await options());
  clock += 5 * 60_000;
  assert.equal((await signIn(late)).status, 401);
  const answers = [
    key.get({ ...(await options()), challenge: 'never-issued' }),
    key.get({ ...(await options()), challenge: 'a\0b' }),
    key.get(await options(), { verified: false }),
    { ...createAuthenticator().get(await options()), id: key.id, rawId: key.id },
    key.get(await options(), { from: 'https://study.example.test' }),
    key.get(await options(), { from: 'http://study.example' }),
  ];
  for (const answer of answers) assert.equal((await signIn(answer)).status, 401);
});

test('the Android app is known by its signing certificate', async () => {
  const { key } = await withPasskey();
  const from = (bytes) => ({ from: `android:apk-key-hash:${bytes.toString('base64url')}` });
  assert.equal((await signIn(key.get(await options(), from(certificate)))).status, 200);
  assert.equal((await signIn(key.get(await options(), from(Buffer.alloc(32))))).status, 401);
});

test('adding a passkey needs a challenge that this user’s password earned', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  for (const { challenge } of [await options(), await creationOptions(other)]) {
    const passkey = createAuthenticator().create({ challenge, rp: { id: site.host } });
    assert.equal((await owner.post('/account/passkeys', { passkey }, site)).status, 400);
  }
});

test('only its owner can remove a passkey, or delete the account with it', async () => {
  const [{ owner, key }, other] = [await withPasskey(), await server.signUp()];
  await other.delete('/account/passkeys', { id: key.id });
  assert.equal((await other.delete('/account', { passkey: key.get(await options()) }, site)).status, 403);
  assert.equal((await owner.delete('/account', { passkey: key.get(await options()) }, site)).status, 204);
});

test('a passkey stops working once it is removed, or the account is recovered', async () => {
  const [removed, recovered] = [await withPasskey(), await withPasskey()];
  assert.deepEqual((await removed.owner.delete('/account/passkeys', { id: removed.key.id })).body, { passkeys: [] });
  const { email, recoveryCodes } = recovered.owner;
  await server.post('/auth/recover', { email, code: recoveryCodes[0], newPassword: PASSWORD });
  for (const { key } of [removed, recovered]) assert.equal((await signIn(key.get(await options()))).status, 401);
});

test('the association files name the apps', async () => {
  const apple = await server.get('/.well-known/apple-app-site-association');
  assert.deepEqual(apple.body, { webcredentials: { apps: [env.IOS_APP_ID] } });
  const [{ relation, target }] = (await server.get('/.well-known/assetlinks.json')).body;
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.equal(target.package_name, env.ANDROID_APP_ID);
  assert.deepEqual(target.sha256_cert_fingerprints, [env.ANDROID_CERT_SHA256.toUpperCase()]);
});
