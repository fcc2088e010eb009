import { sql } from 'kysely';

/** The live records that were made, at any remove, from a deleted one, now that `changed` versions are stored. */
export async function findOrphans(trx, userId, changed) {
  const suspects = new Set(changed.map(({ id, deleted, data }) => (deleted ? id : data.sourceId)).filter(Boolean));
  if (!suspects.size) return [];
  // A tombstone has no source_id, so every row that the join finds is live. CROSS JOIN fixes SQLite's join order.
  const { rows } = await sql`
    with recursive doomed (id, type, updated_at, deleted) as (
      select id, type, updated_at, deleted from records
      where user_id = ${userId} and id in (${sql.join([...suspects])}) and deleted = 1
      union
      select made.id, made.type, made.updated_at, made.deleted from doomed cross join records as made
      where made.user_id = ${userId} and made.source_id = doomed.id
    )
    select id, type, updated_at from doomed where deleted = 0 order by id`.execute(trx);
  return rows;
}
