import noop from 'lodash/noop.js';
import { defaultServerUrl } from '../device/server';
import { readToken } from '../device/token';
import { account, currentAccountKey } from '../stores/account';
import { errorCode, http } from './http';
import { beginSession, endSession } from './session';

// A `proof` is `{password}` or `{passkey}`.

/** Takes the server's view of the user, whose tier may have changed elsewhere. Gives `{user, recoveryCodesLeft}`. */
export async function refreshUser() {
  const { data } = await http.get('/account');
  if (account.get().user?.id === data.user.id) await account.merge({ user: data.user });
  return data;
}

/** Call it at start, after the device values have loaded. It does not wait for the network. */
export async function restoreSession() {
  const key = currentAccountKey();
  if (!key) return;
  if (!readToken(key)) return endSession({ refused: true });
  // Offline, the stored user stands. A refused token is handled by `http`.
  refreshUser().catch(noop);
}

export const signIn = async (credentials) => beginSession((await http.post('/auth/signin', credentials)).data);

export const recover = async (fields) => beginSession((await http.post('/auth/recover', fields)).data);

/** Gives `{token, user, recoveryCodes}`. Show the codes, then pass it to `beginSession`. */
export async function signUp(fields) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const reply = await http.post('/auth/signup', { ...fields, timeZone }).catch((error) => {
    // A device can name a zone that the server does not know, such as "GMT+09:00", and the form cannot mend that.
    if (error.response?.data?.error?.field !== 'timeZone') throw error;
    return http.post('/auth/signup', fields);
  });
  return reply.data;
}

/** Works offline too: the device forgets its token whether or not the server hears of it. */
export function signOut() {
  http.post('/auth/signout', {}).catch(noop);
  return endSession();
}

/** Whether this is the signed-in user's password. Rejects when the server cannot say. */
export async function verifyPassword(password) {
  try {
    await http.post('/account/verify', { password });
    return true;
  } catch (error) {
    if (errorCode(error) === 'wrong_password') return false;
    throw error;
  }
}

export const changePassword = (passwords) => http.post('/account/password', passwords);

export const renewRecoveryCodes = async (proof) =>
  (await http.post('/account/recovery-codes', proof)).data.recoveryCodes;

/** Points the app at the server at `origin` if one answers there, and resolves to whether it does. */
export async function chooseServer(origin) {
  const reply = await http.get('/health', { baseURL: origin, timeout: 10_000 }).catch(noop);
  if (reply?.data?.status !== 'ok') return false;
  await account.merge({ serverUrl: origin === defaultServerUrl ? null : origin });
  return true;
}
