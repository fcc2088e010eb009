import { createListeners } from '#domain/listeners.js';
import isEqual from 'lodash/isEqual.js';
import { useSyncExternalStore } from 'react';

const CLOSED = {
  running: false,
  failure: null,
  waiting: 0,
  rejected: 0,
  hasPulled: false,
  incomplete: false,
  progress: null,
};
const listeners = createListeners();
let status = CLOSED;

export function updateSyncStatus(fields = CLOSED) {
  const next = { ...status, ...fields };
  if (isEqual(next, status)) return;
  status = next;
  listeners.tell();
}

/**
 * - `running`, and the last run's `failure`, as an error code;
 * - how many records are `waiting` or were `rejected`;
 * - `hasPulled`: this device has heard all that the account holds. It is `incomplete` while it syncs and has not;
 * - `progress`: from 0 to 1 during a pull of many pages, and otherwise null.
 */
export const syncStatus = () => status;

/** Redraws only when what `select` picks has changed. */
export const useSyncStatus = (select = (all) => all) => useSyncExternalStore(listeners.subscribe, () => select(status));
