import { createListeners } from '#domain/listeners.js';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import once from 'lodash/once.js';
import { useSyncExternalStore } from 'react';

const listeners = createListeners();
let online = true;

function update(state) {
  const connected = state?.isConnected !== false;
  if (connected === online) return;
  online = connected;
  listeners.tell();
}

const watch = once(async () => {
  addNetworkStateListener(update);
  update(await getNetworkStateAsync());
});

function subscribe(listener) {
  watch();
  return listeners.subscribe(listener);
}

/** Whether the device has a network at all. The server may be on a local one, so the internet is not asked for. */
export const useOnline = () => useSyncExternalStore(subscribe, () => online);

/** Calls `listener` each time the network comes back. Gives a function that stops it. */
export const onReconnect = (listener) => subscribe(() => online && listener());
