import { sql } from 'kysely';
import { hasSeen, marksOf, textFieldsOf, withSeen } from '#domain/sync/history.js';
import { keptTextOf } from '#domain/sync/keptTexts.js';
import { tombstoneOf } from '#domain/sync/rows.js';
import { justAfter } from '#domain/sync/stamps.js';
import { toVersion } from './rows.js';

/** The live records that were made, at any remove, from those of `ids` that are deleted. */
async function findOrphans(trx, userId, ids) {
  if (!ids.length) return [];
  // A tombstone has no source_id, so every row that the join finds is live. CROSS JOIN fixes SQLite's join order.
  const { rows } = await sql`
    with recursive doomed (id, type, deleted) as (
      select id, type, deleted from records
      where user_id = ${userId} and id in (${sql.join(ids)}) and deleted = 1
      union
      select made.id, made.type, made.deleted from doomed cross join records as made
      where made.user_id = ${userId} and made.source_id = doomed.id
    )
    select id, type from doomed where deleted = 0 order by id`.execute(trx);
  return rows;
}

/**
 * Deletes what was made from a deleted record, and gives how many. A device deletes those that it has itself, kept
 * texts too, so the deleter had not seen what is found here. Its text is kept where `keepsTextOf(id)`, and kept texts
 * stay unless `dropsKeptTexts`.
 */
export async function deleteOrphans(trx, userId, ledger, { keepsTextOf = () => false, dropsKeptTexts = false } = {}) {
  const found = await findOrphans(trx, userId, [...ledger.touchedSources]);
  const orphans = found.filter(({ type }) => dropsKeptTexts || type !== 'keptText');
  await ledger.forEach(orphans, async ({ id }, orphan) => {
    const unseen = keepsTextOf(id) ? textFieldsOf(orphan).filter((field) => !hasSeen(orphan, orphan, field)) : [];
    const kept = unseen.length ? toVersion(keptTextOf(orphan, unseen)) : undefined;
    if (kept && !(await ledger.has(kept.id))) ledger.put(kept);
    // Just late enough to beat the version that it replaces, so that the device's undo beats it in turn.
    const tombstone = tombstoneOf(orphan, justAfter(orphan.updatedAt));
    ledger.put(toVersion({ ...tombstone, history: withSeen({ seen: orphan.history?.seen }, marksOf(orphan)) }));
  });
  return orphans.length;
}
