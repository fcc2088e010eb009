import { derivedId } from '#domain/ids.js';
import memoize from 'lodash/memoize.js';
import { deviceValue, useDeviceValue } from './deviceValues';

/** Who is signed in (`user`, or null) and on which server (`serverUrl`, or null for the default one). */
export const account = deviceValue(() => 'account', { user: null, serverUrl: null });

/** The name under which one user's data from one server is kept on this device. */
export const accountKey = memoize(
  (serverUrl, userId) => derivedId('account', serverUrl, userId),
  (serverUrl, userId) => `${serverUrl} ${userId}`,
);

const keyOf = ({ user, serverUrl }) => (user ? accountKey(serverUrl, user.id) : null);

export const currentAccountKey = () => keyOf(account.get());
export const useAccountKey = () => useDeviceValue(account, keyOf);
export const useUser = () => useDeviceValue(account, ({ user }) => user);

/** A device value that another account on this device does not see. */
export const accountValue = (name, initial) => deviceValue(() => `${currentAccountKey()}/${name}`, initial);
