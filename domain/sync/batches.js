import groupBy from 'lodash/groupBy.js';
import takeWhile from 'lodash/takeWhile.js';
import { RECORD_TYPES } from '../records/index.js';
import { byteLength, LIMITS } from './limits.js';

// Well under the server's limit, so that a push ends in time on a slow line and passes a proxy's usual 1 MB.
const BATCH_BYTES = LIMITS.pushBytes / 16;

/** Whether a type holds typed text and can be deleted with a source. */
const isTypedUnderSource = (type) =>
  Boolean(RECORD_TYPES[type]?.keptFields && RECORD_TYPES[type].schema.fields.sourceId);

/**
 * Ids in the order to send them. A card's tombstone goes before its deck's, or the server would keep the card's text
 * as unseen. Among live records a source goes first, or after an undo the server would delete the derived one again.
 * Ids are otherwise ascending, so that a batch touches one stretch of the server's index.
 */
export function sendingOrder(ids, recordOf) {
  function rankOf(id) {
    const { type, deleted, data } = recordOf(id);
    if (deleted && isTypedUnderSource(type)) return 0;
    if (!data.sourceId) return 1;
    const chain = new Set();
    for (let next = id; next && !chain.has(next); next = recordOf(next)?.data.sourceId) chain.add(next);
    return chain.size;
  }
  // Ranks are small whole numbers, which an object lists in ascending order.
  return [].concat(...Object.values(groupBy([...ids].sort(), rankOf)));
}

/** The leading changes that fit in one push, by count and by size. */
export function firstBatch(changes) {
  let bytes = 0;
  return takeWhile(changes, (change, index) => {
    bytes += byteLength(JSON.stringify(change)) + 1;
    return index === 0 || (index < LIMITS.pushRecords && bytes <= BATCH_BYTES);
  });
}
