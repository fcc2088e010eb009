import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

const AFTER_LAYOUT_MS = 150;

/** How much of the entry's end stays in view above its reflection. */
const GLIMPSE = 110;

/**
 * A reflection grows upwards from the foot of the screen and can be taller than it, so this scrolls to the beginning of
 * one that opens. It returns the `onLayout` for that reflection.
 */
export function useReveal({ listRef, rows, openId, reflectionId }) {
  const topInRow = useRef(0);

  const reveal = useEffectEvent(() => {
    const index = rows.findIndex(({ id }) => id === openId);
    const viewOffset = Math.max(0, topInRow.current - GLIMPSE);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 1, viewOffset, animated: false });
  });

  useEffect(() => {
    if (!reflectionId) return;
    const timeout = setTimeout(() => reveal(), AFTER_LAYOUT_MS);
    return () => clearTimeout(timeout);
  }, [reflectionId]);

  return useCallback(({ nativeEvent }) => void (topInRow.current = nativeEvent.layout.y), []);
}
