import { keptTextOf } from '#domain/sync/keptTexts.js';
import { addsTo, mergeVersions } from '#domain/sync/merge.js';
import { compareVersions } from '#domain/sync/stamps.js';
import { inUserTransaction } from '../db/userTransaction.js';
import { readChanges } from './changes.js';
import { locate, toCursor } from './cursor.js';
import { openLedger } from './ledger.js';
import { deleteOrphans } from './orphans.js';
import { toVersion } from './rows.js';
import { bringsText, knowsField, withHistory } from './wholeRecords.js';

/** The `version` to store, the `kept` texts, and whether they are `news` to the sender. */
function combine(change, stored) {
  if (!stored) return { version: change, kept: [] };
  const sent = withHistory(change, stored);
  const { merged, lost } = mergeVersions(sent, stored);
  const kept = [
    [sent, bringsText(change, stored) ? lost[0].filter((field) => knowsField(change, field)) : []],
    [stored, lost[1]],
  ].flatMap(([loser, fields]) => (fields.length ? toVersion(keptTextOf(loser, fields)) : []));

  const version = toVersion(merged);
  // The sender may have passed over the stored version while its own edit was waiting.
  const news = addsTo(version, sent);
  // `device` names who is known to have seen all of the version.
  version.device = news ? (addsTo(version, stored) ? null : stored.device) : change.device;
  return { version, kept, news: news || kept.length > 0 };
}

/** Merges one change. Gives a `reason` to reject it, or `news` when the sender now has something to pull. */
async function merge(ledger, change, stored) {
  if (stored && stored.type !== change.type) return { reason: 'id belongs to a record of another type' };
  if (stored && compareVersions(change, stored) === 0) return {};
  const { version, kept, news } = combine(change, stored);
  const refusal = ledger.refusalOf(version, kept);
  if (refusal) return { reason: refusal.message, refusal };

  // Kept texts go first, so that a device which has the merged version has them too, should the server lose both.
  for (const text of kept) if (!(await ledger.has(text.id))) ledger.put(text);
  ledger.put(version);
  return { news };
}

/** Stores a device's changes in one transaction. `refusal` is the account's limit, if some were refused by it. */
export async function push(db, userId, { changes, cursor, now }) {
  const { versions, rejected, clamped } = readChanges(changes, now);
  return inUserTransaction(db, userId, async (trx) => {
    const ledger = await openLedger(trx, userId);
    const { position, reset } = await locate(trx, userId, cursor, ledger.opened);

    let news = clamped || position < ledger.opened.seq;
    let refusal;
    const written = new Set();
    await ledger.forEach(versions, async (change, stored) => {
      const outcome = await merge(ledger, change, stored);
      if (outcome.reason) rejected.push({ id: change.id, reason: outcome.reason });
      if (bringsText(change, stored)) written.add(change.id);
      news ||= outcome.news;
      refusal ??= outcome.refusal;
    });

    const saysWhatItSaw = versions.some(({ history }) => history);
    const orphans = await deleteOrphans(trx, userId, ledger, {
      keepsTextOf: (id) => saysWhatItSaw || written.has(id),
      dropsKeptTexts:
        versions.every(({ history, device }) => !history && !device) && versions.some(({ deleted }) => deleted),
    });
    const head = await ledger.commit();

    // A device that had everything, and whose changes were stored as sent, need not pull them back.
    const more = Boolean(news || reset || orphans);
    return { rejected, cursor: toCursor(more ? position : head.seq, head), more, reset, refusal };
  });
}
