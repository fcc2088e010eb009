import { buildServer } from '../app.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';
import { apiClient, byInjection } from './client.js';
import { createTestDatabase } from './database.js';

export { apiClient, overHttp, PASSWORD } from './client.js';
export { createTestDatabase, onPostgres, scratchFolder } from './database.js';
export { CLI, cli, spawnServer } from './process.js';

const FAULTS_ONLY = { level: 'error' };

/**
 * The real server on a throw-away database: an `apiClient` (by injection) with `app`, `db`, `env`, its
 * `routes`, `listen()`, which gives its address, and `close()`.
 * `env` holds settings, `config` overrides what they are read into, and
 * `database` shares one that the caller made and removes. Rate limits are off unless `env` sets them.
 * It has no trained models but those in `config.models`.
 */
export async function createTestServer({ env, config: overrides, database, now, logger = FAULTS_ONLY } = {}) {
  const own = database ? null : await createTestDatabase();
  const settings = { RATE_LIMIT: '0', MODELS: 'off', ...(database ?? own).env, ...env };
  const config = { ...readConfig(settings), ...overrides };
  const db = await openDatabase(config, { serving: true });
  const app = buildServer({ config, db, now, logger });
  const routes = [];
  app.addHook('onRoute', ({ method, url, config }) => {
    if (method !== 'HEAD' && !url.includes('*')) routes.push({ method, url, open: Boolean(config?.public) });
  });
  await app.ready();

  return {
    ...apiClient(byInjection(app)),
    app,
    db,
    routes,
    env: settings,
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      await db.destroy();
      await own?.remove();
    },
  };
}
