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
