import { canUsePasskeys, loadPasskeys, wasDismissed } from '../device/passkeys';
import { http, serverUrl } from './http';

/** The device's own refusal, as against the server's. */
export class PasskeyError extends Error {}

export const passkeysWork = () => canUsePasskeys(serverUrl());

/** Null when the student closes the system's prompt. No extension is needed, and one unanswered raises an alert. */
async function prompt(action, { extensions, ...options }) {
  try {
    return await (await loadPasskeys())[action](options);
  } catch (error) {
    if (wasDismissed(error)) return null;
    throw new PasskeyError(error.message);
  }
}

/** A passkey's answer to a new challenge, which stands in for a password once. */
export const askForPasskey = async () => prompt('get', (await http.post('/auth/passkey-options', {})).data);

export const listPasskeys = async () => (await http.get('/account/passkeys')).data.passkeys;

/** Resolves to whether one was added. */
export async function addPasskey(proof) {
  const passkey = await prompt('create', (await http.post('/account/passkeys/options', proof)).data);
  if (passkey) await http.post('/account/passkeys', { passkey });
  return Boolean(passkey);
}

export const removePasskey = (id) => http.delete('/account/passkeys', { data: { id } });
