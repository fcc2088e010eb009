import pLimit from 'p-limit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'timer';
// Out of order, a quick start and pause would leave the start's alert standing.
const inTurn = pLimit(1);
const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;

/** From Android 12 exact alarms need a switch in system settings, which expo-notifications cannot read. */
export const alertsMayBeLate = Platform.OS === 'android' && Platform.Version >= 31;

/** Asks the system, if it has not been answered yet. Resolves to whether alerts may be shown. */
export async function askForAlerts() {
  return (await Notifications.getPermissionsAsync()).granted || (await Notifications.requestPermissionsAsync()).granted;
}

/** Names the alerts in Android's settings, and lets them show while the app is open too. */
export async function prepareAlerts(name) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance: Notifications.AndroidImportance.HIGH });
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
    content: { title, body, sound: true },
    trigger: { channelId: CHANNEL, ...(daily ? { type: DAILY, hour, minute } : { type: DATE, date: at }) },
  });
}
