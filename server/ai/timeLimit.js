import { once } from 'node:events';
import { timedOut } from './errors.js';

/** Five seconds short of the app's own limit, so that the app hears why. */
export const TIME_LIMIT_MS = 25_000;

/** Runs `work(controller)`. At the limit its signal aborts, with the timeout's error as the reason. */
export async function withTimeLimit(work, limitMs = TIME_LIMIT_MS) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(timedOut()), limitMs);
  try {
    return await work(controller);
  } finally {
    clearTimeout(timer);
  }
}

/** Settles as `promise` does, or rejects with the signal's reason if that comes first. */
export async function untilAborted(promise, signal) {
  const aborted = signal.aborted ? Promise.resolve() : once(signal, 'abort');
  return Promise.race([promise, aborted.then(() => signal.throwIfAborted())]);
}
