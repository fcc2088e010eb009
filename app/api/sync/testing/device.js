import { randomUUID } from 'node:crypto';
import axios from 'axios';
import sortBy from 'lodash/sortBy.js';
import { openRecordStore } from '../../../stores/records/store.js';
import { memoryDevice, memoryStorage } from '../../../stores/records/testing/memoryStorage.js';
import { createSyncClient } from '../client.js';
import { syncRequests } from '../requests.js';

/** The two calls over a real connection. `address` is asked each time, since a restarted server has a new one. */
export function requestsTo(address, token) {
  const http = axios.create({ headers: { Authorization: `Bearer ${token}` }, proxy: false, timeout: 30_000 });
  http.interceptors.request.use((request) => ({ ...request, baseURL: address() }));
  return syncRequests(http);
}

/**
 * The app's real store and sync client, on a `disk` in memory. Two that share a disk are two tabs.
 * Set `around` to come between the client and the network: it gets `(name, send, args)`.
 */
export async function openDevice({ requests, now = Date.now, disk = memoryDevice() }) {
  const device = {
    disk,
    around: (_name, send) => send(),

    /** Forgets all that is in memory, as a kill does. */
    async restart() {
      await device.store?.table.close();
      device.store = await openRecordStore({ storage: memoryStorage(disk), now, newId: randomUUID });
      const through =
        (name) =>
        (...args) =>
          device.around(name, () => requests[name](...args), args);
      device.sync = createSyncClient({
        table: device.store.table,
        requests: { pull: through('pull'), push: through('push') },
        now,
      });
      return device;
    },

    /** Every record and tombstone, by id. */
    contents: () =>
      sortBy(
        Array.from(device.store.table.rows.values(), (row) => row.record),
        'id',
      ),
  };
  return device.restart();
}

export class LineDropped extends Error {}

/** For `around`: the server gets each push, and its reply never arrives. */
export async function losePushReplies(name, send) {
  const reply = await send();
  if (name === 'push') throw new LineDropped();
  return reply;
}
