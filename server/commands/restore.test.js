import assert from 'node:assert/strict';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { sqliteFile } from '../db/sqlite.js';
import { entry, pullAll } from '../sync/testing/records.js';
import { cli, createTestDatabase, createTestServer, onPostgres, PASSWORD, scratchFolder } from '../testing/index.js';

const texts = async (user) => (await pullAll(user)).map(({ data }) => data.text).sort();
const write = (user, text) => user.post('/sync', { changes: [entry({ text })] });

/** A database, and `serve(work)`, which runs a server on it for as long as `work` takes. */
async function school(t) {
  const database = await createTestDatabase();
  t.after(database.remove);
  async function serve(work) {
    const server = await createTestServer({ database });
    return work(server).finally(() => server.close());
  }
  return { env: database.env, serve };
}

async function backedUpSchool(t) {
  const [{ env, serve }, file] = [await school(t), join(scratchFolder(t), 'backup')];
  const user = await serve(async (server) => {
    const signedUp = await server.signUp();
    await write(signedUp, 'backed up');
    return signedUp;
  });
  await cli(['backup', file], env);
  return { env, serve, file, user };
}

const signIn = (server, { email }, password = PASSWORD) => server.post('/auth/signin', { email, password });

test('records go back, while passwords, sign-ins, new accounts and deletions stay as they are now', async (t) => {
  const [{ env, serve }, file] = [await school(t), join(scratchFolder(t), 'backup')];
  const { stays, leaves, joins, token } = await serve(async (server) => {
    const [stays, leaves] = [await server.signUp(), await server.signUp()];
    await Promise.all([write(stays, 'backed up'), write(leaves, 'deleted since')]);
    await cli(['backup', file], env);

    await write(stays, 'written since');
    const { token } = (await signIn(server, stays)).body;
    const change = { password: PASSWORD, newPassword: 'another long phrase' };
    assert.ok((await server.as(token).post('/account/password', change)).status < 300);
    assert.equal((await leaves.delete('/account', { password: PASSWORD })).status, 204);
    const joins = await server.signUp({ email: leaves.email, password: 'a newcomer’s phrase' });
    await joins.post('/sync', { changes: Array.from({ length: 450 }, () => entry({ text: 'new' })) });

    const students = setInterval(() => server.get('/health'), 200);
    const refused = cli(['restore', file], env).finally(() => clearInterval(students));
    await assert.rejects(refused, { stderr: /Stop the server first/ });
    return { stays, leaves, joins, token };
  });

  assert.match((await cli(['restore', file], env)).stdout, /1 made since the backup kept, 1 deleted since left out/);
  await serve(async (server) => {
    assert.deepEqual(await texts(server.as(token)), ['backed up']);
    assert.deepEqual(await texts(server.as(joins.token)), Array(450).fill('new'));
    for (const user of [stays, leaves]) {
      assert.equal((await server.as(user.token).get('/sync')).status, 401);
      assert.equal((await signIn(server, user)).status, 401);
    }
    assert.equal((await signIn(server, stays, 'another long phrase')).status, 200);
    assert.equal((await server.db.selectFrom('records').select('id').execute()).length, 451);
  });
  await cli(['backup', `${file}-next`], env);
  assert.match((await cli(['restore', `${file}-next`], env)).stdout, /0 made since the backup kept, 0 deleted/);
});

const onTables = (statement) => (_env, serve) => serve((server) => sql.raw(statement).execute(server.db));
const lose = onPostgres
  ? onTables('drop schema public cascade; create schema public')
  : ({ DATA_DIR }) => rmSync(DATA_DIR, { recursive: true });

for (const [what, harm, said] of [
  ['lost', lose, /missing or cannot be read/],
  [
    'damaged',
    onPostgres
      ? onTables('drop table tokens')
      : ({ DATA_DIR }) => writeFileSync(sqliteFile(DATA_DIR), 'x'.repeat(9000)),
    /missing or cannot be read/,
  ],
  [
    'lost, and an empty one was started',
    async (env, serve) => {
      await lose(env, serve);
      await serve(async () => {});
    },
    /not the one that the backup was taken from/,
  ],
])
  test(`when the database was ${what}, it says so and ends every sign-in`, async (t) => {
    const { env, serve, file, user } = await backedUpSchool(t);
    await harm(env, serve);
    assert.match((await cli(['restore', file], env)).stdout, said);
    await serve(async (server) => {
      assert.equal((await server.as(user.token).get('/sync')).status, 401);
      assert.deepEqual(await texts(server.as((await signIn(server, user)).body.token)), ['backed up']);
    });
  });

test('a backup that is cut short, empty or something else changes nothing', async (t) => {
  const { env, serve, file, user } = await backedUpSchool(t);
  for (const spoil of [
    () => truncateSync(file, Math.floor(readFileSync(file).length * 0.9)),
    () => writeFileSync(file, ''),
    () => writeFileSync(file, 'a shopping list'),
  ]) {
    spoil();
    await assert.rejects(cli(['restore', file], env), {
      code: 1,
      stderr: /cannot be restored, and nothing was changed/,
    });
  }
  await serve(async (server) => assert.deepEqual(await texts(server.as(user.token)), ['backed up']));
});

test('a database from a newer version is refused in plain words', async (t) => {
  const { env, serve, file } = await backedUpSchool(t);
  await onTables("insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')")(env, serve);
  for (const args of [['serve'], ['restore', file]])
    await assert.rejects(cli(args, { ...env, PORT: '0' }), {
      code: 1,
      stderr: /^This database was upgraded by a newer/,
    });
});
