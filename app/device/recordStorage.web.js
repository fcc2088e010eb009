import { deleteDB, openDB } from 'idb';
import noop from 'lodash/noop.js';
import { openTabChannel } from './otherTabs';

const TEXTS = 'texts';
const nameOf = (accountKey) => `records:${accountKey}`;

const diskOf = (texts) => ({
  keys: () => texts.getAllKeys(),
  get: (keys) => Promise.all(keys.map((key) => texts.get(key))),
  set: (entries) => Promise.all(entries.map(([key, text]) => texts.put(text, key))),
  remove: (keys) => Promise.all(keys.map((key) => texts.delete(key))),
});

/** One account's texts by key, in IndexedDB, whose transactions keep other tabs out. localStorage is too small. */
export async function openRecordStorage(accountKey) {
  const database = await openDB(nameOf(accountKey), 1, {
    upgrade: (created) => created.createObjectStore(TEXTS),
    // Another tab is erasing this account.
    blocking: () => database.close(),
  });
  let hear = noop;
  const otherTabs = openTabChannel(nameOf(accountKey), () => hear());

  return {
    async transact(work) {
      const { store, done } = database.transaction(TEXTS, 'readwrite', { durability: 'strict' });
      await Promise.all([work(diskOf(store)), done]);
    },
    announce: () => otherTabs.post(null),
    onAnnounce(listener) {
      hear = listener;
    },
    close() {
      otherTabs.close();
      database.close();
    },
  };
}

export const eraseRecordStorage = (accountKey) => deleteDB(nameOf(accountKey));
