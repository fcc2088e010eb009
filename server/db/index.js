import { Kysely, Migrator } from 'kysely';
import { migrations } from './migrations/index.js';

export class NewerDatabaseError extends Error {
  message = 'This database was upgraded by a newer version of Reading Timer. Run that version, or a later one.';
}

async function migrate(db, { ownMigrations, schemaOf }) {
  const provider = { getMigrations: async () => ({ ...migrations, ...ownMigrations }) };
  const { error } = await new Migrator({ db, provider, migrationTableSchema: await schemaOf?.(db) }).migrateToLatest();
  if (error) throw /previously executed migration .* is missing/.test(error.message) ? new NewerDatabaseError() : error;
}

/**
 * Opens PostgreSQL when `databaseUrl` is set and SQLite otherwise, and brings its tables up to date. With `serving`, a
 * query that gets no answer soon fails; migrations and commands take as long as they need.
 * SQLite has one connection, so inside a transaction use only the transaction: `db` would wait for it forever.
 */
export async function openDatabase(config, { serving } = {}) {
  const kind = await (config.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
  const db = new Kysely({ dialect: kind.createDialect(config) });
  try {
    await migrate(db, kind);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  if (!serving) return db;
  await db.destroy();
  return new Kysely({ dialect: kind.createDialect(config, { serving }) });
}
