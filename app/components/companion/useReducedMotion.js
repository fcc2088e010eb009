import { createListeners } from '#domain/listeners.js';
import once from 'lodash/once.js';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotionAtLaunch } from './Moving';

const listeners = createListeners();
let latest;

// One listener for the whole app: the web's AccessibilityInfo tells handlers apart by their source text.
const watchSystem = once(() =>
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => {
    latest = reduced;
    listeners.tell();
  }),
);

function subscribe(listener) {
  watchSystem();
  return listeners.subscribe(listener);
}

/** Whether the system asks for reduced motion, also when that changes while the app runs. */
export function useReducedMotion() {
  const atLaunch = useReducedMotionAtLaunch();
  return useSyncExternalStore(subscribe, () => latest ?? atLaunch);
}
