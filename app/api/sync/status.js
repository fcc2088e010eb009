import { createListeners } from '#domain/listeners.js';
import isEqual from 'lodash/isEqual.js';
import { useSyncExternalStore } from 'react';

const CLOSED = { running: false, failure: null, waiting: 0, rejected: 0, hasPulled: false };
const listeners = createListeners();
let status = CLOSED;

export function updateSyncStatus(fields = CLOSED) {
  const next = { ...status, ...fields };
  if (isEqual(next, status)) return;
  status = next;
  listeners.tell();
}

/**
 * `running`; the last run's `failure`, as an error code; how many records are `waiting` or were `rejected`; and
 * `hasPulled`, which is false until this device has heard what the account holds.
 */
export const syncStatus = () => status;

/** Redraws only when what `select` picks has changed. */
export const useSyncStatus = (select = (all) => all) => useSyncExternalStore(listeners.subscribe, () => select(status));
