import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import attempt from 'lodash/attempt.js';

export const sqliteFile = (dataDir) => join(dataDir, 'reading-timer.sqlite');

const EMPTY_LOG_EVERY_MS = 10_000;

/**
 * Until a checkpoint the file keeps a deleted text's page, and the log keeps older copies of it even after one, unless
 * it is cut to nothing. If another process is in the way, as a backup is, this does not wait but leaves it to the next.
 */
function emptyLog(database) {
  if (database.inTransaction) return;
  const usualWait = database.pragma('busy_timeout', { simple: true });
  database.pragma('busy_timeout = 0');
  attempt(() => database.pragma('wal_checkpoint(TRUNCATE)'));
  database.pragma(`busy_timeout = ${usualWait}`);
}

export function createDialect({ dataDir }) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(sqliteFile(dataDir));
  database.pragma('journal_mode = WAL');
  // An acknowledged write survives a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted text is overwritten, not left in the file's free pages.
  database.pragma('secure_delete = ON');
  const timer = setInterval(() => (database.open ? emptyLog(database) : clearInterval(timer)), EMPTY_LOG_EVERY_MS);
  timer.unref();
  return new SqliteDialect({ database });
}
