import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, so that a sync can finish, and never copied to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const nameOf = (accountKey) => `token.${accountKey}`;

export const readToken = (accountKey) => SecureStore.getItem(nameOf(accountKey), options);
export const writeToken = (accountKey, token) => SecureStore.setItemAsync(nameOf(accountKey), token, options);
export const removeToken = (accountKey) => SecureStore.deleteItemAsync(nameOf(accountKey), options);
