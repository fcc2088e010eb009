import { removeToken, writeToken } from '../device/token';
import { account, accountKey, currentAccountKey } from '../stores/account';
import { deviceValue } from '../stores/deviceValues';

/** The accounts whose data is on this device, as `{key, email}`, the latest first. */
export const localAccounts = deviceValue(() => 'localAccounts', []);

export const forgetLocalAccount = (key) => localAccounts.set(localAccounts.get().filter((each) => each.key !== key));

/** Takes the server's answer to a sign-in and opens that account. */
export async function beginSession({ token, user }) {
  const key = accountKey(account.get().serverUrl, user.id);
  await writeToken(key, token);
  await localAccounts.set([{ key, email: user.email }, ...localAccounts.get().filter((each) => each.key !== key)]);
  await account.merge({ user, refused: false });
}

/** Goes back to Sign in, which says so if the server `refused` the token. The account's records and their queue stay on the device. */
export async function endSession({ refused = false } = {}) {
  const key = currentAccountKey();
  await Promise.all([account.merge({ user: null, refused }), key && removeToken(key)]);
}
