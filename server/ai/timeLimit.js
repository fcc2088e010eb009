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

/** Runs `work(signal)`, with a signal that aborts when `outer` does, if there is one, or after `limitMs`. */
export const withShorterLimit = (work, limitMs, outer) =>
  withTimeLimit((controller) => work(AbortSignal.any([controller.signal, outer].filter(Boolean))), limitMs);

/** Gives what `promise` gives, or rejects with the signal's reason if that comes first. */
export function untilAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    const abort = () => reject(signal.reason);
    if (signal.aborted) abort();
    signal.addEventListener('abort', abort);
    Promise.resolve(promise)
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', abort));
  });
}
