import takeWhile from 'lodash/takeWhile.js';
import { FIRST_HEAD, locate, toCursor } from './cursor.js';
import { RECORD_COLUMNS, recordJson, recordsOf } from './rows.js';

const PAGE = { records: 1000, bytes: 2 * 1024 * 1024 };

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

/**
 * The next page of changes, each as JSON text, and the share of the account's changes that is then pulled, as
 * `progress`. It takes no lock: all up to the head is committed, and a record that changes meanwhile moves past
 * the head, where the next pull finds it.
 */
export async function pull(db, userId, { cursor, withHistory }) {
  const head =
    (await db.selectFrom('sync_heads').select(['seq', 'mark']).where('user_id', '=', userId).executeTakeFirst()) ??
    FIRST_HEAD;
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
