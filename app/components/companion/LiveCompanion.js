import random from 'lodash/random.js';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '../../device/haptics';
import { RADIUS, Tap, useT } from '../../ui';
import { Companion } from './Companion';
import { useCompanionName } from './useCompanionName';

/** Each of `companion.replies` with its pose. Neighbours differ, so that every tap shows. */
const REPLIES = [
  ['hello', 'glad'],
  ['page', 'reading'],
  ['listening', 'listening'],
  ['nap', 'resting'],
  ['tickles', 'glad'],
  ['shoulders', 'idle'],
  ['company', 'listening'],
  ['water', 'idle'],
];

/** What the companion says to a tap: `reply` is `{line, pose}` from the first `next()` until `clear()`. */
export function useCompanionReply() {
  const t = useT();
  const [turn, setTurn] = useState(null);
  const clear = useCallback(() => setTurn(null), []);
  const next = () => setTurn(turn === null ? random(REPLIES.length - 1) : (turn + 1) % REPLIES.length);
  const [key, pose] = REPLIES[turn] ?? [];
  return { reply: key && { line: t(`companion.replies.${key}`), pose }, next, clear };
}

/** The companion as something to tap. */
export function LiveCompanion({ pose, size, onPress, style }) {
  const t = useT();
  const name = useCompanionName();

  function respond() {
    haptics.tap();
    onPress();
  }

  return (
    <Tap repeats label={t('companion.sayHello', { name })} onPress={respond} style={[styles.companion, style]}>
      <Companion pose={pose} size={size} />
    </Tap>
  );
}

const styles = StyleSheet.create({ companion: { borderRadius: RADIUS.card } });
