import Animated from 'react-native-reanimated';
import { MOTIONS } from './motions';

export { useReducedMotion as useReducedMotionAtLaunch } from 'react-native-reanimated';

/** A view that repeats one of the `MOTIONS`. */
export const Moving = ({ motion, style, children }) => (
  <Animated.View style={[style, MOTIONS[motion]]}>{children}</Animated.View>
);
