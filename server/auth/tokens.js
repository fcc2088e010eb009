import { digest, newToken } from './secrets.js';

export async function issueToken(db, userId, now) {
  const token = newToken();
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), user_id: userId, created_at: now })
    .execute();
  return token;
}

export const findTokenOwner = (db, token) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.user_id')
    .selectAll('users')
    .where('tokens.hash', '=', digest(token))
    .executeTakeFirst();

export const revokeToken = (db, token) => db.deleteFrom('tokens').where('hash', '=', digest(token)).execute();

export const revokeTokens = (db, userId, { except = '' } = {}) =>
  db.deleteFrom('tokens').where('user_id', '=', userId).where('hash', '!=', digest(except)).execute();
