/** `subscribe(listener)` gives the function that undoes it, as `useSyncExternalStore` expects. `tell()` calls each. */
export function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tell: () => listeners.forEach((listener) => listener()),
  };
}

/** One `subscribe` that hears all of these. */
export const subscribeToAll =
  (...sources) =>
  (listener) => {
    const stops = sources.map((source) => source.subscribe(listener));
    return () => stops.forEach((stop) => stop());
  };
