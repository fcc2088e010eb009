import { NAME_MAX } from '#domain/accounts.js';
import noop from 'lodash/noop.js';
import { AppState } from 'react-native';
import { onReconnect } from '../device/network';
import { defaultServerUrl, deviceName } from '../device/server';
import { readToken } from '../device/token';
import {
  account,
  accountValue,
  currentAccountKey,
  findLocalAccount,
  GUEST_KEY,
  localAccounts,
} from '../stores/account';
import { sealedPin } from '../stores/pin';
import { handSettingsTo } from '../stores/settings';
import { checkDeletions } from './erase';
import { http } from './http';
import { rememberPassword, takeKeptRecords } from './keptRecords';
import { beginSession, endSession, rememberUser } from './session';
import { sendSignOuts } from './signOut';

/** The key of kept records that are probably this account's, until the student has been asked about them. */
export const recordsToOffer = accountValue('recordsToOffer', null);

const thisDevice = { deviceName: deviceName && [...deviceName].slice(0, NAME_MAX).join('') };

/** Version 1.0 kept one set of settings for the device, and did not note which server an account was on. */
async function upgradeDeviceValues() {
  const [kept, { serverUrl }] = [localAccounts.get(), account.get()];
  const owners = [currentAccountKey(), ...kept.map(({ key }) => key)].filter(Boolean);
  // With no account on the device, Sign in keeps them.
  await handSettingsTo(owners.length ? owners : [null]);
  if (kept.some((each) => each.serverUrl === undefined))
    await localAccounts.set(kept.map((each) => ({ serverUrl, ...each })));
}

/** Call it at start, after the device values have loaded. It does not wait for the network. */
export async function restoreSession() {
  // On a full disk the upgrade holds in memory, and is stored at a later start.
  await upgradeDeviceValues().catch(noop);
  if (account.get().user && !readToken(currentAccountKey())) await endSession({ refused: true });
}

/** Finishes sign-outs and deletions that got no reply: now, on reconnecting and on return. Gives its own stop. */
export function keepFinishingRequests() {
  const finish = () => Promise.all([sendSignOuts(), checkDeletions()]);
  const stopOnReconnect = onReconnect(finish);
  const onReturn = AppState.addEventListener('change', (state) => state === 'active' && finish());
  finish();
  return () => {
    stopOnReconnect();
    onReturn.remove();
  };
}

/**
 * Opens the account in the server's answer. A guest's records go along unless the student said no. If they have a PIN,
 * or there was no room, they are offered afterwards instead, as are those of an earlier account with this email.
 */
export async function enterAccount(answer, password) {
  const key = await rememberUser(answer.user);
  if (password) await rememberPassword(key, password);

  const wantsGuest = findLocalAccount(GUEST_KEY) && !account.get().leavesGuestRecords;
  if (wantsGuest && !sealedPin.of(GUEST_KEY).get()) await takeKeptRecords(GUEST_KEY, key).catch(noop);
  const isTheirs = (each) => (each.key === GUEST_KEY ? wantsGuest : each.email === answer.user.email);
  await recordsToOffer.of(key).set(localAccounts.get().find((each) => each.key !== key && isTheirs(each))?.key);
  await beginSession(answer);
}

const ask = async (path, fields) => (await http.post(path, { ...fields, ...thisDevice })).data;

export const signIn = async (credentials) => enterAccount(await ask('/auth/signin', credentials), credentials.password);

export const recover = async (fields) => enterAccount(await ask('/auth/recover', fields), fields.newPassword);

/** Gives `{token, user, recoveryCodes}`. Show the codes, then pass it to `enterAccount`. */
export function signUp(fields) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return ask('/auth/signup', { ...fields, timeZone }).catch((error) => {
    // A device can name a zone that the server does not know, such as "GMT+09:00", and the form cannot mend that.
    if (error.response?.data?.error?.field !== 'timeZone') throw error;
    return ask('/auth/signup', fields);
  });
}

/** Points the app at the server at `origin` if one answers there, and resolves to whether it does. */
export async function chooseServer(origin) {
  const reply = await http.get('/health', { baseURL: origin, token: null, timeout: 10_000 }).catch(noop);
  if (reply?.data?.status !== 'ok') return false;
  await account.merge({ serverUrl: origin === defaultServerUrl ? null : origin });
  return true;
}
