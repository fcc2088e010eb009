import { randomUUID } from 'node:crypto';
import omit from 'lodash/omit.js';
import { toInstant } from '#domain/dates.js';
import { readRecord, writeRecord } from '../sync/index.js';
import { idReused, sourceDeleted } from './errors.js';
import { FORGOTTEN } from './forget.js';

const resultsOf = (db, userId) => db.selectFrom('ai_results').selectAll().where('user_id', '=', userId);

export const resultOfRecord = (db, userId, recordId) =>
  resultsOf(db, userId).where('record_id', '=', recordId).executeTakeFirst();

/** `{result, record}` of a row, or undefined while its record is deleted. */
export async function readSaved(db, row, task) {
  const record = await readRecord(db, row.user_id, row.record_id);
  if (!record || record.deleted) return undefined;
  if (row.result !== FORGOTTEN) return { result: JSON.parse(row.result), record };
  return { result: omit(record.data, [...Object.keys(task.input.fields), 'createdAt']), record };
}

export const resultOfRequest = (db, userId, requestId) =>
  resultsOf(db, userId).where('request_id', '=', requestId).executeTakeFirst();

/** What this id has already been paid for. */
export async function findOwn(db, userId, { task, requestId, inputHash }) {
  const row = await resultOfRequest(db, userId, requestId);
  if (row && row.input_hash !== inputHash) throw idReused();
  return row && readSaved(db, row, task);
}

/** What an equal request has already been paid for: a whole result if there is one, or else a partial one. */
export async function findEqual(db, userId, { task, reuseHash }) {
  if (!reuseHash) return undefined;
  const rows = await resultsOf(db, userId).where('reuse_hash', '=', reuseHash).execute();
  const saved = (await Promise.all(rows.map((row) => readSaved(db, row, task)))).filter(Boolean);
  return saved.find(({ result }) => !task.isPartial?.(result)) ?? saved[0];
}

/** Writes the record that a task `made`, for devices to pull, and keeps the result for a repeat of its request. */
export async function storeResult(trx, userId, { claim, result, made, charged, time }) {
  const data = { ...made.data, createdAt: toInstant(time) };
  const record = await writeRecord(trx, userId, { type: made.type, id: randomUUID(), data }, time);
  if (record.deleted) throw sourceDeleted();
  const key = { user_id: userId, request_id: claim.requestId };
  const row = {
    input_hash: claim.inputHash,
    reuse_hash: claim.reuseHash,
    record_id: record.id,
    result: JSON.stringify(result),
    charged,
    follow_up_since: null,
  };
  await trx
    .insertInto('ai_results')
    .values({ ...key, ...row })
    .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet(row))
    .execute();
  return record;
}
