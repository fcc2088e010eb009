import { isAxiosError } from 'axios';
import { AppState } from 'react-native';
import { onReconnect } from '../../device/network';
import { logError } from '../../stores/errorLog';
import { StorageError } from '../../stores/records/table';
import { errorCode, http } from '../http';
import { createSyncClient } from './client';
import { syncRequests } from './requests';
import { scheduleSync } from './scheduler';
import { updateSyncStatus } from './status';

export { syncStatus, useSyncStatus } from './status';

const failureOf = (error) => (error instanceof StorageError ? 'storage_full' : errorCode(error));

/** Keeps an account's table in sync: at each call of `now`, on each edit, on reconnecting and on return to the app. */
export function startSync(table, accountKey) {
  const cancel = new AbortController();
  const requests = syncRequests(http, { accountKey, signal: cancel.signal });
  const sync = createSyncClient({ table, requests, now: () => Date.now() });

  function counts() {
    const { cursor, progress } = table.state();
    const hasPulled = Boolean(cursor) && progress === undefined;
    return {
      waiting: table.waiting.size,
      rejected: table.rejected.size,
      hasPulled,
      incomplete: !hasPulled,
      progress: progress ?? null,
    };
  }
  function onChange() {
    updateSyncStatus(counts());
    if (table.waiting.size) schedule.soon();
  }

  const schedule = scheduleSync(sync, ({ running, error }) => {
    updateSyncStatus({ ...counts(), running, ...(!running && { failure: error ? failureOf(error) : null }) });
    if (error && !isAxiosError(error)) logError(error, 'sync');
    // An edit can land in the instant between a run's last look at the queue and its end.
    if (!running && !error) onChange();
  });
  const stopOnChange = table.subscribe(onChange);
  const stopOnReconnect = onReconnect(schedule.now);
  const onReturn = AppState.addEventListener('change', (state) => state === 'active' && schedule.now());
  updateSyncStatus({ ...counts(), running: true });
  table.ready().then(() => cancel.signal.aborted || updateSyncStatus(counts()));

  return {
    now: schedule.now,
    stop() {
      schedule.stop();
      cancel.abort();
      stopOnChange();
      stopOnReconnect();
      onReturn?.remove();
      updateSyncStatus();
    },
  };
}
