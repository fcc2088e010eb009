import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import attempt from 'lodash/attempt.js';
import { sqliteFile } from '../db/sqlite.js';

/** What `work` gives for a SQLite file, or the error that opening it or `work` throws. */
const inspect = (file, work) =>
  attempt(() => {
    const database = new Database(file, { fileMustExist: true, timeout: 0 });
    try {
      return work(database);
    } finally {
      database.close();
    }
  });

export function sqliteRestore({ dataDir }) {
  const [present, staging] = [sqliteFile(dataDir), join(dataDir, 'restoring')];
  const removeStaged = () => rm(staging, { recursive: true, force: true });
  return {
    hasPresent: () => existsSync(present),

    isInUse: () =>
      inspect(present, (database) => database.exec('pragma locking_mode = exclusive; begin exclusive')).code ===
      'SQLITE_BUSY',

    async stage(file) {
      await removeStaged();
      await mkdir(staging, { recursive: true, mode: 0o700 });
      await copyFile(file, sqliteFile(staging));
      await chmod(sqliteFile(staging), 0o600);
      const check = "select quick_check from pragma_quick_check, kysely_migration where name = '001-accounts'";
      if (inspect(sqliteFile(staging), (database) => database.prepare(check).pluck().get()) !== 'ok')
        throw new Error('It is damaged, or is no SQLite backup of Reading Timer.');
      return { dataDir: staging };
    },

    async swap(name) {
      const aside = join(dataDir, name);
      const old = ['', '-wal', '-shm'].filter((ending) => existsSync(present + ending));
      if (old.length) await mkdir(aside, { mode: 0o700 });
      for (const ending of old) await rename(present + ending, sqliteFile(aside) + ending);
      await rename(sqliteFile(staging), present);
      return old.length > 0 && `the folder ${aside}`;
    },

    close: removeStaged,
  };
}
