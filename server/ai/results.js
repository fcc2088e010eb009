import { randomUUID } from 'node:crypto';
import { toInstant } from '#domain/dates.js';
import { readRecord, writeRecord } from '../sync/index.js';
import { recordsOf } from '../sync/rows.js';
import { idReused, sourceDeleted } from './errors.js';

/** What this id, or an equal request, has already been paid for: `{result, record}`. */
export async function findResult(db, userId, { requestId, inputHash, reuseHash }) {
  const by = (column, value) =>
    db.selectFrom('ai_results').selectAll().where('user_id', '=', userId).where(column, '=', value).executeTakeFirst();

  const own = await by('request_id', requestId);
  if (own && inputHash && own.input_hash !== inputHash) throw idReused();
  const row = own ?? (reuseHash && (await by('reuse_hash', reuseHash)));
  return row && { result: JSON.parse(row.result), record: await readRecord(db, userId, row.record_id) };
}

/** Writes the record that a task `made`, for devices to pull, and keeps the result for `findResult`. */
export async function storeResult(trx, userId, { claim, result, made, time }) {
  const data = { ...made.data, createdAt: toInstant(time) };
  const record = await writeRecord(trx, userId, { type: made.type, id: randomUUID(), data }, time);
  if (record.deleted) throw sourceDeleted();
  await trx
    .insertInto('ai_results')
    .values({
      user_id: userId,
      request_id: claim.requestId,
      input_hash: claim.inputHash,
      reuse_hash: claim.reuseHash,
      record_id: record.id,
      result: JSON.stringify(result),
    })
    .execute();
  return record;
}

export const recordsReader = (db, userId) => async (type) => {
  const rows = await recordsOf(db, userId)
    .select(['id', 'data'])
    .where('type', '=', type)
    .where('deleted', '=', 0)
    .execute();
  return rows.map(({ id, data }) => ({ type, id, data: JSON.parse(data) }));
};
