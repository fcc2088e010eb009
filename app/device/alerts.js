import pLimit from 'p-limit';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// Android fixes a channel's vibration when it is first made, so the one that had none is replaced.
const [CHANNEL, OLD_CHANNEL] = ['alerts', 'timer'];
export const RUNNING = 'running';
// Out of order, a quick start and pause would leave the start's alert standing.
const inTurn = pLimit(1);
const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;

/** From Android 12 exact alarms need a switch in system settings, which expo-notifications cannot read. */
export const alertsMayBeLate = Platform.OS === 'android' && Platform.Version >= 31;

export const openAlertSettings = (notice) =>
  notice === 'late' ? Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM') : Linking.openSettings();

/** Asks the system, if it has not been answered yet. Resolves to whether alerts may be shown. */
export async function askForAlerts() {
  return (await Notifications.getPermissionsAsync()).granted || (await Notifications.requestPermissionsAsync()).granted;
}

/** Names the alerts in Android's settings, and lets them show while the app is open too. */
export async function prepareAlerts(name) {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: request.identifier !== RUNNING,
      shouldShowList: true,
      shouldPlaySound: request.identifier !== RUNNING,
      shouldSetBadge: false,
    }),
  });
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 250, 150, 250],
  });
  await Notifications.deleteNotificationChannelAsync(OLD_CHANNEL);
}

/** Replaces the alert named `id` with one `at` a time or `daily` at an `HH:mm`, or with none. */
export const setAlert = (id, alert) => inTurn(() => replace(id, alert));

async function replace(id, alert) {
  await Notifications.cancelScheduledNotificationAsync(id);
  if (!alert) return;
  const { title, body, at, daily } = alert;
  const [hour, minute] = daily?.split(':').map(Number) ?? [];
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, interruptionLevel: daily ? 'active' : 'timeSensitive' },
    trigger: { channelId: CHANNEL, ...(daily ? { type: DAILY, hour, minute } : { type: DATE, date: at }) },
  });
}

/** Replaces the silent notification of the timer that is under way with `{title, body, channel, buttons, data}`, or with none. */
export const setRunningNotice = (notice) => inTurn(() => (notice ? showRunning(notice) : hideRunning()));

const hideRunning = () => Notifications.dismissNotificationAsync(RUNNING);

async function showRunning({ title, body, channel, buttons, data }) {
  if (!(await askForAlerts())) return;
  const categoryIdentifier = buttons.map(({ id }) => id).join('_');
  // A button that left the app closed would not be heard once the system has ended it, and the timer would run on.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(
    categoryIdentifier,
    buttons.map(({ id, title: buttonTitle }) => ({ identifier: id, buttonTitle, options })),
  );
  await Notifications.setNotificationChannelAsync(RUNNING, {
    name: channel,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: RUNNING,
    content: { title, body, data, categoryIdentifier, sticky: true, autoDismiss: false, sound: false },
    trigger: Platform.OS === 'android' ? { channelId: RUNNING } : null,
  });
}
