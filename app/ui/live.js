import { NavigationContext } from '@react-navigation/native';
import { Children, createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// A browser reads out a change in a `status`, an `alert` or an `aria-live`. A phone's screen reader has to be told.

const isLive = (props) =>
  props['aria-live'] ? props['aria-live'] !== 'off' : props.role === 'status' || props.role === 'alert';

const InLiveRegion = createContext(false);

/** Has the screen reader say this once it has finished what it is saying. */
export const announce = (words) =>
  Platform.OS === 'web' || AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });

/** The children of a box with these props, so that each Text among them knows whether it is in a live region. */
export const withLiveRegion = (props, children) =>
  isLive(props) ? <InLiveRegion value>{children}</InLiveRegion> : children;

/** Reads out a live Text as it appears or changes on the screen in front. Gives the props to draw it with. */
export function useReadOut(props, children) {
  const navigation = useContext(NavigationContext);
  const live = (useContext(InLiveRegion) || isLive(props)) && Platform.OS !== 'web';
  const plain = (child) => typeof child !== 'object';
  const words = live && (props['aria-label'] ?? Children.toArray(children).filter(plain).join(''));
  useEffect(() => {
    if (words && navigation?.isFocused() !== false) announce(words);
  }, [words, navigation]);
  // Android would otherwise say it twice.
  return live ? { ...props, 'aria-live': undefined } : props;
}
