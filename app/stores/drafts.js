import memoize from 'lodash/memoize.js';
import noop from 'lodash/noop.js';
import { accountValue } from './account';
import { useDeviceValue } from './deviceValues';

/** Unsaved input, stored on every change. If storage is full it is still in memory, and Save reports the fault. */
export const draft = memoize((name) => {
  const value = accountValue(`draft/${name}`, undefined);
  return { ...value, set: (next) => value.set(next).catch(noop) };
});

/** Like `useState`, but it survives a kill. Setting it to null goes back to `initial`. */
export function useDraft(name, initial) {
  const store = draft(name);
  return [useDeviceValue(store) ?? initial, store.set];
}
