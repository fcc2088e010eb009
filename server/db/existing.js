import { existsSync } from 'node:fs';
import { openDatabase } from './index.js';
import { sqliteFile } from './sqlite.js';

/** Throws unless the SQLite file is there. A command run in the wrong folder would otherwise make an empty one. */
export function existingSqliteFile(dataDir) {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Set DATA_DIR as the server has it.`);
  return file;
}

export function openExistingDatabase(config) {
  if (!config.databaseUrl) existingSqliteFile(config.dataDir);
  return openDatabase(config);
}
