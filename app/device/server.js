import { isOnLocalNetwork } from '#domain/accounts.js';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The address that the app was built with. `npm run phone` sets it to this computer's. */
export const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:3000';

export const canChooseServer = true;

/** What the account's list of devices calls this one. */
export const deviceName = Constants.deviceName;

/**
 * What in the system may be keeping the app from `origin`: `https_only`, `local_network` or nothing. A release build
 * is refused plain http, which iOS allows on the local network alone, and iOS asks the student before it allows that.
 */
export function obstacleTo(origin) {
  if (Platform.OS === 'ios' && isOnLocalNetwork(origin)) return 'local_network';
  return !__DEV__ && origin.startsWith('http:') ? 'https_only' : undefined;
}
