import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import { CLI, createTestDatabase, spawnServer } from '../testing/index.js';
import { deleted, pullAll, session } from './testing/records.js';

const database = await createTestDatabase();
const server = await spawnServer(database.env, [process.execPath, '--max-old-space-size=128', CLI, 'serve']);
const user = await server.signUp();
after(() => server.stop().then(database.remove));

const ofSize = (bytes) => {
  const record = session({ extra: '' });
  record.data.extra = 'x'.repeat(bytes - JSON.stringify(record.data).length);
  return record;
};

async function assertRefused(changes, limit) {
  const before = (await user.get('/sync')).body.cursor;
  const { status, body } = await user.post('/sync', { changes });
  assert.equal(status, 413);
  assert.match(body.error.message, limit);
  assert.equal((await user.get('/sync')).body.cursor, before);
}

test('a record may hold 256 KB and no more, counted in bytes', async () => {
  assert.deepEqual((await user.post('/sync', { changes: [ofSize(256 * 1024)] })).body.rejected, []);
  await assertRefused([session(), ofSize(256 * 1024 + 1)], /256 KB/);
  await assertRefused([session({ extra: 'あ'.repeat(90_000) })], /256 KB/);
});

test('a push may hold 1,000 records and no more', async () => {
  assert.deepEqual((await user.post('/sync', { changes: times(1000, () => session()) })).body.rejected, []);
  await assertRefused(
    times(1001, () => session()),
    /1,000 records/,
  );
  await assertRefused(Array(400_000).fill(0), /1,000 records/);
});

test('a push that would swell in memory is refused unparsed, and brackets in text do not count', async () => {
  await assertRefused(Array(2_700_000).fill({}), /500,000 JSON values/);
  const changes = times(5, () => session({ extra: '"[{,'.repeat(50_000) }));
  assert.deepEqual((await user.post('/sync', { changes })).body.rejected, []);
});

test('a push over 8 MB is refused', () =>
  assertRefused(
    times(33, () => ofSize(256_000)),
    /8 MB/,
  ));

test('a client that is still sending hears the refusal, and not a broken connection', async () => {
  const body = `{"changes":"${'x'.repeat(32 * 2 ** 20)}"}`;
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/sync`, { method: 'POST', headers, body });
  assert.notEqual(response.headers.get('connection'), 'close');
  assert.equal((await response.json()).error.code, 'too_large');
});

test('data that is nested too deep is rejected, not walked', async () => {
  const change = JSON.stringify(session({ extra: 0 })).replace(
    '"extra":0',
    `"extra":${'['.repeat(50_000)}${']'.repeat(50_000)}`,
  );
  const response = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
    body: `{"changes":[${change}]}`,
  });
  assert.match((await response.json()).rejected[0].reason, /at most 32 deep/);
});

test('an account larger than the server’s heap is pushed, pulled and deleted', async () => {
  const owner = await server.signUp();
  const records = times(570, () => ofSize(256_000));
  for (const changes of chunk(records, 30)) assert.equal((await owner.post('/sync', { changes })).status, 200);
  assert.equal((await pullAll(owner)).length, records.length);
  await owner.post('/sync', { changes: records.map((record) => deleted(record, 1)) });
  assert.ok((await pullAll(owner)).every((record) => record.deleted));
});
