import { createListeners } from '#domain/listeners.js';
import { useSyncExternalStore } from 'react';
import { newId } from '../../device/newId';
import { readPreview } from './preview';
import { createRecordStore } from './store';
import { createTable } from './table';

const NONE = Object.freeze([]);
const refuse = () => Promise.reject(new Error('No account is open.'));
const CLOSED = {
  get: () => undefined,
  knows: () => false,
  list: () => NONE,
  all: () => NONE,
  save: refuse,
  remove: refuse,
  receive: refuse,
  isDamaged: () => false,
  dismissDamage: refuse,
  rejected: () => NONE,
  resendRejected: refuse,
};

const listeners = createListeners();
let store = CLOSED;
let bulkSaves = 0;

/** The open account's records: `{type, id, updatedAt, data}`, with `rejected` (why) if the server refused one. */
export const records = {
  /** Undefined if deleted or unknown. */
  get: (id) => store.get(id),
  /** True for a deleted record too. */
  knows: (id) => store.knows(id),
  /** Live records in the type's order. It is the same array until one of them changes, so never change it. */
  list: (type) => store.list(type),
  all: () => store.all(),
  /**
   * Validates and stores `{type, id?, data, opened?}`, or a list of them, in one write. `data` is merged over what is
   * stored. A form passes the record that it `opened`: fields that it left alone are then not written back, and text
   * that arrived meanwhile is kept.
   */
  save: (edits) => store.save(edits),
  /** Runs `work`, which saves many times, and redraws the screens once at its end. */
  async inBulk(work) {
    bulkSaves += 1;
    try {
      return await work();
    } finally {
      bulkSaves -= 1;
      listeners.tell();
    }
  },
  /** Deletes one id or several, and what was made from them. Resolves to an async `undo()`. */
  remove: (ids, { opened } = {}) => store.remove(ids, { opened }),
  /** Takes records that the server wrote. */
  receive: (written) => store.receive(written),
  /** The records and tombstones that the server refused. */
  rejected: () => store.rejected(),
  resendRejected: () => store.resendRejected(),
  dismissDamage: () => store.dismissDamage(),
  subscribe: listeners.subscribe,
};

export const useRecords = (type) => useSyncExternalStore(listeners.subscribe, () => store.list(type));
export const useRecord = (id) => useSyncExternalStore(listeners.subscribe, () => store.get(id));

/** Whether part of the storage could not be read, until `records.dismissDamage`. */
export const useRecordsDamaged = () => useSyncExternalStore(listeners.subscribe, () => store.isDamaged());

/** False while a large store shows only its preview. It throws if the rest could not be read. */
export function useRecordsLoaded() {
  const { isPreview, failure } = useSyncExternalStore(listeners.subscribe, () => store);
  if (failure) throw failure;
  return !isPreview;
}

function notLoaded() {
  throw new Error('The records are still loading.');
}

function show(next) {
  store = next;
  listeners.tell();
}

/**
 * Makes `records` read and write this storage. Resolves to its table, which is what sync works on, as soon as there is
 * something to show: a large store's preview, or else all of it.
 */
export async function openRecords(storage) {
  await closeRecords();
  let preview;
  await storage.transact(async (disk) => {
    preview = await readPreview(disk);
  });
  const table = createTable(storage);
  const whole = createRecordStore(table, { now: () => Date.now(), newId });
  table.subscribe(() => bulkSaves || listeners.tell());

  if (preview) {
    const early = { ...whole, ...preview, all: notLoaded, isPreview: true };
    show(early);
    table.load().then(
      () => store === early && show(whole),
      (failure) => store === early && show({ ...early, failure }),
    );
  } else {
    await table.load();
    show(whole);
    table.refreshPreview();
  }
  return table;
}

export async function closeRecords() {
  const { table } = store;
  store = CLOSED;
  if (!table) return;
  listeners.tell();
  await table.close();
}
