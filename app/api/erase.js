import noop from 'lodash/noop.js';
import { defaultServerUrl } from '../device/server';
import { readToken } from '../device/token';
import { account, currentAccountKey, findLocalAccount, localAccounts } from '../stores/account';
import { http } from './http';
import { removeFromDevice } from './keptRecords';
import { endSession, rememberUser } from './session';

const LONGEST_DELETION_MS = 120_000;

const markDeleting = (key, deletingSince) =>
  localAccounts.set(localAccounts.get().map((each) => (each.key === key ? { ...each, deletingSince } : each)));

async function wipe(key) {
  if ([key, null].includes(currentAccountKey())) await endSession({ deleted: true });
  await removeFromDevice(key);
}

/** Whether one of the device's accounts is no longer on its server. Rejects when the server cannot say. */
export async function isGone({ userId, serverUrl }) {
  const options = { baseURL: serverUrl ?? defaultServerUrl, token: null };
  const { exists } = (await http.post('/auth/exists', { id: userId }, options)).data;
  if (typeof exists !== 'boolean') throw new Error('The answer did not come from the server.');
  return !exists;
}

/** Finds out what became of a deletion that got no reply, and resolves to whether it happened. */
async function checkDeletion(local) {
  const happened = await isGone(local);
  // While its token works, the request may still be on its way.
  const isOver = !readToken(local.key) || Date.now() - local.deletingSince > LONGEST_DELETION_MS;
  if (happened) await wipe(local.key);
  else if (isOver) await markDeleting(local.key, undefined);
  return happened;
}

export async function checkDeletions() {
  for (const each of localAccounts.get()) if (each.deletingSince) await checkDeletion(each).catch(noop);
}

export async function deleteAccount(proof) {
  const key = await rememberUser(account.get().user).catch(currentAccountKey);
  const earlier = findLocalAccount(key).deletingSince;
  // A full disk must not keep anyone from deleting; the mark still holds in memory.
  await markDeleting(key, Date.now()).catch(noop);
  try {
    await http.delete('/account', { data: proof, timeout: LONGEST_DELETION_MS });
  } catch (error) {
    if ([400, 403, 429].includes(error.response?.status)) await markDeleting(key, earlier);
    else if (await checkDeletion(findLocalAccount(key)).catch(noop)) return;
    throw error;
  }
  await wipe(key);
}
