import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { deleted, edited, entry } from '../sync/testing/records.js';
import { createTestServer } from '../testing/index.js';

test('within a minute, deleted and replaced text is in neither the file nor its log', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const folder = await mkdtemp(join(tmpdir(), 'reading-timer-'));
  const server = await createTestServer({ database: { env: { DATA_DIR: folder } } });
  t.after(() => server.close().then(() => rm(folder, { recursive: true })));
  const owner = await server.signUp();
  const onDisk = () => readdirSync(folder).map((name) => readFileSync(join(folder, name), 'latin1'));
  const secrets = () =>
    [
      ...new Set(
        onDisk()
          .join('')
          .match(/secret-[a-z]+-/g),
      ),
    ].sort();

  const [kept, short, replaced] = ['kept', 'short', 'replaced'].map((name) => entry({ text: `secret-${name}-` }));
  const long = entry({ text: 'あsecret-long-'.repeat(150), padding: 'secret-long-'.repeat(2000) });
  await owner.post('/sync', { changes: [kept, short, replaced, long] });
  t.mock.timers.tick(60_000);
  await owner.post('/sync', { changes: [edited(short, 1, { text: 'secret-edited-' })] });
  await owner.post('/sync', { changes: [deleted(short, 2), deleted(long, 2), edited(replaced, 2, { text: 'Other' })] });
  assert.equal(secrets().length, 5);

  t.mock.timers.tick(60_000);
  assert.deepEqual(secrets(), ['secret-kept-']);
});
