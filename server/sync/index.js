import { toInstant } from '#domain/dates.js';
import { validateRecord } from '#domain/records/validate.js';
import { justAfter } from '#domain/sync/stamps.js';
import { openLedger } from './ledger.js';
import { deleteOrphans } from './orphans.js';
import { readRecord, toVersion } from './rows.js';

export { readRecord };

/**
 * Writes a new record for a user inside the caller's transaction, for their devices to pull. Gives it back as stored:
 * a tombstone when its `data.sourceId` is already deleted. It locks the user's records, so call it before any other
 * write that a push also makes.
 */
export async function writeRecord(trx, userId, { type, id, data }, now) {
  const record = { type, id, updatedAt: toInstant(now), data: JSON.parse(JSON.stringify(data)) };
  validateRecord(record);
  const version = toVersion(record);
  const ledger = await openLedger(trx, userId);
  await ledger.forEach([version], (_version, stored) => {
    if (stored) return;
    const refusal = ledger.refusalOf(version);
    if (refusal) throw refusal;
    ledger.put(version);
  });
  await deleteOrphans(trx, userId, ledger);
  await ledger.commit();
  return readRecord(trx, userId, id);
}

/** Sets some fields of a live record. Its stamp only just passes the last, so that a deletion made offline still wins. */
export async function amendRecord(trx, userId, id, fields) {
  const ledger = await openLedger(trx, userId);
  const { type, updatedAt, data } = await readRecord(trx, userId, id);
  const record = {
    type,
    id,
    updatedAt: justAfter(updatedAt),
    data: JSON.parse(JSON.stringify({ ...data, ...fields })),
  };
  validateRecord(record);
  await ledger.forEach([toVersion(record)], ledger.put);
  await ledger.commit();
}
