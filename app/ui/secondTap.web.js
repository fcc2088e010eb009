import { useLayoutEffect, useRef } from 'react';
import { MOMENT_MS, TAP_SPOT } from './theme';

/** Covers the spot that was tapped, and so whatever comes to be there. A key press has no spot. */
export function coverSpot({ nativeEvent: { detail, clientX, clientY } }) {
  if (!detail) return;
  const cover = document.body.appendChild(document.createElement('div'));
  Object.assign(cover.style, {
    position: 'fixed',
    left: `${clientX - TAP_SPOT / 2}px`,
    top: `${clientY - TAP_SPOT / 2}px`,
    width: `${TAP_SPOT}px`,
    height: `${TAP_SPOT}px`,
    zIndex: 2 ** 31 - 1,
    touchAction: 'none',
  });
  // Or the second tap would take the focus from a field that the first has opened.
  cover.onmousedown = (event) => event.preventDefault();
  cover.animate([], MOMENT_MS).onfinish = () => cover.remove();
}

export const SpotCover = () => null;

/** Gives `{ref, isTooSoon}` for a control. The browser itself holds back a tap just after `meaning` has changed. */
export function useTapGuard(meaning) {
  const ref = useRef(null);
  const last = useRef(meaning);
  useLayoutEffect(() => {
    if (last.current !== meaning) ref.current.animate({ pointerEvents: ['none', 'none'] }, MOMENT_MS);
    last.current = meaning;
  }, [meaning]);
  return { ref, isTooSoon: () => false };
}
