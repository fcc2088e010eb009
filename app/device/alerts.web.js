import { addDays, dayOf, timeAt } from '#domain/dates.js';

const pending = new Map();

export const alertsMayBeLate = false;

// Safari on iOS has no Notification outside an installed app.
export const askForAlerts = async () => (await window.Notification?.requestPermission()) === 'granted';

// A page can open none of the browser's settings, and its tab's title shows the running timer.
export const openAlertSettings = null;
export const RUNNING = 'running';
export const setRunningNotice = async () => {};

export const prepareAlerts = async () => {};

function nextTimeOf(clock) {
  const today = dayOf(Date.now());
  return timeAt(today, clock) > Date.now() ? timeAt(today, clock) : timeAt(addDays(today, 1), clock);
}

async function show(id, alert) {
  if (alert.daily) setAlert(id, alert);
  if (window.Notification?.permission !== 'granted') return;
  // The tag makes one alert of the several that several tabs would show.
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(alert.title, { body: alert.body, tag: id, renotify: true, icon: '/icons/192.png' });
}

/** A browser can only alert while a tab of the app is open. */
export async function setAlert(id, alert) {
  clearTimeout(pending.get(id));
  if (!alert) return;
  const wait = (alert.daily ? nextTimeOf(alert.daily) : alert.at) - Date.now();
  pending.set(id, setTimeout(show, wait, id, alert));
}
