import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { renderApp, setUpDevice } from '../../testing';
import { useFocusLockNotice } from './useFocusLock';

const BROWSER = 'org.example.browser';
let mockModule;
let phone;
let listeners;

jest.mock('../../device/focusLock', () => ({
  ...jest.requireActual('../../device/focusLock'),
  focusLockModule: () => mockModule,
}));

// Queries and the stack's animation report on timers, which must run inside `act`.
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));

async function press(name, role = 'button') {
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
  await settle();
}

/** Comes back from system settings, where the service's switch was set. */
const returnWith = (permitted) =>
  act(async () => {
    phone.permitted = permitted;
    listeners.forEach((listener) => listener('active'));
  });

beforeEach(async () => {
  jest.clearAllMocks();
  phone = { enabled: false, blockedPackages: [], permitted: false };
  mockModule = {
    read: async () => ({ ...phone }),
    write: async (enabled, blockedPackages) => void Object.assign(phone, { enabled, blockedPackages }),
    listApps: async () => [
      { packageName: 'org.example.game', label: 'Game' },
      { packageName: BROWSER, label: 'Browser' },
    ],
  };
  listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  await setUpDevice();
});

test('after a yes, picking a browser and giving permission, the lock is on and blocks it', async () => {
  await renderApp('/settings/focus-lock');
  await screen.findByText('Off');
  await press('Turn on focus lock');
  expect(screen.getByText(/never reads, stores or uploads/)).toBeTruthy();
  await press('Yes, I agree');
  await screen.findByText('Browser');
  await press('Browser', 'switch');
  await press('Done');
  await screen.findByText('Needs permission');
  await press('Open accessibility settings');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.ACCESSIBILITY_SETTINGS');
  await returnWith(true);
  await screen.findByText('On');
  expect(phone).toEqual({ enabled: true, blockedPackages: [BROWSER], permitted: true });

  await press('Turn off focus lock');
  await screen.findByText('Off');
  expect(phone).toMatchObject({ enabled: false, blockedPackages: [BROWSER] });
});

test('declining the disclosure turns nothing on', async () => {
  await renderApp('/settings/focus-lock');
  await screen.findByText('Off');
  await press('Turn on focus lock');
  await press('No, thanks');
  expect(phone.enabled).toBe(false);
  expect(screen.queryByText('Open accessibility settings')).toBeNull();
});

test('on Android 13 a missing permission comes with the steps to allow restricted settings', async () => {
  phone.enabled = true;
  await renderApp('/settings/focus-lock');
  await screen.findByText('Needs permission');
  expect(screen.getByText(/Allow restricted settings/)).toBeTruthy();
  await press('Open app info');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the notice shows while the lock is on, and goes when the permission is revoked', async () => {
  Object.assign(phone, { enabled: true, permitted: true });
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  renderHook(useFocusLockNotice, { wrapper: (props) => <QueryClientProvider client={queries} {...props} /> });
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2));
  const [[{ identifier, content }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(content).toMatchObject({ title: 'Focus lock is on', sticky: true });

  await returnWith(false);
  await waitFor(() => expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier));
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('a change that cannot be stored is said, and the screen shows what is still true', async () => {
  Object.assign(phone, { enabled: true, permitted: true });
  mockModule.write = () => Promise.reject(new Error('disk full'));
  await renderApp('/settings/focus-lock');
  await screen.findByText('On');
  await press('Turn off focus lock');
  await screen.findByText(/Could not save/);
  await screen.findByText('On');
});

test('a build without the module, such as Expo Go, says so', async () => {
  mockModule = null;
  await renderApp('/settings/focus-lock');
  expect(screen.getByText('Focus lock is not in this build')).toBeTruthy();
});
