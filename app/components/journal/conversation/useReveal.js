import { useEffect, useEffectEvent, useMemo, useRef } from 'react';

const AFTER_LAYOUT_MS = 150;

/** How much of the entry's end stays in view above its reflection. */
const GLIMPSE = 110;

/**
 * A reflection grows upwards from the foot of the screen and can be taller than it, so this scrolls to the beginning of
 * one that opens. It returns the `onLayout` for each `entry`, by its id, and for that `reflection`.
 */
export function useReveal({ listRef, days, openId, reflectionId }) {
  const entryTops = useRef(new Map());
  const topInEntry = useRef(0);

  const reveal = useEffectEvent(() => {
    const index = days.findIndex(({ entries }) => entries.some(({ id }) => id === openId));
    const viewOffset = Math.max(0, (entryTops.current.get(openId) ?? 0) + topInEntry.current - GLIMPSE);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 1, viewOffset, animated: false });
  });

  useEffect(() => {
    if (!reflectionId) return;
    const timeout = setTimeout(() => reveal(), AFTER_LAYOUT_MS);
    return () => clearTimeout(timeout);
  }, [reflectionId]);

  return useMemo(
    () => ({
      entry: (id, { nativeEvent }) => void entryTops.current.set(id, nativeEvent.layout.y),
      reflection: ({ nativeEvent }) => void (topInEntry.current = nativeEvent.layout.y),
    }),
    [],
  );
}
