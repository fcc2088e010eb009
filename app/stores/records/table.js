import { createListeners } from '#domain/listeners.js';
import { isWaiting } from '#domain/sync/rows.js';
import debounce from 'lodash/debounce.js';
import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import pLimit from 'p-limit';
import { createBuckets } from './buckets.js';
import { removePreview, wantsPreview, writePreview } from './preview.js';
import { createSortedLists } from './sortedLists.js';

// As many as a slow phone reads between two frames or so.
const BUCKETS_AT_A_TIME = 4;
const PREVIEW_AFTER_MS = 500;

/** The storage refused a write, nearly always because it is full. */
export class StorageError extends Error {}

/** One account's rows, held in memory and kept in `storage`, which other tabs may be writing too. Call `load` first. */
export function createTable(storage) {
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
  }

  async function catchUp(disk) {
    const written = await buckets.readNew(disk);
    remember(written);
    if (written.length) listeners.tell();
  }

  function refreshPreview() {
    const write = async (disk) => {
      await catchUp(disk);
      await writePreview(disk, buckets.head(), lists.of);
    };
    // Without a preview the next start is only slower.
    return inTurn(() => !closed && wantsPreview(buckets.head()) && storage.transact(write)).catch(noop);
  }
  const refreshPreviewSoon = debounce(refreshPreview, PREVIEW_AFTER_MS);

  /** Reads and sorts a few buckets at a time, so that the screen is never held up for long. */
  async function readAll() {
    do {
      await storage.transact(async (disk) => {
        remember(await buckets.readNew(disk, BUCKETS_AT_A_TIME));
        if (buckets.isAllRead()) await buckets.sweep(disk);
      });
      lists.sortAll();
    } while (!buckets.isAllRead());
    // If this read fails, the next commit catches up instead.
    storage.onAnnounce(() => commit(noop).catch(noop));
  }

  /**
   * Runs `decide` on rows that no other tab can change meanwhile, and stores the `{rows, state}` that it returns, if
   * any. Memory changes only once the storage has, unless the change is `worthHolding` in memory alone.
   */
  const commit = (decide) =>
    inTurn(async () => {
      // A reply that comes late must not write into the storage of an account that has been erased.
      if (closed) throw new Error('These records are closed.');
      let change, adoptWritten;
      try {
        await storage.transact(async (disk) => {
          await catchUp(disk);
          change = decide();
          if (change?.rows?.length) await removePreview(disk);
          if (change) adoptWritten = await buckets.write(disk, change.rows ?? [], change.state ?? buckets.state());
        });
      } catch (error) {
        if (change?.worthHolding) remember(change.rows);
        throw change ? new StorageError(error?.message, { cause: error }) : error;
      }
      if (!change) return undefined;
      adoptWritten();
      remember(change.rows ?? []);
      listeners.tell();
      storage.announce();
      if (change.rows?.length && wantsPreview(buckets.head())) refreshPreviewSoon();
      return change;
    });

  return {
    /** Read only: row by id, and the ids of rows that wait to be sent or were refused. */
    rows,
    waiting,
    rejected,
    list: lists.of,
    state: buckets.state,
    /** A commit that is asked for meanwhile waits for it. */
    load: () => inTurn(readAll),
    /** Resolves once all is loaded, and all that was asked for so far is written. */
    ready: () => inTurn(noop),
    commit,
    refreshPreview,
    subscribe: listeners.subscribe,
    close() {
      refreshPreviewSoon.cancel();
      return inTurn(() => {
        closed = true;
        storage.close();
      });
    },
  };
}
