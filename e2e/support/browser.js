import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { derivedId } from '#domain/ids.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 1024, height: 768 };

/** CHROMIUM, or the first Chromium or Chrome on the PATH. Undefined if there is none. */
export const chromiumPath =
  process.env.CHROMIUM ??
  process.env.PATH.split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
    .find(existsSync);

export const launchOptions = { executablePath: chromiumPath, args: ['--disable-gpu', '--disable-quic'] };

/** A browser context's `storageState` in which `student` is signed in, with these of the app's settings. */
export function signedInState(origin, { user, token }, settings) {
  const stored = {
    'value:account': JSON.stringify({ user, serverUrl: null }),
    [`token.${derivedId('account', null, user.id)}`]: token,
    ...(settings && { 'value:settings': JSON.stringify({ textScale: 100, breakAlerts: true, ...settings }) }),
  };
  return {
    cookies: [],
    origins: [{ origin, localStorage: Object.entries(stored).map(([name, value]) => ({ name, value })) }],
  };
}
