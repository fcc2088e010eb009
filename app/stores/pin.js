import { createListeners, subscribeToAll } from '#domain/listeners.js';
import { sealPin, tryPin } from '#domain/journal/pin.js';
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { hideFromAppSwitcher } from '../device/appSwitcher';
import { isDeviceOwner } from '../device/biometrics';
import { newId } from '../device/newId';
import { accountValue } from './account';
import { useDeviceValue } from './deviceValues';

/** What this device keeps of the PIN, or null when there is none. */
export const sealedPin = accountValue('pin', null);

/** Whether a face or fingerprint opens it too. It starts off, as a family's phone may know several. */
export const pinOpensByBiometrics = accountValue('pinByBiometrics', false);

const listeners = createListeners();

// The hash of the PIN that was entered. It is only in memory, so a start is locked, and so is another account.
let openHash = null;

function openFor(hash) {
  openHash = hash;
  listeners.tell();
}

export function lockJournal() {
  if (openHash) hideFromAppSwitcher(false);
  openFor(null);
}

// The system may take its picture before the keypad is drawn, so the app stays hidden until it is in front again.
const lockOnLeaving = once(() =>
  AppState.addEventListener('change', (state) =>
    state === 'active' ? hideFromAppSwitcher(openHash !== null) : openFor(null),
  ),
);

function open(hash) {
  lockOnLeaving();
  hideFromAppSwitcher(true);
  openFor(hash);
}

export const isJournalLocked = () => sealedPin.get() !== null && sealedPin.get().hash !== openHash;

/** Whether `secret` is the one that a device value holds sealed. Wrong tries are stored, so a restart ends no wait. */
export function trySealed(value, secret) {
  const outcome = tryPin(value.get(), secret, Date.now());
  // A full disk must not shut the owner out; the count still holds in memory.
  value.set(outcome.sealed).catch(noop);
  return outcome.opens;
}

/** Whether `pin` opened the journal. */
export function unlockJournal(pin) {
  const opens = trySealed(sealedPin, pin);
  if (opens) open(sealedPin.get().hash);
  return opens;
}

export async function unlockJournalByBiometrics(words) {
  const { hash } = sealedPin.get();
  if (pinOpensByBiometrics.get() && (await isDeviceOwner(words))) open(hash);
}

/** Sets the PIN, which locks at once, or removes it with null. If that cannot be stored, nothing changes. */
export async function setPin(pin) {
  const before = sealedPin.get();
  try {
    await sealedPin.set(pin === null ? null : sealPin(pin, newId()));
  } catch (error) {
    await sealedPin.set(before).catch(noop);
    throw error;
  }
  lockJournal();
  if (pin === null) await pinOpensByBiometrics.set(null);
  return true;
}

const subscribe = subscribeToAll(listeners, sealedPin);

export const useJournalLocked = () => useSyncExternalStore(subscribe, isJournalLocked);

export const useSealedPin = () => useDeviceValue(sealedPin);
