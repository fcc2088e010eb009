import { dayOf } from '#domain/dates.js';
import { createListeners } from '#domain/listeners.js';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const listeners = createListeners();
let watchers = 0;
let interval, appState;

/** Every row with a date subscribes, so they share one clock. */
function subscribe(check) {
  const unsubscribe = listeners.subscribe(check);
  if (watchers++ === 0) {
    interval = setInterval(listeners.tell, 30000);
    appState = AppState.addEventListener('change', listeners.tell);
  }
  return () => {
    unsubscribe();
    if (--watchers > 0) return;
    clearInterval(interval);
    appState.remove();
  };
}

/** Today's `YYYY-MM-DD`. It turns at midnight, also on a screen that was left open. */
export const useToday = () => useSyncExternalStore(subscribe, () => dayOf(Date.now()));
