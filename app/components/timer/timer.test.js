import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { account } from '../../stores/account';
import { loadDeviceValues } from '../../stores/deviceValues';
import { records } from '../../stores/records';
import { settings } from '../../stores/settings';
import { renderApp, setUpDevice } from '../../testing';
import { go } from '../../ui';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const MINUTE = 60_000;
const START = Date.parse('2027-01-06T10:00:00Z');

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const tap = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const press = (name) => tap('button', name);

/** The phone sleeps: the clock moves and no timer fires. */
async function sleepUntil(minutes) {
  jest.setSystemTime(START + minutes * MINUTE - 1000);
  await settle();
}

async function startIn(mode) {
  await act(async () => go('/timer'));
  await tap('radio', new RegExp(mode));
  jest.setSystemTime(START);
  await press('Start');
}

async function relaunch(minutes) {
  screen.unmount();
  jest.setSystemTime(START + minutes * MINUTE);
  await loadDeviceValues();
  await renderApp('/timer');
}

const scheduled = () =>
  Notifications.scheduleNotificationAsync.mock.calls
    .filter(([{ identifier }]) => identifier !== 'running')
    .map(([{ identifier, trigger }]) => [identifier, (trigger.date - START) / MINUTE]);

let disk;
beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  jest.clearAllMocks();
  disk = await setUpDevice({ records: [{ type: 'subject', data: { name: 'Math' } }] });
  await renderApp();
});
afterEach(() => jest.useRealTimers());

test('after 40 minutes locked it reads 40:00, and the screen is kept on only while it runs', async () => {
  await startIn('Direct');
  await sleepUntil(40);
  expect(screen.getByText('40:00')).toBeTruthy();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  await press('Pause');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('killed at minute 10 and opened at 18, it is still running, and a clock set back does not shrink it', async () => {
  await startIn('Campfire');
  await sleepUntil(10);
  await relaunch(18);
  expect(screen.getByText('18:00')).toBeTruthy();
  await relaunch(-60);
  expect(screen.getByText('18:00')).toBeTruthy();
  await sleepUntil(-58);
  expect(screen.getByText('20:00')).toBeTruthy();
});

test('a Pomodoro schedules its alerts, and a pause takes them back', async () => {
  await startIn('Pomodoro');
  expect(scheduled().slice(-2)).toEqual([
    ['roundEnd', 25],
    ['breakEnd', 30],
  ]);
  jest.clearAllMocks();
  await press('Pause');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('roundEnd');
  expect(scheduled()).toEqual([]);
});

test('the reminders are scheduled only once they are turned on', async () => {
  await startIn('Direct');
  expect(scheduled()).toEqual([]);
  await act(() => settings.merge({ longTimerAlert: true, dailyReminder: '19:30' }));
  expect(scheduled()[0]).toEqual(['longRun', 180]);
  expect(
    Notifications.scheduleNotificationAsync.mock.calls.find(([{ identifier }]) => identifier === 'daily')[0].trigger,
  ).toMatchObject({
    type: 'daily',
    hour: 19,
    minute: 30,
  });
});

test('alerts stand when the app is closed, and go when the student signs out', async () => {
  await act(() => settings.merge({ dailyReminder: '19:30' }));
  jest.clearAllMocks();
  await act(async () => screen.unmount());
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();

  await renderApp();
  jest.clearAllMocks();
  await act(() => account.merge({ user: null }));
  await act(async () => screen.unmount());
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily');
});

test('with notifications denied the student is told once, and the duration is right', async () => {
  for (const ask of [Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync]) {
    ask.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: false });
  }
  await startIn('Pomodoro');
  expect(screen.getByText(/Alerts are off/)).toBeTruthy();
  await sleepUntil(29);
  await press('Stop');
  await press('Save');
  await settle();
  expect(records.list('session').map(({ data }) => data.durationSec)).toEqual([1500]);

  await press('Start');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeTruthy();
  expect(screen.queryByText(/Alerts are off/)).toBeNull();
});

test('with storage full Save says so, and the session and its notes wait for another try', async () => {
  await startIn('Direct');
  await sleepUntil(10);
  await press('Stop');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Follow-up notes'), 'Redo 7'));
  disk.writesLeft = 0;
  await press('Save');
  expect(screen.getByText(/Could not save/)).toBeTruthy();
  expect(records.list('session')).toEqual([]);

  disk.writesLeft = Infinity;
  await press('Save');
  expect(records.list('session').map(({ data }) => [data.durationSec, data.notes])).toEqual([[600, 'Redo 7']]);
});
