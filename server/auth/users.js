import { emailKey } from '#domain/accounts.js';
import { toInstant } from '#domain/dates.js';

/** A `users` row as the API and `request.user` show it. */
export const toUser = (row) => ({
  id: row.id,
  email: row.email,
  displayName: row.display_name,
  tier: row.tier,
  timeZone: row.time_zone,
  createdAt: toInstant(row.created_at),
});

export const findUserRow = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', emailKey(email)).executeTakeFirst();

export const getUserRow = (db, id) => db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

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
