import { PostgresDialect } from 'kysely';
import pg from 'pg';
import * as rateLimits from './migrations/001-rate-limits.js';

export const ownMigrations = { '001-rate-limits': rateLimits };

// Counts and times in milliseconds fit a number, which is also what SQLite gives.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createDialect({ databaseUrl }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A dropped connection fails its query and leaves the pool. Unheard, the event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
