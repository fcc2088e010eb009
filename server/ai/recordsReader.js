import chunk from 'lodash/chunk.js';
import takeWhile from 'lodash/takeWhile.js';
import { recordsOf } from '../sync/rows.js';

// An account can hold far more than fits in memory, and every record that is read is parsed on the main thread.
const MOST_RECORDS = 5000;
const MOST_BYTES = 4 * 2 ** 20;

/**
 * `readRecords(type, {mentioning})` gives a user's live records of one type: the most recently changed, up to 5,000 of
 * them and 4 MB. With `mentioning`, a list of record ids, it gives only those whose data holds one of them.
 */
export const recordsReader =
  (db, userId) =>
  async (type, { mentioning } = {}) => {
    const live = recordsOf(db, userId).where('deleted', '=', 0);
    const sizes = await live
      .select(['id', 'bytes'])
      .where('type', '=', type)
      .$if(Boolean(mentioning), (query) =>
        query.where((row) => row.or(mentioning.map((id) => row('data', 'like', `%${id}%`)))),
      )
      .orderBy('updated_at', 'desc')
      .limit(MOST_RECORDS)
      .execute();
    let room = MOST_BYTES;
    const ids = takeWhile(sizes, ({ bytes }) => (room -= bytes) >= 0).map(({ id }) => id);

    const records = [];
    for (const some of chunk(ids, 1000)) {
      const rows = await live.select(['id', 'data']).where('id', 'in', some).execute();
      records.push(...rows.map(({ id, data }) => ({ type, id, data: JSON.parse(data) })));
    }
    return records;
  };
