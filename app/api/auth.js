import { readToken } from '../device/token';
import { account, currentAccountKey } from '../stores/account';
import { errorCode, http } from './http';
import { beginSession, endSession } from './session';

/** Takes the server's view of the user, whose tier may have changed on another device. */
export async function refreshUser() {
  const { data } = await http.get('/account');
  if (account.get().user?.id === data.user.id) await account.merge({ user: data.user });
}

/** Call it at start, after the device values have loaded. It does not wait for the network. */
export async function restoreSession() {
  const key = currentAccountKey();
  if (!key) return;
  if (!readToken(key)) return endSession({ refused: true });
  // Offline, the stored user stands. A refused token is handled by `http`.
  refreshUser().catch(() => {});
}

export const signIn = async (credentials) => beginSession((await http.post('/auth/signin', credentials)).data);

/** Gives `{token, user, recoveryCodes}`. Show the codes, then pass it to `beginSession`. */
export async function signUp(fields) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return (await http.post('/auth/signup', { ...fields, timeZone })).data;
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
