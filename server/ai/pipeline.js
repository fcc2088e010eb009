import noop from 'lodash/noop.js';
import { afterSayingOk } from '#domain/journal/concern.js';
import { withUserLock } from '../quota/lock.js';
import { charge, readCredits, termsOf } from '../quota/months.js';
import { markCancelled, release } from '../quota/reservations.js';
import { priceOf, reserveOrFind } from './claim.js';
import { secondOpinion } from './crisis/index.js';
import { cancelled, timedOut } from './errors.js';
import { createFollowUps } from './followUps/index.js';
import { untilWarm } from './models/status.js';
import { createQueue } from './queue.js';
import { recordsReader } from './recordsReader.js';
import { claimOf } from './request.js';
import { resultOfRequest, storeResult } from './results.js';
import { untilAborted, withTimeLimit } from './timeLimit.js';

// About half of the time limit, so that the other half is left for the work.
const LONGEST_WAIT_MS = 12_000;

/** What every AI call goes through: check, reserve credits, run the engine, then store the result and charge. */
export function createPipeline(app, engine, tasks = []) {
  const { config, db, models, now } = app;
  const queue = createQueue({ ...engine, mostWaiting: config.aiMostWaiting });
  const followUps = createFollowUps(app, { engine, tasks, isIdle: queue.isIdle });
  const running = new Map();
  const keyOf = (user, requestId) => `${user.id} ${requestId}`;

  const storeAndCharge = ({ user, task, input, context }, claim, reservation, result) =>
    withUserLock(db, user.id, async (trx) => {
      const time = now();
      if (!(await release(trx, reservation, time))) throw time < reservation.expiresAt ? cancelled() : timedOut();
      const made = task.record(input, result, context);
      const charged = task.isFree?.(result) ? 0 : reservation.cost;
      const record = await storeResult(trx, user.id, { claim, result, made, charged, time });
      await followUps.add(trx, { user, task, record, result, language: context.language });
      await charge(trx, reservation.terms, charged);
      return { result, record };
    });

  async function runInTurn({ user, task, input, context, requestId, waitEnds }, { inputHash }, { ahead }) {
    const { signal } = context;
    await untilWarm(models, signal);
    const work = async () => engine.run(task, input, Object.assign(context, { models: { ...models.ready } }));
    const call = { key: keyOf(user, requestId), task: task.name, inputHash, ahead, signal };
    const made = await queue.run(work, { ...call, waitMs: Math.max(0, waitEnds - Date.now()) });
    return followUps.mark(task, input, { engine: engine.name, ...made }, context);
  }

  async function produce(request, claim, reservation, controller) {
    const key = keyOf(request.user, request.requestId);
    // If the database is away, the reservation lapses by itself.
    const freeCredits = () => release(db, reservation, now()).catch(noop);
    running.set(key, controller);
    try {
      const result = await runInTurn(request, claim, reservation);
      if (!result.crisis) return await storeAndCharge(request, claim, reservation, result);
      await freeCredits();
      return { result };
    } catch (error) {
      await freeCredits();
      throw error;
    } finally {
      running.delete(key);
      followUps.wake();
    }
  }

  async function concernIn({ task, input, saidOk }, signal) {
    if (!task.studentWords) return 'none';
    await untilWarm(models, signal);
    const level = await secondOpinion(task.studentWords(input), { ...models.ready, signal });
    return saidOk ? afterSayingOk(level) : level;
  }

  async function resolve(request, controller) {
    const { user, task, input, context } = request;
    const claim = claimOf(request, engine);
    const { saved: earlier } = await priceOf(app, db, user.id, claim);
    if (earlier) return earlier;

    // One that is back for its place has been checked, and must not miss its turn in a check that waits for the engine.
    const isChecked = context.concern === 'none' && queue.hasPlace(keyOf(user, request.requestId), claim.inputHash);
    const free = !isChecked && (await untilAborted(task.precheck?.(input, context), context.signal));
    if (free) return { result: { engine: 'built-in', ...free } };

    const { saved, reservation } = await reserveOrFind(app, user, claim, context.signal);
    return saved ?? produce(request, claim, reservation, controller);
  }

  const creditsLeft = (user) => readCredits(db, termsOf(app, user));

  return {
    followUps,

    /** A caller that hangs up does not stop its request: the result is stored, and the same id fetches it. */
    answer: (request) =>
      withTimeLimit(async (controller) => {
        const { user, task, input, waitMs = Infinity } = request;
        const waitEnds = Date.now() + Math.min(waitMs, LONGEST_WAIT_MS);
        const context = {
          ...request.context,
          engine: engine.name,
          now: now(),
          signal: controller.signal,
          saidOk: request.saidOk,
          concern: await concernIn(request, controller.signal),
          models: { ...models.ready },
          readRecords: recordsReader(db, user.id),
        };
        const outcome = await resolve({ ...request, context, waitEnds }, controller);
        const presented = task.present ? await task.present(outcome.result, input, context) : outcome.result;
        // Added last, so that it is never stored.
        const result = context.concern === 'unclear' ? { ...presented, concern: true } : presented;
        return { ...outcome, result, creditsLeft: await creditsLeft(user) };
      }, config.aiTimeLimitMs),

    async price(request) {
      const { cost } = await priceOf(app, db, request.user.id, claimOf(request, engine));
      return { result: { cost }, creditsLeft: await creditsLeft(request.user) };
    },

    /** `cancelled` is false when the result had already been stored, and `charged` is then what it cost. */
    async cancel(user, requestId) {
      const result = await withUserLock(db, user.id, async (trx) => {
        const stored = await resultOfRequest(trx, user.id, requestId);
        if (stored) return { cancelled: false, charged: stored.charged };
        await markCancelled(trx, termsOf(app, user), requestId);
        return { cancelled: true };
      });
      if (result.cancelled) running.get(keyOf(user, requestId))?.abort(cancelled());
      queue.giveUpPlace(keyOf(user, requestId));
      return { result, creditsLeft: await creditsLeft(user) };
    },
  };
}
