import { deviceValue, useDeviceValue } from './deviceValues';

export const settings = deviceValue(() => 'settings', {
  /** 50 to 200, in percent. */
  textScale: 100,
  /** Null follows the system. */
  language: null,
  breakAlerts: true,
  longTimerAlert: false,
  /** `HH:mm`, or null for no daily reminder. */
  dailyReminder: null,
});

export const useSetting = (name) => useDeviceValue(settings, (all) => all[name]);
