import { traceOf } from '#domain/errorTrace.js';
import noop from 'lodash/noop.js';
import { deviceValue, useDeviceValue } from './deviceValues';

const MOST_KEPT = 30;

const log = deviceValue(() => 'errorLog', []);

/** Notes an error on this device, without any of the student's text. `during` is our own word for what was going on. */
export function logError(error, during) {
  const trace = { during, ...traceOf(error) };
  const key = JSON.stringify(trace);
  // One that comes back, as a failing sync does, is counted, so that it does not push the others out.
  const [same] = log.get().filter((entry) => JSON.stringify(entry.trace) === key);
  const entry = { at: new Date().toISOString(), times: (same?.times ?? 0) + 1, trace };
  log.set([...log.get().filter((other) => other !== same), entry].slice(-MOST_KEPT)).catch(noop);
}

/** The errors as `{at, times, trace}`, the latest last. */
export const useErrorLog = () => useDeviceValue(log);
export const clearErrorLog = () => log.set(null);
