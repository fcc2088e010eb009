import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { entry } from '../sync/testing/records.js';
import { cli, createTestServer, PASSWORD } from '../testing/index.js';

const server = await createTestServer();
after(() => server.close());

const users = async (...args) => (await cli(['users', ...args], server.env)).stdout;
const signIn = ({ email }, password = PASSWORD) => server.post('/auth/signin', { email, password });

test('users lists size and last use, and nothing that a student wrote', async () => {
  const mei = await server.signUp({ email: 'mei@example.com', displayName: 'A secret name' });
  await mei.post('/sync', { changes: [entry({ text: 'A secret', padding: 'x'.repeat(210_000) }), entry()] });
  const listed = await users();
  assert.match(listed, /^ +2 +0\.2 MB {2}\d{4}-\d\d-\d\d {2}free +mei@example\.com$/m);
  assert.doesNotMatch(listed, /secret/);
});

test('a suspended account can neither sync nor sign in, and carries on once it is resumed', async () => {
  const owner = await server.signUp();
  await users('suspend', owner.email);
  for (const { status, body } of [await owner.get('/sync'), await signIn(owner)])
    assert.deepEqual([status, body.error.code], [403, 'suspended']);
  await users('resume', owner.email);
  assert.equal((await owner.get('/sync')).status, 200);
});

test('a recovery code from the operator sets a new password', async () => {
  const owner = await server.signUp();
  const [code] = (await users('recovery-code', owner.email)).split('\n');
  await server.post('/auth/recover', { email: owner.email, code, newPassword: 'another chapter' });
  assert.equal((await signIn(owner, 'another chapter')).status, 200);
});

test('an account is deleted only with --yes', async () => {
  const owner = await server.signUp();
  await assert.rejects(users('delete', owner.email), { stderr: /Add --yes/ });
  assert.equal((await owner.get('/sync')).status, 200);
  await users('delete', owner.email, '--yes');
  assert.deepEqual(await server.db.selectFrom('users').select('id').where('id', '=', owner.user.id).execute(), []);
  await assert.rejects(users('delete', owner.email, '--yes'), { stderr: /No account has/ });
});
