import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { test } from 'node:test';
import { cli, createTestServer } from '../testing/index.js';

const reportOn = (sourceId, day, reason) => ({
  type: 'resultReport',
  id: randomUUID(),
  updatedAt: `${day}T09:00:00Z`,
  data: { createdAt: `${day}T09:00:00Z`, sourceId, reason },
});

test('reports lists date, reason and engine, and nothing that a student wrote', async (t) => {
  const server = await createTestServer({ env: { AI_ENGINE: 'standin' } });
  t.after(() => server.close());
  const list = async () => (await cli(['reports'], server.env)).stdout;
  assert.equal(await list(), 'No reflection has been reported.\n');

  const [student, other] = [await server.signUp(), await server.signUp()];
  const { record } = (await student.post('/ai/reflect', { requestId: randomUUID(), text: 'A long day.' })).body;
  await student.post('/sync', { changes: [reportOn(record.id, '2026-03-02', 'hurtful')] });
  await other.post('/sync', { changes: [reportOn(record.id, '2026-03-03', 'my own \u001b[2J words')] });
  assert.equal(await list(), '2026-03-03  unknown    unknown\n2026-03-02  hurtful    stand-in\n');

  await student.post('/sync', { changes: [{ ...record, deleted: true }] });
  assert.equal(await list(), '2026-03-03  unknown    unknown\n');
});

test('a wrong DATA_DIR is named, and does not pass for a server with no reports', async () => {
  const env = { DATA_DIR: join(import.meta.dirname, randomUUID()) };
  await assert.rejects(cli(['reports'], env), { stderr: /no database at/ });
});
