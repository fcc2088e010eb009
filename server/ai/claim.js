// Decides, before any work, whether a request has been answered already, is under way elsewhere, or must be paid for.
import { setTimeout as sleep } from 'node:timers/promises';
import { withUserLock } from '../quota/lock.js';
import { termsOf } from '../quota/months.js';
import { isCancelMark, liveReservations, reserve } from '../quota/reservations.js';
import { cancelled, idReused, notFree } from './errors.js';
import { areSmallReady } from './models/status.js';
import { findEqual, findOwn } from './results.js';

const POLL_MS = 100;

/**
 * `{saved, cost}`: the result that answers this claim, or else what a new one costs. A result that was made without the
 * models is made again for nothing once they are there.
 */
export async function priceOf({ models }, db, userId, claim) {
  const own = claim.requestId && (await findOwn(db, userId, claim));
  if (own) return { saved: own, cost: 0 };
  const equal = await findEqual(db, userId, claim);
  if (!equal) return { cost: claim.cost };
  const isOutdated = claim.task.isPartial?.(equal.result) && areSmallReady(models);
  return { saved: isOutdated ? undefined : equal, cost: 0 };
}

/** Whether the same work is already under way, in this process or another. */
async function hasRunningTwin(db, terms, { requestId, inputHash, reuseHash }) {
  const running = await liveReservations(db, terms);
  const same = running.find((row) => row.request_id === requestId);
  if (same && isCancelMark(same)) throw cancelled();
  if (same && same.input_hash !== inputHash) throw idReused();
  return Boolean(same) || (reuseHash !== null && running.some((row) => row.reuse_hash === reuseHash));
}

/** Gives `{saved}` or `{reservation}`. A duplicate waits until the first has either stored a result or given up. */
export async function reserveOrFind(app, user, claim, signal) {
  for (;;) {
    const turn = await withUserLock(app.db, user.id, async (trx) => {
      const { saved, cost } = await priceOf(app, trx, user.id, claim);
      if (saved) return { saved };
      const terms = termsOf(app, user);
      if (await hasRunningTwin(trx, terms, claim)) return null;
      if (cost > 0 && claim.onlyIfFree) throw notFree(cost);
      return { reservation: await reserve(trx, terms, { ...claim, cost }) };
    });
    if (turn) return turn;
    do {
      await sleep(POLL_MS);
      signal.throwIfAborted();
    } while (await hasRunningTwin(app.db, termsOf(app, user), claim));
  }
}
