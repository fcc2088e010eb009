import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { entry, pullAll } from '../sync/testing/records.js';
import { createTestServer, scratchFolder, spawnServer } from '../testing/index.js';
import { sqliteFile } from './sqlite.js';

test('while another process has the write lock, reads are answered and a write waits for it', async (t) => {
  const DATA_DIR = scratchFolder(t);
  const server = await createTestServer({ database: { env: { DATA_DIR } } });
  t.after(() => server.close());
  const user = await server.signUp();
  await pullAll(user);

  const other = new Database(sqliteFile(DATA_DIR)).exec('begin immediate');
  let pushed;
  const push = user.post('/sync', { changes: [entry()] }).then((reply) => (pushed = reply));
  for (let turn = 0; turn < 5; turn++) {
    assert.equal((await server.get('/health')).status, 200);
    assert.deepEqual(await pullAll(user), []);
  }
  assert.equal(pushed, undefined);
  other.close();
  assert.equal((await push).status, 200);
});

test('servers that start together on a new folder all start, on one database', async (t) => {
  const DATA_DIR = scratchFolder(t);
  const servers = await Promise.all([1, 2, 3].map(() => spawnServer({ DATA_DIR })));
  const { token } = await servers[0].signUp();
  const pushes = await Promise.all(servers.map((server) => server.as(token).post('/sync', { changes: [entry()] })));
  const exits = await Promise.all(servers.map((server) => server.stop()));
  assert.deepEqual([...pushes.map(({ status }) => status), ...exits], [200, 200, 200, 0, 0, 0]);
});
