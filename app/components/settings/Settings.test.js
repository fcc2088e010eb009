import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { setPin } from '../../stores/pin';
import { settings } from '../../stores/settings';
import { renderApp, setUpDevice } from '../../testing';

beforeEach(() => setUpDevice());

test('focus lock has a row on Android only', async () => {
  await renderApp('/settings');
  expect(screen.getByText('Text size')).toBeTruthy();
  expect(Boolean(screen.queryByText('Focus lock'))).toBe(Platform.OS === 'android');
});

test('only break alerts start on, and a reminder that the system blocks says so', async () => {
  await renderApp('/settings/notifications');
  expect(screen.getAllByRole('switch', { checked: true })).toEqual([
    screen.getByRole('switch', { name: /Break alerts/ }),
  ]);

  getPermissionsAsync.mockResolvedValue({ granted: false });
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  fireEvent.press(screen.getByText('Daily study reminder'));
  await screen.findByText(/^Notifications are not allowed/);
  expect(settings.get().dailyReminder).toBe('19:00');
  fireEvent.press(screen.getByText('Daily study reminder'));
  await waitFor(() => expect(settings.get().dailyReminder).toBeNull());
});

test('with a PIN set, the export is locked', async () => {
  await setPin('2468');
  await renderApp('/settings/export');
  expect(screen.getByText('Your journal is locked')).toBeTruthy();
  expect(screen.queryByText('Everything, as JSON')).toBeNull();
});
