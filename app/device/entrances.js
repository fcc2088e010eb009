// The ways into the app from outside it: a notification, its buttons, and the app icon's quick actions.
import * as Notifications from 'expo-notifications';
import * as QuickActions from 'expo-quick-actions';
import once from 'lodash/once.js';
import { Platform } from 'react-native';

/**
 * Calls `listener({id, button, data})` for each tap on a notification, the one that opened the app too. `button` is
 * undefined for a tap on the notification itself. Gives its own stop.
 */
export function onAlertTap(listener) {
  function hear(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { actionIdentifier, notification } = response;
    const button = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? undefined : actionIdentifier;
    listener({ id: notification.request.identifier, button, data: notification.request.content.data });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  hear(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Offers `{id, title, symbol}` on the app's icon. `symbol` is iOS's picture for it. */
export const setQuickActions = (actions) =>
  QuickActions.setItems(
    actions.map(({ id, title, symbol }) => ({ id, title, icon: Platform.OS === 'ios' ? `symbol:${symbol}` : null })),
  );

const withOpeningAction = once((listener) => QuickActions.initial && listener(QuickActions.initial.id));

/** Calls `listener(id)` for each quick action that is chosen. Gives its own stop. */
export function onQuickAction(listener) {
  withOpeningAction(listener);
  const subscription = QuickActions.addListener(({ id }) => listener(id));
  return () => subscription.remove();
}
