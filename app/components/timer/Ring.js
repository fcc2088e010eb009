import { shareDone } from '#domain/timer/timer.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTimer } from '../../stores/timer';
import { useColors, useT } from '../../ui';

// Finer steps could not be seen, and each is a redraw.
const STEPS = 300;

/** How far the round, the break or the time limit has got, drawn around its children. */
export function Ring({ size, resting, children }) {
  const t = useT();
  const colors = useColors();
  const share = useTimer((timer) => Math.floor(shareDone(timer) * STEPS) / STEPS);
  const strokeWidth = Math.max(6, size / 32);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const around = 2 * Math.PI * circle.r;
  return (
    <View
      role="progressbar"
      aria-label={t('timer.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.pressed} />
          <Circle
            {...circle}
            stroke={resting ? colors.goodFill : colors.primaryFill}
            strokeLinecap="round"
            strokeDasharray={[around, around]}
            strokeDashoffset={around * (1 - share)}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
