// The records that this device keeps for a guest, or for an account that is not signed in.
import { sealPassword } from '#domain/journal/pin.js';
import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import { newId } from '../device/newId';
import { openRecordStorage } from '../device/recordStorage';
import { account, accountValue, currentAccountKey, forgetLocalAccount, GUEST_KEY } from '../stores/account';
import { deviceValuesUnder } from '../stores/deviceValues';
import { records } from '../stores/records';
import { openRecordStore } from '../stores/records/store';
import { eraseWorkspace } from './workspace';

const RECORDS_PER_WRITE = 500;

/** Enough of the password that was last used here to know it again once the server no longer can. */
export const sealedPassword = accountValue('password', null);

export const rememberPassword = (key, password) => sealedPassword.of(key).set(sealPassword(password, newId()));

/**
 * What shows that kept records are the student's own, their PIN aside: the `password`, or `nothing` more. With no
 * password on the device, only the server's `email` can: that of a new account which took the place of theirs.
 */
export function proofFor({ key, email, serverUrl }) {
  if (sealedPassword.of(key).get()) return 'password';
  const current = account.get();
  return key === GUEST_KEY || (current.user?.email === email && current.serverUrl === serverUrl) ? 'nothing' : 'email';
}

async function withStore(key, work) {
  if (key === currentAccountKey()) return work(records);
  const store = await openRecordStore({ storage: await openRecordStorage(key), now: () => Date.now(), newId });
  try {
    return await work(store);
  } finally {
    await store.table.close();
  }
}

export const readKeptRecords = (key) => withStore(key, (store) => store.all());

export const countUnsent = (key) => withStore(key, ({ table }) => table.waiting.size + table.rejected.size);

const hasText = (value) => (typeof value === 'string' ? value.trim() !== '' : Object.values(value ?? {}).some(hasText));

const isUnsavedWork = (name, value) =>
  name === 'timer' ? Boolean(value) && value.status !== 'idle' : name.startsWith('draft/') && hasText(value);

/** Whether an account has a draft or a timed session that is in no record yet. */
export const hasUnsavedWork = (key) => deviceValuesUnder(`${key}/`).some(([name, value]) => isUnsavedWork(name, value));

/** It leaves the list last, so that an erase which is cut short is offered again. `keep` names values that stay. */
export async function removeFromDevice(key, { keep } = {}) {
  await eraseWorkspace(key, { keep });
  await forgetLocalAccount(key);
}

/** Each is saved as by someone who had seen nothing, so where both have one record, neither text is lost. */
async function copyRecords(taken, store) {
  const news = taken.filter(({ id, data }) => !isEqual(store.get(id)?.data, data));
  for (const some of chunk(news, RECORDS_PER_WRITE))
    await store.save(some.map(({ type, id, data }) => ({ type, id, data, opened: { type, id, data: {} } })));
}

/** The account's own values stand. Gives the names of the unsaved work for which it had no place. */
async function copyValues(from, to) {
  const left = [];
  for (const [name, value] of deviceValuesUnder(`${from}/`)) {
    if (name === 'password') continue;
    const own = accountValue(name).of(to);
    const isWork = isUnsavedWork(name, value);
    if (isWork ? !isUnsavedWork(name, own.get()) : own.get() === undefined) await own.set(value);
    else if (isWork && !isEqual(own.get(), value)) left.push(name);
  }
  return left;
}

/**
 * Moves what is kept under one key into another account: records, drafts, the timer, settings and the PIN. Nothing is
 * removed until all is stored, so it can be cut off and run again. A draft for which the account has one of its own
 * stays where it was, to be taken later.
 */
export async function takeKeptRecords(from, to) {
  const taken = await readKeptRecords(from);
  // The PIN goes first, or the journal would be open for a moment.
  const left = await copyValues(from, to);
  await withStore(to, (store) => copyRecords(taken, store));
  if (left.length) await eraseWorkspace(from, { keep: [...left, 'password', 'pin'] });
  else await removeFromDevice(from);
}
