import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { existingSqliteFile } from '../db/existing.js';
import { runPostgresTool } from '../db/postgresTools.js';

export const usage = 'backup FILE';
export const summary = 'Copy the database to a new file, even while the server runs';

function copySqlite({ dataDir }, file) {
  const database = new Database(existingSqliteFile(dataDir), { readonly: true });
  try {
    // One snapshot. SQLite's page-by-page backup starts again at each write, and may never end on a busy server.
    database.prepare('vacuum into ?').run(file);
  } finally {
    database.close();
  }
}

function dumpPostgres({ databaseUrl }, file) {
  const leftOut = ['--exclude-table-data=rate_limits', '--exclude-schema=before_restore_*'];
  return runPostgresTool('pg_dump', ['--format=custom', ...leftOut, `--file=${file}`], databaseUrl);
}

export async function run({ args, config }) {
  if (args.length !== 1) throw new Error(`Usage: reading-timer ${usage}`);
  const [file] = args;
  if (existsSync(file)) throw new Error(`${file} exists. Name a new file.`);

  // Only a whole backup ever has the name that was asked for.
  const partial = `${file}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    await (config.databaseUrl ? dumpPostgres : copySqlite)(config, partial);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
  console.log(`Backed up to ${file}`);
}
