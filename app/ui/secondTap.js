import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOMENT_MS, TAP_SPOT } from './theme';

const host = {};

/** Covers the spot that was tapped, and so whatever comes to be there. A screen reader's press has no spot. */
export function coverSpot(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX != null) host.setSpot?.({ left: pageX - TAP_SPOT / 2, top: pageY - TAP_SPOT / 2 });
}

/** Draws that cover. It goes last in the window, above dialogs. */
export function SpotCover() {
  const [spot, setSpot] = useState(null);
  useEffect(() => void Object.assign(host, { setSpot }), []);
  useEffect(() => {
    const timeout = spot && setTimeout(() => setSpot(null), MOMENT_MS);
    return () => clearTimeout(timeout);
  }, [spot]);
  // A phone drops a view that draws nothing, unless told not to.
  return spot && <View testID="spot-cover" collapsable={false} style={[styles.cover, spot]} />;
}

/**
 * Gives `{ref, isTooSoon(event)}` for a control. A touch is too soon just after `meaning` has changed, and just after
 * the touch before it, which the system can deliver before the cover is drawn.
 */
export function useTapGuard(meaning) {
  const last = useRef({ meaning, changedAt: -Infinity, touchedAt: -Infinity });
  useLayoutEffect(() => {
    if (last.current.meaning !== meaning) Object.assign(last.current, { meaning, changedAt: performance.now() });
  }, [meaning]);

  function isTooSoon(event) {
    const { pageX, timestamp } = event?.nativeEvent ?? {};
    if (pageX == null) return false;
    const { changedAt, touchedAt } = last.current;
    if (performance.now() - changedAt < MOMENT_MS || timestamp - touchedAt < MOMENT_MS) return true;
    last.current.touchedAt = timestamp;
    return false;
  }
  return { isTooSoon };
}

const styles = StyleSheet.create({ cover: { position: 'absolute', width: TAP_SPOT, height: TAP_SPOT } });
