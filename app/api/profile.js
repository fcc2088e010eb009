// Calls about the account that is signed in. A `proof` is `{password}` or `{passkey}`.
import noop from 'lodash/noop.js';
import { account, currentAccountKey, findLocalAccount } from '../stores/account';
import { errorCode, http } from './http';
import { rememberPassword } from './keptRecords';
import { rememberUser } from './session';

async function takeUser({ data }) {
  if (account.get().user?.id !== data.user.id) return data;
  const listed = findLocalAccount(currentAccountKey());
  const isListed = listed?.userId && listed.email === data.user.email;
  await Promise.all([account.merge({ user: data.user }), !isListed && rememberUser(data.user)]);
  return data;
}

/** Takes the server's view of the user, which may have changed elsewhere. Gives `{user, recoveryCodesLeft}`. */
export const refreshUser = () => http.get('/account').then(takeUser);

/** A call that takes a proof. Once it has passed, the device knows the account's password as it now is. */
async function postWithProof(path, body) {
  const reply = await http.post(path, body);
  const password = body.newPassword ?? body.password;
  if (password) await rememberPassword(reply.config.accountKey, password).catch(noop);
  return reply;
}

/** Whether this is the signed-in user's password. Rejects when the server cannot say. */
export async function verifyPassword(password) {
  try {
    // A Wi-Fi sign-in page answers 200 to anything.
    return (await http.post('/account/verify', { password })).status === 204;
  } catch (error) {
    if (errorCode(error) === 'wrong_password') return false;
    throw error;
  }
}

export const changeName = (displayName) => http.post('/account/name', { displayName }).then(takeUser);

export const changeEmail = (email, proof) => postWithProof('/account/email', { email, ...proof }).then(takeUser);

export const changePassword = (passwords) => postWithProof('/account/password', passwords);

export const renewRecoveryCodes = async (proof) =>
  (await postWithProof('/account/recovery-codes', proof)).data.recoveryCodes;

export const listDevices = async () => (await http.get('/account/devices')).data.devices;

export const signOutDevice = (id) => http.delete('/account/devices', { data: { id } });
