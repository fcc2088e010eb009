import * as Notifications from 'expo-notifications';

const ID = 'focus-lock';
// A restart clears every notification, and from Android 14 so does a swipe. A silent repeat puts this one back.
const REPEAT_SECONDS = 15 * 60;

export async function showFocusLockNotice({ title, body, channel }) {
  await Notifications.setNotificationChannelAsync(ID, {
    name: channel,
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });
  const schedule = (trigger) =>
    Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: { title, body, sticky: true, autoDismiss: false, sound: false },
      trigger: { channelId: ID, ...trigger },
    });
  await schedule();
  await schedule({
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: REPEAT_SECONDS,
    repeats: true,
  });
}

export async function hideFocusLockNotice() {
  await Notifications.cancelScheduledNotificationAsync(ID);
  await Notifications.dismissNotificationAsync(ID);
}

export const canShowNotice = async () => (await Notifications.getPermissionsAsync()).granted;
