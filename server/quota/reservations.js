import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { ApiError } from '../errors.js';
import { readCredits } from './months.js';

// Whoever writes here holds the user's lock, which is what keeps requests that arrive together from overspending.

/** Just past the time limit: a reservation that is still here by then was left by a crash. */
export const RESERVATION_MS = 27_000;

export const outOfCredits = (creditsLeft, cost) =>
  new ApiError(402, 'quota_exhausted', `This costs ${cost} and ${creditsLeft} credits are left.`, {
    creditsLeft,
    cost,
  });

export const liveReservations = (db, { userId, now }) =>
  db.selectFrom('ai_reservations').selectAll().where('user_id', '=', userId).where('expires_at', '>', now).execute();

const deleteFor = (db, userId) => db.deleteFrom('ai_reservations').where('user_id', '=', userId);

const dropLapsed = (trx, { userId, now }) => deleteFor(trx, userId).where('expires_at', '<=', now).execute();

/** Claims a request's id and holds its credits, or throws a 402. `ahead` counts the user's other running requests. */
export async function reserve(trx, terms, { requestId, inputHash, reuseHash, cost }) {
  await dropLapsed(trx, terms);
  const others = (await liveReservations(trx, terms)).filter((row) => row.period_start === terms.periodStart);
  const available = Math.max(0, (await readCredits(trx, terms)) - sumBy(others, 'cost'));
  if (available < cost) throw outOfCredits(available, cost);

  const attempt = randomUUID();
  const expiresAt = terms.now + RESERVATION_MS;
  await trx
    .insertInto('ai_reservations')
    .values({
      user_id: terms.userId,
      request_id: requestId,
      attempt,
      input_hash: inputHash,
      reuse_hash: reuseHash,
      cost,
      period_start: terms.periodStart,
      expires_at: expiresAt,
    })
    .execute();
  return { terms, attempt, cost, expiresAt, ahead: others.length };
}

/** Ends a reservation, and says whether it was still live: only then may it be charged. */
export async function release(db, { terms, attempt }, now) {
  const row = await deleteFor(db, terms.userId)
    .where('attempt', '=', attempt)
    .returning('expires_at')
    .executeTakeFirst();
  return row?.expires_at > now;
}

/** Frees a request's credits. The mark that it leaves also stops a request that the cancel has overtaken. */
export async function markCancelled(trx, terms, requestId) {
  await dropLapsed(trx, terms);
  await deleteFor(trx, terms.userId).where('request_id', '=', requestId).execute();
  await trx
    .insertInto('ai_reservations')
    .values({ user_id: terms.userId, request_id: requestId, cost: 0, expires_at: terms.now + RESERVATION_MS })
    .execute();
}

export const isCancelMark = (row) => row.attempt === null;
