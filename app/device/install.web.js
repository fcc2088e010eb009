import noop from 'lodash/noop.js';

const LOOK_EVERY_MS = 3_600_000;

/** The scripts are named by their content, so the page that is now cached names other ones only if it is newer. */
async function isOutdated() {
  const page = await (await fetch('/index.html')).text();
  return [...document.querySelectorAll('script[defer]')].some((script) => !page.includes(script.getAttribute('src')));
}

/**
 * Lets the page open with no network, and calls `onNewVersion(reload)` once a newer build is ready for that too.
 * A plain-http origin has no service workers.
 */
export async function keepForOffline(onNewVersion) {
  const { serviceWorker } = navigator;
  if (__DEV__ || !serviceWorker) return;
  serviceWorker.oncontrollerchange = async () => (await isOutdated()) && onNewVersion(() => location.reload());
  const registration = await serviceWorker.register('/sw.js').catch(noop);
  const look = () => document.hidden || registration?.update().catch(noop);
  document.addEventListener('visibilitychange', look);
  setInterval(look, LOOK_EVERY_MS);
}

/** Asks the browser not to clear the records when its disk runs low. */
export const askToKeepStorage = () => void navigator.storage?.persist?.();
