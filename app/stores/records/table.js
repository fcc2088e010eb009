import { createListeners } from '#domain/listeners.js';
import { isWaiting } from '#domain/sync/rows.js';
import pLimit from 'p-limit';
import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import { createBuckets } from './buckets.js';
import { createSortedLists } from './sortedLists.js';

/** One account's rows, held in memory and kept in `storage`, which other tabs may be writing too. */
export async function openTable(storage) {
  const buckets = createBuckets();
  const lists = createSortedLists();
  const rows = new Map();
  const waiting = new Set();
  const rejected = new Set();
  const listeners = createListeners();
  const inTurn = pLimit(1);
  let closed = false;

  function remember(changed) {
    for (const row of changed) {
      const { id } = row.record;
      const before = rows.get(id)?.record;
      // Screens redraw when a record's identity changes, so an equal record keeps the one that they have.
      if (before && isEqual(before, row.record)) row.record = before;
      else lists.replace(before, row.record);
      rows.set(id, row);
      if (isWaiting(row)) waiting.add(id);
      else if (before) waiting.delete(id);
      if (row.record.rejected) rejected.add(id);
      else if (before) rejected.delete(id);
    }
    if (changed.length) listeners.tell();
  }

  /**
   * Runs `decide` on rows that no other tab can change meanwhile, and stores the `{rows, state}` that it returns, if
   * any. Memory changes only once the storage has.
   */
  const commit = (decide) =>
    inTurn(async () => {
      // A reply that comes late must not write into the storage of an account that has been erased.
      if (closed) throw new Error('These records are closed.');
      let change, settle;
      await storage.transact(async (disk) => {
        remember(await buckets.readNew(disk));
        change = decide();
        if (change) settle = await buckets.write(disk, change.rows ?? [], change.state ?? buckets.state());
      });
      if (!change) return undefined;
      settle();
      remember(change.rows ?? []);
      storage.announce();
      return change;
    });

  await storage.transact(async (disk) => {
    remember(await buckets.readNew(disk));
    await buckets.sweep(disk);
  });
  // If this read fails, the next commit catches up instead.
  storage.onAnnounce(() => commit(noop).catch(noop));

  return {
    /** Read only: row by id, and the ids of rows that wait to be sent or were refused. */
    rows,
    waiting,
    rejected,
    list: lists.of,
    state: buckets.state,
    commit,
    subscribe: listeners.subscribe,
    close: () =>
      inTurn(() => {
        closed = true;
        storage.close();
      }),
  };
}
