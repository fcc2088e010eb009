import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as QuickActions from 'expo-quick-actions';
import { storedTimer } from '../../stores/timer';
import { renderApp, setUpDevice } from '../../testing';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const notice = () =>
  Notifications.scheduleNotificationAsync.mock.calls.findLast(([{ identifier }]) => identifier === 'running')[0];
const buttons = () => Notifications.setNotificationCategoryAsync.mock.lastCall[1].map(({ buttonTitle }) => buttonTitle);
const heading = (name) => screen.getByRole('heading', { name });

async function tapOn(request, actionIdentifier = 'default') {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    actionIdentifier,
    notification: { request },
  });
  await wait(500);
}

async function chooseQuickAction(title) {
  const action = QuickActions.setItems.mock.lastCall[0].find((each) => each.title === title);
  QuickActions.addListener.mock.lastCall[0](action);
  await wait(500);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await setUpDevice();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a running timer is a notification whose buttons pause it, resume it and open Quick Record', async () => {
  await renderApp();
  await chooseQuickAction('Start the last timer');
  const running = notice();
  expect([running.content.title, buttons()]).toEqual(['Timer running', ['Pause', 'Stop']]);

  jest.setSystemTime(Date.now() + 600_000);
  await tapOn(running, 'pause');
  expect([notice().content.title, buttons()]).toEqual(['Timer paused', ['Resume', 'Stop']]);
  await tapOn(notice(), 'resume');
  await tapOn(running, 'stop');
  expect(storedTimer.get().status).toBe('running');

  Notifications.dismissNotificationAsync.mockClear();
  await tapOn(notice(), 'stop');
  expect(screen.getByDisplayValue('10')).toBeTruthy();
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('running');
});

test('the alert that started the app opens the timer, and a quick action opens the journal', async () => {
  const request = { identifier: 'daily', content: {} };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: 'default',
    notification: { request },
  });
  await renderApp();
  await wait(500);
  expect(heading('Timer')).toBeTruthy();
  await chooseQuickAction('Journal');
  expect(heading('Journal')).toBeTruthy();
});
