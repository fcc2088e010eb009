import { createListeners } from '#domain/listeners.js';
import { useSyncExternalStore } from 'react';
import { newId } from '../../device/newId';
import { openRecordStore } from './store';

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
};

const listeners = createListeners();
let store = CLOSED;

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
   * stored. A form passes the record that it `opened`, so that text which arrived meanwhile is offered back.
   */
  save: (edits) => store.save(edits),
  /** Deletes one id or several, and what was made from them. Resolves to an async `undo()`. */
  remove: (ids) => store.remove(ids),
  /** Takes records that the server wrote. */
  receive: (written) => store.receive(written),
  subscribe: listeners.subscribe,
};

export const useRecords = (type) => useSyncExternalStore(listeners.subscribe, () => store.list(type));
export const useRecord = (id) => useSyncExternalStore(listeners.subscribe, () => store.get(id));

/** Makes `records` read and write this storage. Resolves to its table, which is what sync works on. */
export async function openRecords(storage) {
  await closeRecords();
  store = await openRecordStore({ storage, now: () => Date.now(), newId });
  store.table.subscribe(listeners.tell);
  listeners.tell();
  return store.table;
}

export async function closeRecords() {
  const { table } = store;
  store = CLOSED;
  if (!table) return;
  listeners.tell();
  await table.close();
}
