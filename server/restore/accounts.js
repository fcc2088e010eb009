import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';

/** Who can sign in, and what they have spent. A restore turns none of this back. */
const ACCOUNT_TABLES = ['tokens', 'recovery_codes', 'passkeys', 'ai_months', 'ad_views'];
/** What students stored, each with a column that orders one user's rows. */
const STORED_TABLES = { sync_heads: 'seq', sync_commits: 'seq', records: 'id', ai_results: 'request_id' };
const ROWS_AT_ONCE = 200;

const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute();

/** A database and its backups share the moment at which its first table was made. */
const originOf = async (db) =>
  (await db.selectFrom('kysely_migration').select('timestamp').orderBy('name').executeTakeFirstOrThrow()).timestamp;

/** The accounts of a database, as `{origin, users, tables}`. */
export async function readAccounts(db) {
  const tables = {};
  for (const table of ACCOUNT_TABLES) tables[table] = await rowsOf(db, table);
  return { origin: await originOf(db), users: await rowsOf(db, 'users'), tables };
}

async function copyStored(from, to, userId) {
  for (const [table, key] of Object.entries(STORED_TABLES)) {
    const all = from.selectFrom(table).selectAll().where('user_id', '=', userId).orderBy(key).limit(ROWS_AT_ONCE);
    for (let rows = await all.execute(); rows.length; rows = await all.where(key, '>', rows.at(-1)[key]).execute())
      await to.insertInto(table).values(rows).execute();
  }
}

async function replaceAccounts(trx, { users, tables }) {
  const backedUp = new Set((await trx.selectFrom('users').select('id').execute()).map(({ id }) => id));
  const present = new Set(users.map(({ id }) => id));
  const gone = [...backedUp].filter((id) => !present.has(id));
  for (const id of gone) await trx.deleteFrom('users').where('id', '=', id).execute();

  // An email may have passed from one account to another since the backup.
  await trx
    .updateTable('users')
    .set({ email: sql`id` })
    .execute();
  for (const user of users) {
    await trx
      .insertInto('users')
      .values(user)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(user))
      .execute();
  }
  for (const [table, rows] of Object.entries(tables)) {
    await trx.deleteFrom(table).execute();
    for (const some of chunk(rows, ROWS_AT_ONCE)) await trx.insertInto(table).values(some).execute();
  }
  return { leftOut: gone.length, newIds: [...present].filter((id) => !backedUp.has(id)) };
}

/**
 * Gives a restored backup the accounts of the present database, which is `{db, accounts}`, or undefined where it cannot
 * be read. Says what it did, for the operator.
 */
export async function carryAccountsOver(restored, present) {
  if (present?.accounts.origin !== (await originOf(restored))) {
    await restored.deleteFrom('tokens').execute();
    const why = present ? 'is not the one that the backup was taken from' : 'is missing or cannot be read';
    return `The present database ${why}, so accounts and passwords are as they were at the backup, and every sign-in has been ended.`;
  }

  const { leftOut, newIds } = await restored.transaction().execute((trx) => replaceAccounts(trx, present.accounts));
  let unread = 0;
  for (const id of newIds) {
    await restored
      .transaction()
      .execute((trx) => copyStored(present.db, trx, id))
      .catch(() => (unread += 1));
  }
  return [
    `Accounts, passwords and sign-ins are as they are now: ${newIds.length} made since the backup kept, ${leftOut} deleted since left out.`,
    ...(unread ? [`The records of ${unread} new accounts could not be read. Their devices will send them again.`] : []),
  ].join('\n');
}
