import pLimit from 'p-limit';

/**
 * A record storage in a Map. Like a phone's, it writes key by key and never rolls back. Storages made from one
 * `device` are tabs of one browser, or the app before and after a restart. Set `device.writesLeft` to fill the disk.
 */
export const memoryDevice = (entries = []) => ({
  values: new Map(entries),
  writesLeft: Infinity,
  tabs: new Set(),
  inTurn: pLimit(1),
});

export function memoryStorage(device = memoryDevice()) {
  const tab = { hear() {} };
  const disk = {
    keys: async () => [...device.values.keys()],
    get: async (keys) => keys.map((key) => device.values.get(key)),
    async set(entries) {
      for (const [key, text] of entries) {
        if (device.writesLeft-- <= 0) throw new Error('database or disk is full');
        device.values.set(key, text);
      }
    },
    remove: async (keys) => keys.forEach((key) => device.values.delete(key)),
  };
  device.tabs.add(tab);
  return {
    transact: (work) => device.inTurn(() => work(disk)),
    announce: () => device.tabs.forEach((other) => other !== tab && other.hear()),
    onAnnounce: (hear) => Object.assign(tab, { hear }),
    close: () => device.tabs.delete(tab),
  };
}
