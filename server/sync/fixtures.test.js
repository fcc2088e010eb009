import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import sumBy from 'lodash/sumBy.js';
import pg from 'pg';
import { ROW_BYTES } from '#domain/sync/limits.js';
import { sqliteFile } from '../db/sqlite.js';
import { createTestDatabase, createTestServer, onPostgres, PASSWORD } from '../testing/index.js';
import { deleted, MINUTE, NOON, pullAll } from './testing/records.js';

const read = (ending) =>
  readFileSync(
    join(import.meta.dirname, 'testing/fixtures', `${onPostgres ? 'postgres' : 'sqlite'}-1.${ending}`),
    'utf8',
  );

async function load({ DATABASE_URL, DATA_DIR }, dump) {
  if (!onPostgres) return new Database(sqliteFile(DATA_DIR)).exec(dump).close();
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return client.query(dump).finally(() => client.end());
}

test('a database of the first release opens with its account, records, cursor, credits and AI results', async (context) => {
  const { email, cursor, changes, request, result, creditsLeft } = JSON.parse(read('json'));
  const database = await createTestDatabase();
  await load(database.env, read('sql'));
  const server = await createTestServer({ database, now: () => NOON + 60 * MINUTE });
  context.after(() => server.close().then(database.remove));

  const user = server.as((await server.post('/auth/signin', { email, password: PASSWORD })).body.token);
  assert.deepEqual(await pullAll(user), changes);
  const { bytes } = await server.db.selectFrom('sync_heads').select('bytes').executeTakeFirst();
  assert.equal(
    bytes,
    sumBy(changes, ({ data }) => Buffer.byteLength(JSON.stringify(data)) + ROW_BYTES),
  );
  const replay = (await user.post('/ai/organize', request)).body;
  assert.deepEqual([replay.result, replay.creditsLeft], [result, creditsLeft]);

  await user.post('/sync', {
    changes: [
      deleted(
        changes.find(({ type }) => type === 'mood'),
        30,
      ),
    ],
  });
  const since = await pullAll(user, cursor);
  assert.deepEqual(
    since.map((record) => [record.type, record.deleted]),
    [
      ['mood', true],
      ['followUp', true],
    ],
  );
});
