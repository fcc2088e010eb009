import { afterSayingOk, gravest } from '#domain/journal/concern.js';
import { createListeners } from '#domain/listeners.js';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { logError } from '../../stores/errorLog';

// What the server and the student have said of a text is kept in memory alone, so that it leaves no trace.
const serverLevels = new Map();
const answeredOk = new Set();
const listeners = createListeners();
let check;

/** A text that could not be checked is never taken for a harmless one. */
const unchecked = (text) => (text?.trim() ? 'unclear' : 'none');

/** The patterns are large, so they are not part of the app's start. A load that failed is tried again the next time. */
async function loadCheck() {
  check = await import('#domain/journal/crisis.js').then(
    ({ concernOf }) => concernOf,
    (error) => {
      logError(error, 'loading');
      return unchecked;
    },
  );
  listeners.tell();
}

/** The level of concern in what the student has just saved: "clear", "unclear" or "none". It needs no network. */
export async function checkConcern(...texts) {
  // Writing the same words again is a new occasion.
  for (const text of texts) answeredOk.delete(text);
  await loadCheck();
  return gravest(texts.map((text) => check(text)));
}

/** Takes in the server's second opinion, from the `result` of an AI call about `text`. */
export function noteAnswer(text, result) {
  if (result?.crisis || result?.concern) serverLevels.set(text, result.crisis ? 'clear' : 'unclear');
  listeners.tell();
}

export function sayOk(text) {
  answeredOk.add(text);
  listeners.tell();
}

/** Whether the student answered the message about this text with "I'm OK". An AI call sends it as `saidOk`. */
export const saidOk = (text) => answeredOk.has(text);

/** Loads the check as a screen opens, so that it is there if the network then goes. */
export function useConcernCheck() {
  useEffect(() => void loadCheck(), []);
  return useSyncExternalStore(listeners.subscribe, () => check);
}

/** A text's level, with what the server and the student have since said of it. Undefined until the check has loaded. */
export function useConcern(text) {
  const concernOf = useConcernCheck();
  const onDevice = useMemo(() => concernOf?.(text), [concernOf, text]);
  return useSyncExternalStore(listeners.subscribe, () => {
    const level = onDevice && gravest([onDevice, serverLevels.get(text)]);
    return saidOk(text) ? afterSayingOk(level) : level;
  });
}
