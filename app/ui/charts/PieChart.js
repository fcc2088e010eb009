import sumBy from 'lodash/sumBy.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';
import { ChartText, Figure, textOf } from './Figure';
import { around, percent, slicePath } from './geometry';

const RADIUS = 33;
const SMALLEST_LABELLED = 0.06;

/** Slices, `{label, value, color, text?}`, clockwise from the top. Keep `text` short: it is written at the rim. */
export function PieChart({ label, slices }) {
  const { card } = useColors();
  const total = sumBy(slices, 'value');
  const turnAt = (index) => sumBy(slices.slice(0, index), 'value') / total;
  const arcs = slices.map((slice, index) => ({ ...slice, from: turnAt(index), to: turnAt(index + 1) }));

  return (
    <Figure label={label} data={slices} style={styles.figure}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {arcs.map(({ from, to, color }, index) => (
          <Path
            key={index}
            d={slicePath(from, to, RADIUS)}
            fill={color}
            stroke={card}
            strokeWidth={0.7}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {arcs.map((arc, index) => {
        if (arc.to - arc.from < SMALLEST_LABELLED) return null;
        const { x, y } = around((arc.from + arc.to) / 2, 0.42);
        return (
          <View key={index} style={[styles.label, { left: percent(0.5 + x), top: percent(0.5 + y) }]}>
            <ChartText bold tone="text">
              {textOf(arc)}
            </ChartText>
          </View>
        );
      })}
    </Figure>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: 280, aspectRatio: 1, alignSelf: 'center' },
  label: { position: 'absolute', width: 56, height: 56, margin: -28, alignItems: 'center', justifyContent: 'center' },
});
