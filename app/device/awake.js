import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop.js';
import { AppState } from 'react-native';

const TAG = 'timer';

/** Keeps the screen on, where the device allows it, until the function that it returns is called. */
export function keepAwake() {
  // A browser lets go of the lock whenever the page is hidden.
  const hold = (state) => state === 'active' && activateKeepAwakeAsync(TAG).catch(noop);
  hold('active');
  const appState = AppState.addEventListener('change', hold);
  return () => {
    appState.remove();
    deactivateKeepAwake(TAG).catch(noop);
  };
}
