import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import attempt from 'lodash/attempt.js';

export const sqliteFile = (dataDir) => join(dataDir, 'reading-timer.sqlite');

const EMPTY_LOG_EVERY_MS = 10_000;
const TRY_AGAIN_MS = 10;

const PRAGMAS = [
  'journal_mode = WAL',
  // An acknowledged write survives a power cut.
  'synchronous = FULL',
  // A large push touches a page of the index for each record. With the usual 1,000, each would bring a checkpoint.
  'wal_autocheckpoint = 16000',
  'foreign_keys = ON',
  // Deleted text is overwritten, not left in the file's free pages.
  'secure_delete = ON',
  // A push of random ids touches index pages all over an account. These two save writing each of them twice more.
  'temp_store = MEMORY',
  'wal_autocheckpoint = 10000',
];

/**
 * SQLite's own wait for another process's lock would stop this whole process. This one sleeps instead, and lends the
 * connection to readers meanwhile. A transaction takes the write lock as it begins, so it never waits halfway.
 */
class WaitingDriver extends SqliteDriver {
  constructor(database, longestWaitMs) {
    super({ database });
    Object.assign(this, { database, longestWaitMs });
  }

  async init() {
    await super.init();
    const connection = await this.acquireConnection();
    for (const pragma of PRAGMAS) await connection.executeQuery(CompiledQuery.raw(`pragma ${pragma}`));
    await this.releaseConnection();
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    return { executeQuery: (query) => this.whenFree(() => connection.executeQuery(query)) };
  }

  async whenFree(run) {
    const deadline = performance.now() + this.longestWaitMs;
    for (;;) {
      try {
        return await run();
      } catch (error) {
        const isLocked = /^SQLITE_BUSY/.test(error.code) && !this.database.inTransaction;
        if (!isLocked || performance.now() > deadline) throw error;
      }
      await super.releaseConnection();
      await sleep(TRY_AGAIN_MS);
      await super.acquireConnection();
    }
  }

  beginTransaction = (connection) => connection.executeQuery(CompiledQuery.raw('begin immediate'));
}

/**
 * Until a checkpoint the file keeps a deleted text's page, and the log keeps older copies of it even after one, unless
 * it is cut to nothing. If another process is in the way, as a backup is, that is left to the next time.
 */
const emptyLog = (database) => database.inTransaction || attempt(() => database.pragma('wal_checkpoint(TRUNCATE)'));

export function createDialect({ dataDir }, { serving } = {}) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(sqliteFile(dataDir), { timeout: 0 });
  const timer = setInterval(() => (database.open ? emptyLog(database) : clearInterval(timer)), EMPTY_LOG_EVERY_MS);
  timer.unref();
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WaitingDriver(database, serving ? 5000 : 120_000),
    // Migrations then run in one transaction, so a crash undoes them, and a second process waits its turn.
    createAdapter: () => Object.create(new SqliteAdapter(), { supportsTransactionalDdl: { value: true } }),
  });
}
