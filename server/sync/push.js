import { keptTextOf, mayCollide } from '#domain/sync/keptTexts.js';
import { compareVersions } from '#domain/sync/stamps.js';
import { readChanges } from './changes.js';
import { locate, toCursor } from './cursor.js';
import { openLedger } from './ledger.js';
import { accountFull } from './refusals.js';
import { toVersion } from './rows.js';

async function keepLosingText(ledger, change, stored, changeWins) {
  const kept = mayCollide(change, stored) && keptTextOf(change, await ledger.withData(stored), changeWins);
  if (!kept) return false;
  await ledger.load([kept.id]);
  if (!ledger.get(kept.id)) ledger.put(toVersion(kept));
  return true;
}

/** Merges one change. Gives a `reason` to reject it, or `news` when the sender now has something to pull. */
async function merge(ledger, change) {
  const stored = ledger.get(change.id);
  if (stored && stored.type !== change.type) return { reason: 'id belongs to a record of another type' };
  const order = stored ? compareVersions(change, stored) : 1;
  if (order === 0) return {};
  if (order > 0 && !ledger.hasRoomFor(change)) return { reason: accountFull().message, full: true };

  const kept = stored && (await keepLosingText(ledger, change, stored, order > 0));
  if (order > 0) ledger.put(change);
  // The sender may have passed over the winner while its own edit was waiting.
  else await ledger.repeat(change.id);
  return { news: kept || order < 0 };
}

/** Stores a device's changes in one transaction. `full` says that some were new records past the account's limit. */
export async function push(db, userId, { changes, cursor, now }) {
  const { versions, rejected, clamped } = readChanges(changes, now);
  return db.transaction().execute(async (trx) => {
    const ledger = await openLedger(trx, userId);
    const { position, reset } = await locate(trx, userId, cursor, ledger.opened);
    await ledger.load(versions.map(({ id }) => id));

    let news = clamped || position < ledger.opened.seq;
    let full = false;
    for (const version of versions) {
      const outcome = await merge(ledger, version);
      if (outcome.reason) rejected.push({ id: version.id, reason: outcome.reason });
      news ||= outcome.news;
      full ||= outcome.full;
    }
    const { head, orphanIds } = await ledger.commit();

    // A device that had everything, and whose changes were stored as sent, need not pull them back.
    const more = Boolean(news || reset || orphanIds.length);
    return { rejected, cursor: toCursor(more ? position : head.seq, head), more, reset, full };
  });
}
