import noop from 'lodash/noop.js';
import takeWhile from 'lodash/takeWhile.js';
import { FIRST_HEAD, locate, toCursor } from './cursor.js';
import { RECORD_COLUMNS, recordJson, recordsOf } from './rows.js';

const PAGE = { records: 1000, bytes: 2 * 1024 * 1024 };
const HOUR_MS = 3_600_000;

const between = (db, userId, after, upTo) =>
  recordsOf(db, userId).where('seq', '>', after).where('seq', '<=', upTo).orderBy('seq');

/** The last `seq` of the next page. Sizes are read first, so that large records are not loaded only to be left out. */
async function endOfPage(db, userId, position, head) {
  const sizes = await between(db, userId, position, head.seq)
    .select(['seq', 'bytes'])
    .limit(PAGE.records + 1)
    .execute();
  let bytes = 0;
  const page = takeWhile(sizes, (row, index) => index < PAGE.records && (bytes += row.bytes) <= PAGE.bytes);
  return page.length < sizes.length ? page.at(-1).seq : head.seq;
}

/** Keeps `sync_heads.used_at` to within an hour. A database that cannot be written must still answer a pull. */
async function noteUse(db, userId, head, now) {
  if (head.used_at != null && Math.abs(now - head.used_at) < HOUR_MS) return;
  await db
    .insertInto('sync_heads')
    .values({ user_id: userId, ...FIRST_HEAD, used_at: now })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ used_at: now }))
    .execute()
    .catch(noop);
}

/**
 * The next page of changes, each as JSON text, and the share of the account's changes that is then pulled, as
 * `progress`. It reads without a lock: all up to the head is committed, and a record that changes meanwhile moves past
 * the head, where the next pull finds it.
 */
export async function pull(db, userId, { cursor, withHistory, now }) {
  const head =
    (await db
      .selectFrom('sync_heads')
      .select(['seq', 'mark', 'used_at'])
      .where('user_id', '=', userId)
      .executeTakeFirst()) ?? FIRST_HEAD;
  await noteUse(db, userId, head, now);
  const { position, reset } = await locate(db, userId, cursor, head);
  if (position >= head.seq) return { changes: [], cursor: toCursor(position, head), more: false, reset };

  const end = await endOfPage(db, userId, position, head);
  const columns = withHistory ? [...RECORD_COLUMNS, 'history'] : RECORD_COLUMNS;
  const rows = await between(db, userId, position, end).select(columns).execute();
  const more = end < head.seq;
  return {
    changes: rows.map(recordJson),
    cursor: toCursor(end, head),
    more,
    progress: more ? end / head.seq : undefined,
    reset,
  };
}
