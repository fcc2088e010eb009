import { setTimeout as sleep } from 'node:timers/promises';
import takeWhile from 'lodash/takeWhile.js';
import { PostgresAdapter, sql } from 'kysely';
import { isMissingParent } from '../db/faults.js';
import { withUserLock } from '../quota/lock.js';

// An account is deleted in two steps. `closeAccount` is the deletion as anyone can see it: one small transaction.
// `removeClosedAccount` then takes its rows away a few at a time, and can be cut off and run again.

const BATCH_ROWS = 1000;
const BATCH_BYTES = 2 * 2 ** 20;
// Only `records` knows the size of its rows.
const USUAL_ROW_BYTES = 8192;

/** Ends every way into the account, and frees its email. */
export const closeAccount = (db, userId, now) =>
  db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ deleted_at: now, email: userId, display_name: '', password_hash: '' })
      .where('id', '=', userId)
      .execute();
    for (const table of ['tokens', 'passkeys', 'recovery_codes'])
      await transaction.deleteFrom(table).where('user_id', '=', userId).execute();
  });

/** `sync_heads` holds the lock that writers take, and goes with the account's own row. */
async function tablesToEmpty(db) {
  const tables = await db.introspection.getTables();
  return tables
    .filter(({ name, columns }) => name !== 'sync_heads' && columns.some((column) => column.name === 'user_id'))
    .map(({ name }) => name);
}

/** Says whether there was anything to remove. */
async function removeBatch(db, table, userId) {
  const place = sql.raw(db.getExecutor().adapter instanceof PostgresAdapter ? 'ctid' : 'rowid');
  const size = table === 'records' ? sql.ref('bytes') : sql.lit(USUAL_ROW_BYTES);
  const rows = await db
    .selectFrom(table)
    .select([place.as('place'), size.as('size')])
    .where('user_id', '=', userId)
    .limit(BATCH_ROWS)
    .execute();
  if (!rows.length) return false;

  let bytes = 0;
  const places = takeWhile(rows, (row) => (bytes += row.size) - row.size < BATCH_BYTES).map((row) => row.place);
  await db.deleteFrom(table).where('user_id', '=', userId).where(place, 'in', places).execute();
  return true;
}

export async function removeClosedAccount(db, userId, { signal } = {}) {
  for (const table of await tablesToEmpty(db)) {
    for (let start = performance.now(); await removeBatch(db, table, userId); start = performance.now()) {
      // SQLite has one writer, on the main thread, so other requests get as long as the batch took.
      await sleep(performance.now() - start, undefined, { signal });
    }
  }
  // What a request that was already under way has written since goes with this row. Writers take the same lock first,
  // or the two could deadlock.
  await withUserLock(db, userId, (transaction) =>
    transaction.deleteFrom('users').where('id', '=', userId).execute(),
  ).catch((error) => {
    // Another process finished first.
    if (!isMissingParent(error)) throw error;
  });
}

/** Finishes the deletions that began before `before`, and that a crash or a fault cut short. */
export async function removeClosedAccounts(db, { before, signal }) {
  const closed = await db.selectFrom('users').select('id').where('deleted_at', '<=', before).execute();
  for (const { id } of closed) await removeClosedAccount(db, id, { signal });
}
