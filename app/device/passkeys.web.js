import * as passkeys from 'react-native-passkeys';

const IP_ADDRESS = /^[\d.]+$|^\[/;

/** A passkey needs a secure page and a host name: `localhost` will do, but `127.0.0.1` will not. */
export const canUsePasskeys = () => passkeys.isSupported() && !IP_ADDRESS.test(location.hostname);

export const loadPasskeys = async () => passkeys;

export const wasDismissed = (error) => ['NotAllowedError', 'AbortError'].includes(error.name);
