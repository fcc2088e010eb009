export const CHALLENGE_LIFE_MS = 5 * 60_000;

/** Keeps a challenge where any process can check it. One for adding a passkey names the user who may answer it. */
export async function keepChallenge({ db, now }, challenge, userId = null) {
  await db.deleteFrom('challenges').where('expires_at', '<=', now()).execute();
  await db
    .insertInto('challenges')
    .values({ challenge, user_id: userId, expires_at: now() + CHALLENGE_LIFE_MS })
    .execute();
}

/** Uses a challenge up, so that no answer can be replayed, and says whether it was live. */
export async function spendChallenge({ db, now }, challenge, userId = null) {
  const { numDeletedRows } = await db
    .deleteFrom('challenges')
    .where('challenge', '=', challenge)
    .where('user_id', userId ? '=' : 'is', userId)
    .where('expires_at', '>', now())
    .executeTakeFirst();
  return numDeletedRows > 0;
}
