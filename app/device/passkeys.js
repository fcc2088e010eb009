import { requireOptionalNativeModule } from 'expo';

/** A phone uses passkeys only with an https server, and Expo Go lacks the module. */
export const canUsePasskeys = (serverUrl) =>
  serverUrl.startsWith('https://') && Boolean(requireOptionalNativeModule('ReactNativePasskeys')?.isSupported());

/** Loaded on first use, as importing it throws where its native module is missing. */
export const loadPasskeys = () => import('react-native-passkeys');

export const wasDismissed = (error) => /User ?Cancelled/i.test(`${error.code} ${error.message}`);
