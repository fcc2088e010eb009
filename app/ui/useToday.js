import { dayOf } from '#domain/dates.js';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(check) {
  const interval = setInterval(check, 30000);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(interval);
    appState.remove();
  };
}

/** Today's `YYYY-MM-DD`. It turns at midnight, also on a screen that was left open. */
export const useToday = () => useSyncExternalStore(subscribe, () => dayOf(Date.now()));
