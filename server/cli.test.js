import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { entry, pullAll } from './sync/testing/records.js';
import { cli, createTestDatabase, createTestServer, PASSWORD, scratchFolder } from './testing/index.js';

test('a backup taken during writes restores whole pushes only, and what it lost can be sent again', async (t) => {
  const [live, empty, file] = [await createTestServer(), await createTestDatabase(), join(scratchFolder(t), 'backup')];
  t.after(() => live.close());
  const user = await live.signUp();
  const push = () => user.post('/sync', { changes: Array.from({ length: 5 }, () => entry()) });
  await push();

  let copying = true;
  const backup = cli(['backup', file], live.env).finally(() => (copying = false));
  while (copying) assert.equal((await push().finally(() => new Promise(setImmediate))).status, 200);
  await backup;
  await push();
  assert.equal(statSync(file).mode & 0o077, 0);

  await cli(['restore', file], empty.env);
  const restored = await createTestServer({ database: empty });
  t.after(() => restored.close().then(empty.remove));
  const { token } = (await restored.post('/auth/signin', { email: user.email, password: PASSWORD })).body;
  const [device, all] = [restored.as(token), await pullAll(user)];
  const saved = await pullAll(device);
  assert.ok(
    saved.length >= 5 && saved.length < all.length && saved.length % 5 === 0,
    `${saved.length} of ${all.length}`,
  );
  assert.deepEqual(saved, all.slice(0, saved.length));

  for (let from = 0; from < all.length; from += 1000)
    await device.post('/sync', { changes: all.slice(from, from + 1000) });
  assert.deepEqual((await pullAll(device)).map(({ id }) => id).sort(), all.map(({ id }) => id).sort());
});

test('backup overwrites nothing, and leaves nothing when there is no database', async (t) => {
  const folder = scratchFolder(t);
  await assert.rejects(cli(['backup', folder], { DATA_DIR: folder }), { code: 1, stderr: /exists/ });
  await assert.rejects(cli(['backup', join(folder, 'copy')], { DATA_DIR: folder }), { stderr: /no database at/ });
  assert.deepEqual(readdirSync(folder), []);
});

test('a wrong command or setting is named in one message, with no stack', async (t) => {
  const DATA_DIR = scratchFolder(t);
  await assert.rejects(cli(['sevre']), { code: 1, stderr: /no command "sevre"[^]*backup FILE/ });
  const wrong = { PORT: 'eighty', SIGNUP: 'maybe', RATE_LIMIT: '-1', MODEL_URL: 'llama', TRUST_PROXY: 'yes' };
  for (const [name, value] of Object.entries(wrong))
    await assert.rejects(cli(['serve'], { DATA_DIR, PORT: '0', [name]: value }), {
      code: 1,
      stderr: new RegExp(`^${name} must .*\n$`),
    });
});

test('a port that is in use says what to do', async (t) => {
  const server = await createTestServer();
  t.after(() => server.close());
  const { port } = new URL(await server.listen());
  await assert.rejects(cli(['serve'], { ...server.env, PORT: port }), { code: 1, stderr: /is in use. Set PORT/ });
});
