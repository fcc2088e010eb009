// One job, from its first unfinished step to the rewritten record.
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { withUserLock } from '../../quota/lock.js';
import { amendRecord, readRecord } from '../../sync/index.js';
import { hashOf, readInput } from '../request.js';
import { readSaved } from '../results.js';
import { NO_JOB, changeJob } from './jobs.js';

// A model server that is away is waited for this long. After that its steps count as failed.
const PATIENCE_MS = 60 * 60_000;

/** `{input, result, steps, outputs}` of a job, or undefined when its record is deleted. An output is `{value}` or null. */
export async function readJob(db, job, task) {
  const saved = await readSaved(db, job, task);
  if (!saved) return undefined;
  const input = readInput(task, saved.record.data);
  const steps = task.followUp.steps(input, saved.result);
  const kept = JSON.parse(job.follow_up_outputs);
  // Another version of the server may have cut the work into other steps.
  return { input, result: saved.result, steps, outputs: kept?.stepsHash === hashOf(steps) ? kept.outputs : [] };
}

/** Runs `write(trx)` unless the record has been deleted meanwhile, so that no text of a deleted one is kept. */
const whileLive = (db, job, write) =>
  withUserLock(db, job.user_id, async (trx) => {
    const record = await readRecord(trx, job.user_id, job.record_id);
    return record && !record.deleted ? write(trx) : undefined;
  });

/** Ends a job, and writes to its record the fields that `next` changes. */
function finish(db, job, result, next) {
  const changed = pickBy(next, (value, name) => !isEqual(value, result[name]));
  return whileLive(db, job, async (trx) => {
    const isOurs = await changeJob(trx, job, { ...NO_JOB, result: JSON.stringify(next) });
    if (isOurs) await amendRecord(trx, job.user_id, job.record_id, changed);
  });
}

/** Ends a job with nothing added to its result. */
export async function abandon({ db }, job, task) {
  const saved = await readSaved(db, job, task);
  if (!saved) return;
  const next = { ...saved.result, [task.followUp.field]: 'none' };
  await finish(db, job, saved.result, next);
}

/** `runStep(item, input)` gives a step's value. It rejects with `model_unavailable`, or once `signal` fires, to pause the job. */
export async function workOn(app, job, { task, context, runStep, signal }) {
  const { db, now } = app;
  const read = await readJob(db, job, task);
  if (!read) return;
  const { input, result, steps, outputs } = read;

  while (outputs.length < steps.length) {
    const output = await runStep(steps[outputs.length], input).then(
      (value) => ({ value }),
      (error) => {
        signal.throwIfAborted();
        if (error.code === 'model_unavailable' && now() - job.follow_up_since < PATIENCE_MS) throw error;
        return null;
      },
    );
    outputs.push(output);
    const columns = { follow_up_outputs: JSON.stringify({ stepsHash: hashOf(steps), outputs }) };
    if (!(await whileLive(db, job, (trx) => changeJob(trx, job, columns)))) return;
  }

  if (steps.length > 0 && !outputs.some(Boolean)) return abandon(app, job, task);
  const values = outputs.map((output) => output?.value ?? null);
  const merged = await task.followUp.merge(result, values, input, context);
  await finish(db, job, result, { ...merged, [task.followUp.field]: 'done' });
}

/** The record of a job that has ended. An Undo can bring back a copy from before the end, which is then put right. */
export async function finishedRecord(db, job, task) {
  const field = task?.followUp.field;
  const saved = task && (await readSaved(db, job, task));
  if (saved?.record.data[field] === 'pending') {
    const fields = saved.result[field] === 'pending' ? { [field]: 'none' } : saved.result;
    await whileLive(db, job, (trx) => amendRecord(trx, job.user_id, job.record_id, fields));
  }
  return readRecord(db, job.user_id, job.record_id);
}
