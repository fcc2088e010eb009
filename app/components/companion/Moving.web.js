import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { StyleSheet, View } from 'react-native';
import { MOTIONS } from './motions';

// A browser has CSS animations of its own, and Reanimated would be a quarter of the script.

export const useReducedMotionAtLaunch = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

const cssOf = (steps) =>
  steps
    .flatMap(Object.entries)
    .map(([name, value]) => `${name}(${value})`)
    .join(' ');

const styleOf = memoize((motion) => {
  const { animationName, ...timing } = MOTIONS[motion];
  const frames = mapValues(animationName, ({ transform, opacity }) => ({
    opacity,
    transform: transform && cssOf(transform),
  }));
  return StyleSheet.create({ motion: { ...timing, animationKeyframes: [frames] } }).motion;
});

export const Moving = ({ motion, style, children }) => (
  <View style={[style, motion && styleOf(motion)]}>{children}</View>
);
