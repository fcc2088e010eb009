import noop from 'lodash/noop.js';
import { TOKEN_IDLE_DAYS } from '#domain/accounts.js';
import { digest, newToken } from './secrets.js';

const HOUR = 3_600_000;
const IDLE_LIMIT_MS = TOKEN_IDLE_DAYS * 24 * HOUR;
export const MOST_TOKENS = 100;

const tokensOf = (db, userId) =>
  db.selectFrom('tokens').where('user_id', '=', userId).orderBy('used_at', 'desc').orderBy('created_at', 'desc');

const noteUse = (db, userId, now) => db.updateTable('users').set({ used_at: now }).where('id', '=', userId).execute();

/** A new token for a device. Past `MOST_TOKENS`, the account's least recently used one ends. */
export async function issueToken(transaction, { userId, deviceName, now }) {
  const kept = tokensOf(transaction, userId)
    .select('hash')
    .limit(MOST_TOKENS - 1);
  await transaction.deleteFrom('tokens').where('user_id', '=', userId).where('hash', 'not in', kept).execute();

  const token = newToken();
  await transaction
    .insertInto('tokens')
    .values({ hash: digest(token), user_id: userId, device_name: deviceName, created_at: now, used_at: now })
    .execute();
  await noteUse(transaction, userId, now);
  return token;
}

/** The `users` row of a live token. Its use is written down once an hour, so that most reads write nothing. */
export async function findTokenOwner(db, token, now) {
  const hash = digest(token);
  const row = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.user_id')
    .selectAll('users')
    .select('tokens.used_at as token_used_at')
    .where('tokens.hash', '=', hash)
    .where('tokens.used_at', '>', now - IDLE_LIMIT_MS)
    .where('users.deleted_at', 'is', null)
    .executeTakeFirst();

  if (row && (!row.used_at || now - row.token_used_at >= HOUR)) {
    const marking = db.updateTable('tokens').set({ used_at: now }).where('hash', '=', hash).execute();
    // A student can still read when the disk is full.
    await marking.then(() => noteUse(db, row.id, now)).catch(noop);
  }
  return row;
}

/** The rows of an account's live tokens, the last used first. */
export const liveTokens = (db, userId, now) =>
  tokensOf(db, userId)
    .selectAll()
    .where('used_at', '>', now - IDLE_LIMIT_MS)
    .execute();

export const revokeTokenByHash = (db, hash) => db.deleteFrom('tokens').where('hash', '=', hash).execute();

export const revokeTokens = (db, userId, { except = '' } = {}) =>
  db.deleteFrom('tokens').where('user_id', '=', userId).where('hash', '!=', digest(except)).execute();

export const removeExpiredTokens = (db, now) =>
  db
    .deleteFrom('tokens')
    .where('used_at', '<=', now - IDLE_LIMIT_MS)
    .execute();
