import { derivedId } from '#domain/ids.js';
import memoize from 'lodash/memoize.js';
import { deviceValue, useDeviceValue } from './deviceValues';

/**
 * Who is signed in (`user`, or null) and on which server (`serverUrl`, or null for the default one). With no user, a
 * `guest` is using the app without an account, and otherwise Sign in is shown.
 */
export const account = deviceValue(() => 'account', { user: null, serverUrl: null });

/** The name under which one user's data from one server is kept on this device. */
export const accountKey = memoize(
  (serverUrl, userId) => derivedId('account', serverUrl, userId),
  (serverUrl, userId) => `${serverUrl} ${userId}`,
);

/** The same, for what was made without an account. */
export const GUEST_KEY = 'guest';

function keyOf({ user, serverUrl, guest }) {
  if (user) return accountKey(serverUrl, user.id);
  return guest ? GUEST_KEY : null;
}

export const currentAccountKey = () => keyOf(account.get());
export const useAccountKey = () => useDeviceValue(account, keyOf);
export const useUser = () => useDeviceValue(account, ({ user }) => user);
export const useIsGuest = () => useAccountKey() === GUEST_KEY;

/** A device value that another account on this device does not see. `.of(key)` is that of an account that is not open. */
export const accountValue = (name, initial) => ({
  ...deviceValue(() => `${currentAccountKey()}/${name}`, initial),
  of: (key) => deviceValue(() => `${key}/${name}`, initial),
});

/**
 * The accounts whose data is on this device, the latest first, as `{key, email, userId, serverUrl}`. A guest has only a
 * `key`. `deletingSince` is there from when a deletion is asked for until its outcome is known.
 */
export const localAccounts = deviceValue(() => 'localAccounts', []);

export const findLocalAccount = (key) => localAccounts.get().find((each) => each.key === key);

const allBut = (key) => localAccounts.get().filter((each) => each.key !== key);

export const rememberLocalAccount = (key, fields) =>
  localAccounts.set([{ ...findLocalAccount(key), key, ...fields }, ...allBut(key)]);

export const forgetLocalAccount = (key) => localAccounts.set(allBut(key));
