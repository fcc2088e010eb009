import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'value:';

/** Every small value on this device, as `[key, text]` pairs. */
export async function readValues() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  return (await AsyncStorage.multiGet(keys)).map(([key, text]) => [key.slice(PREFIX.length), text]);
}

/** Stores a value's text, or removes it when `text` is null. */
export const writeValue = (key, text) =>
  text === null ? AsyncStorage.removeItem(PREFIX + key) : AsyncStorage.setItem(PREFIX + key, text);
