import { createListeners, subscribeToAll } from '#domain/listeners.js';
import { sealPin, tryPin } from '#domain/journal/pin.js';
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { newId } from '../device/newId';
import { accountValue } from './account';
import { useDeviceValue } from './deviceValues';

const sealed = accountValue('pin', null);
const listeners = createListeners();

// The hash of the PIN that was entered. It is only in memory, so a start is locked, and so is another account.
let openHash = null;

function openFor(hash) {
  openHash = hash;
  listeners.tell();
}

export const lockJournal = () => openFor(null);

// "inactive" counts too: iOS takes the picture for its app switcher after it.
const lockOnLeaving = once(() => AppState.addEventListener('change', (state) => state !== 'active' && lockJournal()));

export const isJournalLocked = () => sealed.get() !== null && sealed.get().hash !== openHash;

/** Whether `pin` opened the journal. Wrong tries are stored, so that a restart does not end the wait. */
export function unlockJournal(pin) {
  const outcome = tryPin(sealed.get(), pin, Date.now());
  // A full disk must not shut the owner out; the count still holds in memory.
  sealed.set(outcome.sealed).catch(noop);
  if (outcome.opens) {
    lockOnLeaving();
    openFor(outcome.sealed.hash);
  }
  return outcome.opens;
}

/** Sets the PIN, which locks at once, or removes it with null. If that cannot be stored, nothing changes. */
export async function setPin(pin) {
  const before = sealed.get();
  try {
    await sealed.set(pin === null ? null : sealPin(pin, newId()));
  } catch (error) {
    await sealed.set(before).catch(noop);
    throw error;
  }
  return true;
}

const subscribe = subscribeToAll(listeners, sealed);

export const useJournalLocked = () => useSyncExternalStore(subscribe, isJournalLocked);

/** What this device keeps of the PIN, or null when there is none. */
export const useSealedPin = () => useDeviceValue(sealed);
