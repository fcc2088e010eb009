/** The lengths that the exam clock offers. Every prompt of the bank has one of them. */
export const CLOCK_MINUTES = [10, 15, 20, 25, 30, 40];

/**
 * An exam clock is `{minutes, startedAt, stoppedAt?}`, in milliseconds of the wall clock, so it runs on while the app
 * is closed. It never locks the editor: `secondsLeft` just stays at 0.
 */
export function readClock({ minutes, startedAt, stoppedAt }, now) {
  const secondsUsed = Math.max(0, Math.floor(((stoppedAt ?? now) - startedAt) / 1000));
  return { secondsUsed, secondsLeft: Math.max(0, minutes * 60 - secondsUsed) };
}
