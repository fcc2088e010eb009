import { useMemo, useRef } from 'react';

/** How much of the entry's end stays in view above its reflection. */
const GLIMPSE = 96;

/** The list reports its offset late, so a first scroll can fall short. The second starts from a known one. */
const PASSES = 2;
const BETWEEN_PASSES_MS = 60;

const measure = (view) =>
  new Promise((resolve) => view.measureInWindow((_x, top, _width, height) => resolve({ top, height })));

/** How far down `box` must move to begin inside `frame`, with as much of it in view as can be. */
function shiftFor(box, frame) {
  const toBeginning = frame.top + Math.min(GLIMPSE, frame.height / 6) - box.top;
  const toEnd = frame.top + frame.height - (box.top + box.height);
  return Math.max(toBeginning, Math.min(0, toEnd));
}

/**
 * A reflection grows upwards from the foot of the upturned list and can be taller than it, so `reveal(viewRef)` scrolls
 * to the beginning of one that opens. `frameRef` is for a view around the list, and `onScroll` for the list.
 */
export function useReveal(listRef) {
  const frameRef = useRef(null);
  const offset = useRef(0);

  return useMemo(() => {
    async function reveal(viewRef) {
      for (let pass = 0; pass < PASSES && viewRef.current; pass++) {
        const shift = shiftFor(...(await Promise.all([measure(viewRef.current), measure(frameRef.current)])));
        if (Math.abs(shift) >= 1) {
          offset.current = Math.max(0, offset.current + shift);
          listRef.current?.scrollToOffset({ offset: offset.current, animated: false });
        }
        await new Promise((resolve) => setTimeout(resolve, BETWEEN_PASSES_MS));
      }
    }
    return { frameRef, reveal, onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y) };
  }, [listRef]);
}
