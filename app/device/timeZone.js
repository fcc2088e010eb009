import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/**
 * Hermes keeps the time zone that it started in, and JavaScript cannot tell it otherwise. So the app starts anew when
 * it is returned to in another zone. Records, drafts and the timer are all stored by then.
 */
export function followTimeZone() {
  const zoneNow = () => getCalendars()[0]?.timeZone;
  const startedIn = zoneNow();
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && zoneNow() !== startedIn) reloadAppAsync('The time zone changed');
  });
}
