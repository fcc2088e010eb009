import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

/** A folder that goes when the test ends. */
export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'reading-timer-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database as `{env, remove}`: SQLite, or PostgreSQL when TEST_DATABASE_URL names a server. */
export async function createTestDatabase() {
  if (!onPostgres) {
    const folder = await mkdtemp(join(tmpdir(), 'reading-timer-'));
    return { env: { DATA_DIR: folder }, remove: () => rm(folder, { recursive: true, force: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name });
  return { env: { DATABASE_URL: url.href }, remove: () => administer(`drop database ${name} with (force)`) };
}
