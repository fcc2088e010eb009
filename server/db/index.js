import { Kysely, Migrator } from 'kysely';
import { migrations } from './migrations/index.js';

/**
 * Opens PostgreSQL when `databaseUrl` is set and SQLite otherwise, and brings its tables up to date.
 * SQLite has one connection, so inside a transaction use only the transaction: `db` would wait for it forever.
 */
export async function openDatabase(config) {
  const { createDialect, ownMigrations } = await (config.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
  const db = new Kysely({ dialect: createDialect(config) });
  const provider = { getMigrations: async () => ({ ...migrations, ...ownMigrations }) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}
