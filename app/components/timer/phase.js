import { isBreakOver, isLongBreak, isOverLimit } from '#domain/timer/timer.js';

/** The key, under `timer.phases`, of the words for what the timer is doing. */
export function phaseOf(timer) {
  if (timer.status === 'running' && isOverLimit(timer)) return 'timeUp';
  if (timer.status !== 'break') return timer.status;
  return isBreakOver(timer) ? 'breakOver' : isLongBreak(timer) ? 'longBreak' : 'break';
}
