// A job is a row of `ai_results` with `follow_up_since` set. Any process may take one whose lease has run out.
import { randomUUID } from 'node:crypto';

export const LEASE_MS = 15_000;

const rowOf = (db, { user_id: userId, record_id: recordId }) =>
  db.updateTable('ai_results').where('user_id', '=', userId).where('record_id', '=', recordId);

/** The job of a deleted record rests, and goes on if Undo brings the record back. */
const waitingJobs = (db) =>
  db
    .selectFrom('ai_results')
    .innerJoin('records', (join) =>
      join.onRef('records.user_id', '=', 'ai_results.user_id').onRef('records.id', '=', 'ai_results.record_id'),
    )
    .where('follow_up_since', 'is not', null)
    .where('records.deleted', '=', 0);

export const addJob = (trx, { userId, recordId, task, language, time }) =>
  rowOf(trx, { user_id: userId, record_id: recordId })
    .set({ follow_up_task: task, follow_up_language: language, follow_up_since: time, follow_up_lease: 0 })
    .execute();

/** Takes the oldest job that no process is on, among those that have been left alone since `idleSince`. */
export async function takeJob(db, time, idleSince = time) {
  const job = await waitingJobs(db)
    .selectAll('ai_results')
    .where('follow_up_lease', '<=', idleSince)
    .where('follow_up_since', '<=', idleSince)
    .orderBy('follow_up_since')
    .limit(1)
    .executeTakeFirst();
  if (!job) return undefined;
  const taken = await rowOf(db, job)
    .set({ follow_up_owner: randomUUID(), follow_up_lease: time + LEASE_MS })
    .where('follow_up_lease', '=', job.follow_up_lease)
    .where('follow_up_since', 'is not', null)
    .returningAll()
    .executeTakeFirst();
  return taken ?? takeJob(db, time, idleSince);
}

/** Changes a job's row and gives it, unless another process has taken the job over. */
export const changeJob = (db, job, columns) =>
  rowOf(db, job).set(columns).where('follow_up_owner', '=', job.follow_up_owner).returningAll().executeTakeFirst();

export const NO_JOB = { follow_up_since: null, follow_up_outputs: null, follow_up_owner: null };

export async function countJobsAhead(db, job) {
  const { count } = await waitingJobs(db)
    .select((row) => row.fn.countAll().as('count'))
    .where('follow_up_since', '<', job.follow_up_since)
    .executeTakeFirstOrThrow();
  return Number(count);
}
