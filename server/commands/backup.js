import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { existingSqliteFile } from '../db/existing.js';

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

async function dumpPostgres({ databaseUrl }, file) {
  // Any user of the machine can read a command line, so the password goes in the environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const args = [
    '--format=custom',
    '--no-password',
    '--exclude-table-data=rate_limits',
    `--file=${file}`,
    `--dbname=${url}`,
  ];
  await promisify(execFile)('pg_dump', args, { env }).catch((error) => {
    throw new Error(error.code === 'ENOENT' ? 'Backing up PostgreSQL needs pg_dump on PATH.' : error.stderr);
  });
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
