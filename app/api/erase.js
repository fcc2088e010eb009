import { currentAccountKey } from '../stores/account';
import { http } from './http';
import { endSession, forgetLocalAccount } from './session';
import { eraseWorkspace } from './workspace';

/** It leaves the list last, so that an erase which is cut short is offered again. */
export async function removeFromDevice(key) {
  await eraseWorkspace(key);
  await forgetLocalAccount(key);
}

export async function deleteAccount(proof) {
  const key = currentAccountKey();
  await http.delete('/account', { data: proof, timeout: 120_000 });
  await endSession();
  await removeFromDevice(key);
}
