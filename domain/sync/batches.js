import sortBy from 'lodash/sortBy.js';
import takeWhile from 'lodash/takeWhile.js';
import { byteLength, LIMITS } from './limits.js';

// Well under the server's limit, so that a push ends in time on a slow line and passes a proxy's usual 1 MB.
const BATCH_BYTES = LIMITS.pushBytes / 16;

/**
 * Ids in the order to send them: a source before what was made from it. After an undo, the server would otherwise
 * delete the derived record again. Ids are otherwise ascending, so that a batch touches one stretch of the server's index.
 */
export function sendingOrder(ids, recordOf) {
  function depthOf(id) {
    const chain = new Set();
    for (let next = id; next && !chain.has(next); next = recordOf(next)?.data.sourceId) chain.add(next);
    return chain.size;
  }
  return sortBy([...ids].sort(), depthOf);
}

/** The leading changes that fit in one push, by count and by size. */
export function firstBatch(changes) {
  let bytes = 0;
  return takeWhile(changes, (change, index) => {
    bytes += byteLength(JSON.stringify(change)) + 1;
    return index === 0 || (index < LIMITS.pushRecords && bytes <= BATCH_BYTES);
  });
}
