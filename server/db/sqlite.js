import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';

export const sqliteFile = (dataDir) => join(dataDir, 'reading-timer.sqlite');

export function createDialect({ dataDir }) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(sqliteFile(dataDir));
  database.pragma('journal_mode = WAL');
  // An acknowledged write survives a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted text is overwritten, not left in the file's free pages.
  database.pragma('secure_delete = ON');
  return new SqliteDialect({ database });
}
