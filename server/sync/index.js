import { toInstant } from '#domain/dates.js';
import { validateRecord } from '#domain/records/validate.js';
import { openLedger } from './ledger.js';
import { accountFull } from './refusals.js';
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
  await ledger.load([id]);
  if (!ledger.get(id)) {
    if (!ledger.hasRoomFor(version)) throw accountFull();
    ledger.put(version);
    await ledger.commit();
  }
  return readRecord(trx, userId, id);
}
