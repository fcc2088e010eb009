import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { createTestDatabase, spawnServer } from '../testing/index.js';
import { deleted, edited, entry, pullAll, session, step } from './testing/records.js';

const database = await createTestDatabase();
const servers = await Promise.all(times(2, () => spawnServer(database.env)));
after(() => Promise.all(servers.map((server) => server.stop())).then(database.remove));

async function signUp() {
  const { token } = await servers[0].signUp();
  return (turn) => servers[turn % 2].as(token);
}

test('a device that pulls from either process misses nothing that both are writing', async () => {
  const through = await signUp();
  const batches = times(100, (index) => times(1 + (index % 5) * 20, () => session()));
  let writing = true;
  const pushes = Promise.all(batches.map((changes, turn) => through(turn).post('/sync', { changes }))).finally(
    () => (writing = false),
  );
  const seen = [];
  for (let turn = 0, cursor = '', more = true; more; turn++) {
    const stillWriting = writing;
    const { body } = await through(turn).get(`/sync?since=${cursor}`);
    assert.equal(body.reset, undefined);
    seen.push(...body.changes);
    [cursor, more] = [body.cursor, body.more || stillWriting];
  }
  assert.ok((await pushes).every(({ status }) => status === 200));
  assert.deepEqual(sortBy(seen, 'id'), sortBy(batches.flat(), 'id'));
});

test('edits of one record that race through both processes leave the latest', async () => {
  const through = await signUp();
  const record = session();
  const edits = times(40, (turn) => edited(record, (turn * 7) % 40, { notes: String(turn) }));
  await Promise.all(edits.map((edit, turn) => through(turn).post('/sync', { changes: [edit] })));
  assert.deepEqual(await pullAll(through(0)), [sortBy(edits, 'updatedAt').at(-1)]);
});

test('a delete in one process and a derived record in the other leave no orphan', async () => {
  const through = await signUp();
  const sources = times(30, () => entry());
  await through(0).post('/sync', { changes: sources });
  await Promise.all(
    sources.flatMap((source) => [
      through(0).post('/sync', { changes: [deleted(source, 1)] }),
      through(1).post('/sync', { changes: [step({ sourceId: source.id })] }),
    ]),
  );
  assert.deepEqual(
    (await pullAll(through(1))).map((record) => record.deleted),
    Array(60).fill(true),
  );
});
