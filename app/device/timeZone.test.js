import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { followTimeZone } from './timeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ timeZone: 'Asia/Tokyo' }]) }));

test('the app starts anew only when it is returned to in another time zone', () => {
  followTimeZone();
  const [, hear] = AppState.addEventListener.mock.lastCall;
  hear('active');
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  hear('background');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  hear('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
