import { emailKey } from '#domain/accounts.js';
import { toInstant } from '#domain/dates.js';
import { ApiError, unauthorized } from '../errors.js';

const UNIQUE_VIOLATION = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

/** A `users` row as the API and `request.user` show it. */
export const toUser = (row) => ({
  id: row.id,
  email: row.email,
  displayName: row.display_name,
  tier: row.tier,
  timeZone: row.time_zone,
  createdAt: toInstant(row.created_at),
});

export const emailTaken = () => new ApiError(409, 'email_taken', 'That email already has an account.');

/** A deleted account's row stays for as long as it takes to remove its records. */
const liveUsers = (db) => db.selectFrom('users').selectAll().where('deleted_at', 'is', null);

export const findUserRow = (db, email) => liveUsers(db).where('email', '=', emailKey(email)).executeTakeFirst();

export const getUserRow = (db, id) => liveUsers(db).where('id', '=', id).executeTakeFirst();

export async function updateUser(db, id, columns) {
  const row = await db
    .updateTable('users')
    .set(columns)
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(unauthorized)
    .catch((error) => {
      throw UNIQUE_VIOLATION.includes(error.code) ? emailTaken() : error;
    });
  return toUser(row);
}

/**
 * Sets a password's hash if the stored one is still `row`'s, and says whether it was. It holds the row until the
 * transaction ends, so what was proved with an old password cannot be acted on after that password has changed.
 */
export async function swapPasswordHash(transaction, row, passwordHash) {
  const { numUpdatedRows } = await transaction
    .updateTable('users')
    .set({ password_hash: passwordHash })
    .where('id', '=', row.id)
    .where('password_hash', '=', row.password_hash)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
