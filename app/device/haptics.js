import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop.js';

// A device with no motor rejects, which is no reason to fail the tap.
export const haptics = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(noop),
};
