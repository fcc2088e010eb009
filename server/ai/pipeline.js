import { setTimeout as sleep } from 'node:timers/promises';
import noop from 'lodash/noop.js';
import { withUserLock } from '../quota/lock.js';
import { charge, readCredits, termsOf } from '../quota/months.js';
import { isCancelMark, liveReservations, markCancelled, release, reserve } from '../quota/reservations.js';
import { cancelled, idReused, timedOut } from './errors.js';
import { createQueue } from './queue.js';
import { claimOf } from './request.js';
import { findResult, recordsReader, storeResult } from './results.js';
import { untilAborted, withTimeLimit } from './timeLimit.js';

const POLL_MS = 100;

/** Whether the same work is already under way, in this process or another. */
async function hasRunningTwin(db, terms, { requestId, inputHash, reuseHash }) {
  const running = await liveReservations(db, terms);
  const same = running.find((row) => row.request_id === requestId);
  if (same && isCancelMark(same)) throw cancelled();
  if (same && same.input_hash !== inputHash) throw idReused();
  return Boolean(same) || (reuseHash !== null && running.some((row) => row.reuse_hash === reuseHash));
}

/** What every AI call goes through: check, reserve credits, run the engine, then store the result and charge. */
export function createPipeline(app, engine) {
  const { config, db, now } = app;
  const enqueue = createQueue({ concurrency: engine.concurrency, mostWaiting: config.aiMostWaiting });
  const running = new Map();
  const keyOf = (user, requestId) => `${user.id} ${requestId}`;

  /** Gives `{saved}` or `{reservation}`. A duplicate waits until the first has either stored a result or let go. */
  async function takeTurn(user, claim, signal) {
    for (;;) {
      const turn = await withUserLock(db, user.id, async (trx) => {
        const saved = await findResult(trx, user.id, claim);
        if (saved) return { saved };
        const terms = termsOf(app, user);
        return (await hasRunningTwin(trx, terms, claim)) ? null : { reservation: await reserve(trx, terms, claim) };
      });
      if (turn) return turn;
      do {
        await sleep(POLL_MS);
        signal.throwIfAborted();
      } while (await hasRunningTwin(db, termsOf(app, user), claim));
    }
  }

  const storeAndCharge = ({ user, task, input, context }, claim, reservation, result) =>
    withUserLock(db, user.id, async (trx) => {
      const time = now();
      if (!(await release(trx, reservation, time))) throw time < reservation.expiresAt ? cancelled() : timedOut();
      const record = await storeResult(trx, user.id, {
        claim,
        result,
        made: task.record(input, result, context),
        time,
      });
      await charge(trx, reservation.terms, reservation.cost);
      return { result, record };
    });

  async function produce(request, claim, reservation, controller) {
    const { user, task, input, context, requestId } = request;
    // If the database is away, the reservation lapses by itself.
    const letGo = () => release(db, reservation, now()).catch(noop);
    running.set(keyOf(user, requestId), controller);
    try {
      const made = await enqueue(() => engine.run(task, input, context), { ...reservation, signal: context.signal });
      const result = { engine: engine.name, ...made };
      if (!result.crisis) return await storeAndCharge(request, claim, reservation, result);
      await letGo();
      return { result };
    } catch (error) {
      await letGo();
      throw error;
    } finally {
      running.delete(keyOf(user, requestId));
    }
  }

  async function resolve(request, controller) {
    const { user, task, input, context } = request;
    const claim = claimOf(request, engine);
    const earlier = await findResult(db, user.id, claim);
    if (earlier) return earlier;

    const free = await untilAborted(task.precheck?.(input, context), context.signal);
    if (free) return { result: { engine: 'built-in', ...free } };

    const { saved, reservation } = await takeTurn(user, claim, context.signal);
    return saved ?? produce(request, claim, reservation, controller);
  }

  const creditsLeft = (user) => readCredits(db, termsOf(app, user));

  return {
    /** A caller that hangs up does not stop its request: the result is stored, and the same id fetches it. */
    answer: (request) =>
      withTimeLimit(async (controller) => {
        const { user } = request;
        const given = {
          engine: engine.name,
          now: now(),
          signal: controller.signal,
          readRecords: recordsReader(db, user.id),
        };
        const outcome = await resolve({ ...request, context: { ...request.context, ...given } }, controller);
        return { ...outcome, creditsLeft: await creditsLeft(user) };
      }, config.aiTimeLimitMs),

    /** `cancelled` is false when the result had already been stored and paid for. */
    async cancel(user, requestId) {
      const inTime = await withUserLock(db, user.id, async (trx) => {
        if (await findResult(trx, user.id, { requestId })) return false;
        await markCancelled(trx, termsOf(app, user), requestId);
        return true;
      });
      if (inTime) running.get(keyOf(user, requestId))?.abort(cancelled());
      return { result: { cancelled: inTime }, creditsLeft: await creditsLeft(user) };
    },
  };
}
