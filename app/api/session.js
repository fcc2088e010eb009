import { removeToken, writeToken } from '../device/token';
import { account, accountKey, currentAccountKey, GUEST_KEY, rememberLocalAccount } from '../stores/account';
import { lockJournal } from '../stores/pin';

/** Lists this user of the chosen server among the device's accounts, and gives its key. */
export async function rememberUser({ id, email }) {
  const { serverUrl } = account.get();
  const key = accountKey(serverUrl, id);
  await rememberLocalAccount(key, { email, userId: id, serverUrl });
  return key;
}

/** Takes the server's answer to a sign-in and opens that account. */
export async function beginSession({ token, user }) {
  await writeToken(await rememberUser(user), token);
  await account.set({ user, serverUrl: account.get().serverUrl });
}

export async function startAsGuest() {
  await rememberLocalAccount(GUEST_KEY);
  await account.set({ user: null, guest: true, serverUrl: account.get().serverUrl });
}

/**
 * Goes back to Sign in, which says so if the server `refused` the token or the account was `deleted`. The account's
 * records and their queue stay on the device.
 */
export async function endSession({ refused = false, deleted = false } = {}) {
  const key = currentAccountKey();
  lockJournal();
  await Promise.all([account.merge({ user: null, guest: false, refused, deleted }), key && removeToken(key)]);
}

/** Shows a guest the Sign in screen, from which they can also come back. */
export const askToSignIn = () => endSession();
