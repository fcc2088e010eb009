import noop from 'lodash/noop.js';
import { newId } from '../device/newId';
import { readToken, removeToken, writeToken } from '../device/token';
import { currentAccountKey } from '../stores/account';
import { deviceValue } from '../stores/deviceValues';
import { errorCode, http, serverUrl } from './http';
import { removeFromDevice } from './keptRecords';
import { endSession } from './session';

/** Tokens that the server has yet to revoke, as `{name, baseURL}`. The keychain holds each under its `name`. */
const unsent = deviceValue(() => 'unsentSignOuts', []);

// Removing the records must not take the lock off the journal, or shrink the text, for the next time.
const KEPT_FOR_NEXT_TIME = ['pin', 'pinByBiometrics', 'settings'];

async function send({ name, baseURL }) {
  const token = readToken(name);
  const isRevoked = ({ status }) => status === 204;
  const wasRevoked = (error) => errorCode(error) === 'unauthorized';
  if (token && !(await http.post('/auth/signout', {}, { baseURL, token }).then(isRevoked, wasRevoked))) return;
  await removeToken(name);
  await unsent.set(unsent.get().filter((each) => each.name !== name));
}

export const sendSignOuts = () => Promise.all(unsent.get().map((each) => send(each).catch(noop)));

async function setTokenAside(key) {
  const name = `signed-out.${newId()}`;
  await writeToken(name, readToken(key));
  await unsent.set([...unsent.get(), { name, baseURL: serverUrl() }]);
}

/** Works offline too: the token is set aside, and revoked when the server can be reached. */
export async function signOut({ removeRecords } = {}) {
  const key = currentAccountKey();
  // With no room to set it aside, there is only this one chance.
  await setTokenAside(key).catch(() => void http.post('/auth/signout', {}).catch(noop));
  await endSession();
  sendSignOuts();
  if (removeRecords) await removeFromDevice(key, { keep: KEPT_FOR_NEXT_TIME });
}
