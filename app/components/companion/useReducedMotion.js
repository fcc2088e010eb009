import once from 'lodash/once.js';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useSettingAtLaunch } from 'react-native-reanimated';

const listeners = new Set();
let latest;

// One listener for the whole app: the web's AccessibilityInfo tells handlers apart by their source text.
const watchSystem = once(() =>
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => {
    latest = reduced;
    listeners.forEach((listener) => listener());
  }),
);

function subscribe(listener) {
  watchSystem();
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Whether the system asks for reduced motion. Reanimated's own hook misses a change made while the app runs. */
export function useReducedMotion() {
  const atLaunch = useSettingAtLaunch();
  return useSyncExternalStore(subscribe, () => latest ?? atLaunch);
}
