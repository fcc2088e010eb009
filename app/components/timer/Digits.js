import { digitsOf, faceSeconds } from '#domain/timer/timer.js';
import { useTimer } from '../../stores/timer';
import { Text } from '../../ui';

export const faceOf = (timer) => (timer.status === 'idle' ? '' : digitsOf(faceSeconds(timer)));

/** The only part of the app that is drawn every second. */
export const Digits = (props) => (
  <Text tabular role="timer" {...props}>
    {useTimer(faceOf)}
  </Text>
);
