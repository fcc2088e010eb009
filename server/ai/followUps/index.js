// Free work that follows a stored result, such as an essay's close reading. It is done a step at a time while no call
// is waiting, and each step is saved, so that a restart or another process goes on from there.
import { setTimeout as sleep } from 'node:timers/promises';
import noop from 'lodash/noop.js';
import { isDatabaseAway } from '../../db/faults.js';
import { resultOfRecord } from '../results.js';
import { untilAborted } from '../timeLimit.js';
import { LEASE_MS, addJob, changeJob, countJobsAhead, takeJob } from './jobs.js';
import { abandon, finishedRecord, readJob, workOn } from './work.js';

const POLL_MS = 5000;
const IDLE_POLL_MS = 100;
const STEP_LIMIT_MS = 120_000;
// A process with no model to read with leaves a job this long for one that has, and then ends it.
const UNCLAIMED_MS = 10 * 60_000;

export function createFollowUps(app, { engine, tasks, isIdle }) {
  const { db, models, now } = app;
  const taskOf = (job) => tasks.find(({ name }) => name === job.follow_up_task);
  const closing = new AbortController();
  const { signal } = closing;
  let working;
  let timer;

  const hasReader = ({ skill, language }) =>
    Boolean(engine.asking) || Boolean(models.ready.large?.passed(skill, language));
  const expectsReader = () => models.states.large?.state === 'loading';

  async function untilIdle() {
    while (!isIdle()) await sleep(IDLE_POLL_MS, undefined, { signal });
    signal.throwIfAborted();
  }

  async function attempt(job, task) {
    const context = { language: job.follow_up_language, engine: engine.name, now: now(), models: { ...models.ready } };
    async function runStep(item, input) {
      await untilIdle();
      const limit = new AbortController();
      const stop = () => limit.abort();
      const limitTimer = setTimeout(stop, STEP_LIMIT_MS);
      signal.addEventListener('abort', stop);
      try {
        const step = async (given) => task.followUp.step(item, input, given);
        const given = { ...context, signal: limit.signal };
        return await untilAborted(engine.asking ? engine.asking(step, given) : step(given), limit.signal);
      } finally {
        clearTimeout(limitTimer);
        signal.removeEventListener('abort', stop);
      }
    }
    return hasReader(task.followUp) ? workOn(app, job, { task, context, runStep, signal }) : abandon(app, job, task);
  }

  async function runJob(job) {
    const renew = () => changeJob(db, job, { follow_up_lease: now() + LEASE_MS }).catch(noop);
    const renewal = setInterval(renew, LEASE_MS / 3);
    try {
      await attempt(job, taskOf(job));
    } catch (error) {
      // Unless this process is closing, the lease is left to run out, which spaces the next try.
      if (signal.aborted) await changeJob(db, job, { follow_up_lease: now() });
      else if (error.code !== 'model_unavailable' && !isDatabaseAway(error)) {
        app.log.error({ task: job.follow_up_task, fault: error.name }, 'follow_up_failed');
        await abandon(app, job, taskOf(job));
      }
    } finally {
      clearInterval(renewal);
    }
  }

  async function runJobs() {
    while (!signal.aborted && !expectsReader()) {
      const canRead = tasks.some(({ followUp }) => followUp && hasReader(followUp));
      const job = await takeJob(db, now(), now() - (canRead ? 0 : UNCLAIMED_MS));
      if (!job) return;
      await runJob(job);
    }
  }

  /** Looks for jobs, unless it is at work already. If the database is away, the next poll tries again. */
  function wake() {
    if (!timer) return;
    working ??= runJobs()
      .catch(noop)
      .finally(() => (working = undefined));
  }

  return {
    wake,

    start() {
      timer = setInterval(wake, POLL_MS).unref();
      wake();
    },

    async stop() {
      clearInterval(timer);
      closing.abort();
      await working;
    },

    /** A new result, with its follow-up's field set to "pending" or "none". */
    mark({ followUp }, input, result, context) {
      if (!followUp) return result;
      const isPending = (hasReader(followUp) || expectsReader()) && followUp.wanted(input, result, context);
      return { ...result, [followUp.field]: isPending ? 'pending' : 'none' };
    },

    async add(trx, { user, task, record, result, language }) {
      if (!task.followUp || result[task.followUp.field] !== 'pending') return;
      await addJob(trx, { userId: user.id, recordId: record.id, task: task.name, language, time: now() });
    },

    /** `{result: {pending, done, total, ahead}}` while there is a job, and then `{result: {pending: false}, record}`. */
    async progress(user, recordId) {
      const job = await resultOfRecord(db, user.id, recordId);
      const read = job?.follow_up_since && (await readJob(db, job, taskOf(job)));
      if (!read) return { result: { pending: false }, record: job && (await finishedRecord(db, job, taskOf(job))) };
      const counts = { done: read.outputs.length, total: read.steps.length, ahead: await countJobsAhead(db, job) };
      return { result: { pending: true, ...counts } };
    },
  };
}
