import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop.js';

function diskOf(accountKey) {
  const prefix = `records:${accountKey}:`;
  const inFull = (key) => prefix + key;
  return {
    keys: async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    async get(keys) {
      const texts = new Map(await AsyncStorage.multiGet(keys.map(inFull)));
      return keys.map((key) => texts.get(inFull(key)));
    },
    set: (entries) => AsyncStorage.multiSet(entries.map(([key, text]) => [inFull(key), text])),
    remove: (keys) => AsyncStorage.multiRemove(keys.map(inFull)),
  };
}

/** One account's texts by key. A phone runs one copy of the app, so a transaction has nobody to keep out. */
export async function openRecordStorage(accountKey) {
  const disk = diskOf(accountKey);
  // By the time old buckets are removed the save has happened, and the next start sweeps up any that stayed.
  const remove = (keys) => disk.remove(keys).catch(noop);
  return { transact: (work) => work({ ...disk, remove }), announce: noop, onAnnounce: noop, close: noop };
}

export async function eraseRecordStorage(accountKey) {
  const disk = diskOf(accountKey);
  const keys = await disk.keys();
  if (keys.length) await disk.remove(keys);
}
