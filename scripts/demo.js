// The app on a throw-away database, with a subscriber's account that the files in demo/ fill, in name order.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import chunk from 'lodash/chunk.js';
import { toInstant } from '#domain/dates.js';
import { readConfig } from '../server/config.js';
import { listen, openServer } from '../server/start.js';
import { apiClient, byInjection } from '../server/testing/client.js';

const ACCOUNT = { email: 'demo@example.com', password: 'reading-timer' };

async function fillAccount(app) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const demo = await apiClient(byInjection(app)).signUp({ ...ACCOUNT, timeZone });
  await app.db.updateTable('users').set({ tier: 'sub' }).execute();

  async function post(path, payload) {
    const { status, body } = await demo.post(path, payload);
    if (status !== 200 || body.rejected?.length)
      throw new Error(`${path} refused the sample data: ${JSON.stringify(body.error ?? body.rejected)}`);
    return body;
  }

  const [now, records] = [Date.now(), []];
  const files = readdirSync(new URL('demo', import.meta.url)).filter((file) => /^\d+-.+\.js$/.test(file));
  for (const file of files.sort()) {
    const { default: make } = await import(`./demo/${file}`);
    const made = await make({ now, newId: randomUUID, records, post });
    const changes = made.map((record) => ({ updatedAt: toInstant(Date.now()), ...record }));
    for (const batch of chunk(changes, 500)) await post('/sync', { changes: batch });
    records.push(...changes);
  }
}

const dataDir = mkdtempSync(join(tmpdir(), 'reading-timer-demo-'));
process.on('exit', () => rmSync(dataDir, { recursive: true }));

const overrides = { DATA_DIR: dataDir, DATABASE_URL: '', TEST_PURCHASES: 'on', SIGNUP: 'on' };
const app = await openServer(readConfig({ ...process.env, ...overrides }));
await fillAccount(app);
await listen(app);
console.log(`Sign in as ${ACCOUNT.email} with the password ${ACCOUNT.password}. Nothing is kept after you stop.`);
