import { digitsOf, faceSeconds, isBreakOver, isLongBreak, isOverLimit } from '#domain/timer/timer.js';
import { useTimer } from '../../stores/timer';
import { Text } from '../../ui';

export const faceOf = (timer) => (timer.status === 'idle' ? '' : digitsOf(faceSeconds(timer)));

/** The only part of the app that is drawn every second. */
export const Digits = (props) => (
  <Text tabular role="timer" {...props}>
    {useTimer(faceOf)}
  </Text>
);

/** The key, under `timer.phases`, of the words for what the timer is doing. */
export function phaseOf(timer) {
  if (timer.status === 'running' && isOverLimit(timer)) return 'timeUp';
  if (timer.status !== 'break') return timer.status;
  return isBreakOver(timer) ? 'breakOver' : isLongBreak(timer) ? 'longBreak' : 'break';
}
