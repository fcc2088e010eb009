import { createListeners } from '#domain/listeners.js';
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import { useSyncExternalStore } from 'react';
import { readValues, writeValue } from '../device/keyValue';
import { openTabChannel } from '../device/otherTabs';

const values = new Map();
const listeners = createListeners();
let otherTabs;

function remember(key, value) {
  if (value == null) values.delete(key);
  else values.set(key, value);
  listeners.tell();
}

/** Memory changes first, so that a full disk rejects the promise and leaves the value on screen. */
async function write(key, value) {
  remember(key, value);
  otherTabs?.post([key, value]);
  await writeValue(key, value == null ? null : JSON.stringify(value));
}

/** Reads the values that stay on this device. Call it once, before the first screen. */
export async function loadDeviceValues() {
  values.clear();
  for (const [key, text] of await readValues()) {
    const value = attempt(JSON.parse, text);
    if (!isError(value)) values.set(key, value);
  }
  otherTabs ??= openTabChannel('values', ([key, value]) => remember(key, value));
}

/** The values whose keys start with `prefix`, as `[the rest of the key, value]`. */
export const deviceValuesUnder = (prefix) =>
  [...values].filter(([key]) => key.startsWith(prefix)).map(([key, value]) => [key.slice(prefix.length), value]);

export const eraseDeviceValues = (prefix, keep = []) =>
  Promise.all(deviceValuesUnder(prefix).map(([name]) => !keep.includes(name) && write(prefix + name, null)));

/** One JSON value that stays on this device, under the key that `keyOf` gives at each use. */
export function deviceValue(keyOf, initial) {
  const get = () => values.get(keyOf()) ?? initial;
  return {
    get,
    subscribe: listeners.subscribe,
    /** Null goes back to the initial value. */
    set: (value) => write(keyOf(), value),
    merge: (fields) => write(keyOf(), { ...get(), ...fields }),
  };
}

/** Redraws only when what `select` picks has changed, so `select` must not build a new object. */
export const useDeviceValue = (store, select = (value) => value) =>
  useSyncExternalStore(store.subscribe, () => select(store.get()));
