import pLimit from 'p-limit';
import { forgetSharedFiles } from '../device/files';
import { eraseRecordStorage, openRecordStorage } from '../device/recordStorage';
import { currentAccountKey, GUEST_KEY } from '../stores/account';
import { eraseDeviceValues } from '../stores/deviceValues';
import { closeRecords, openRecords } from '../stores/records';
import { startSync } from './sync';

let open = null;

// Opening and closing take turns, so that a quick change of account cannot leave the wrong one open.
const inTurn = pLimit(1);

async function close() {
  forgetSharedFiles();
  open?.sync?.stop();
  open = null;
  await closeRecords();
}

/** Loads the current account's records and, unless they are a guest's, has them ready to sync. */
export const openWorkspace = () =>
  inTurn(async () => {
    const accountKey = currentAccountKey();
    if (open?.accountKey === accountKey) return;
    await close();
    if (!accountKey) return;
    const table = await openRecords(await openRecordStorage(accountKey));
    open = { accountKey, sync: accountKey === GUEST_KEY ? null : startSync(table, accountKey) };
  });

export const closeWorkspace = () => inTurn(close);

/** Removes an account's records from this device, unsent edits too, and all its values but those named in `keep`. */
export const eraseWorkspace = (accountKey, { keep } = {}) =>
  inTurn(async () => {
    if (open?.accountKey === accountKey) await close();
    await Promise.all([eraseRecordStorage(accountKey), eraseDeviceValues(`${accountKey}/`, keep)]);
  });

/** Resolves once a sync has ended, well or not. It never rejects. */
export const syncNow = async () => open?.sync?.now();
