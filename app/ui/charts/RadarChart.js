import range from 'lodash/range.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon } from 'react-native-svg';
import { Stack } from '../Card';
import { useTextScale } from '../layout';
import { Text, TYPE } from '../Text';
import { useColors } from '../theme';
import { Figure } from './Figure';
import { around, fitsIn, percent } from './geometry';
import { Badge, BADGE, Legend } from './Legend';

// Sizes are in units of the drawing, which is 100 high. Names need room at the sides, and numbers do not.
const RADIUS = 37;
const NAMES_AT = 40;
const WIDTHS = { named: 140, numbered: 100 };
const RINGS = 5;
const WIDEST = 440;
// A name above or below has one line of 10 units, so its em may be no more than about 7.5 of them.
const FEWEST_EMS_PER_UNIT = 0.13;

/** The box beside an axis's tip that its name may fill. */
function boxAt(turn) {
  const { x, y } = around(turn, NAMES_AT);
  const half = WIDTHS.named / 2;
  if (Math.abs(x) < 1) {
    const top = y < 0 ? 0 : 50 + NAMES_AT;
    return { left: half - 35, width: 70, top, height: 50 - NAMES_AT, align: 'center', lines: 1 };
  }
  const width = half - Math.abs(x);
  return {
    left: x > 0 ? half + x : 0,
    width,
    top: 40 + y * 1.1,
    height: 20,
    align: x > 0 ? 'left' : 'right',
    lines: 2,
  };
}

const fits = (name, { width, lines }, emsPerUnit) => fitsIn(name, width * emsPerUnit, lines);

function Name({ box, children }) {
  const across = (units) => percent(units / WIDTHS.named);
  const place = { left: across(box.left), width: across(box.width), top: `${box.top}%`, height: `${box.height}%` };
  return (
    <View style={[styles.name, place]}>
      <Text variant="footnote" style={{ textAlign: box.align }}>
        {children}
      </Text>
    </View>
  );
}

/**
 * Three or more axes, `{label, value, text?, color?}`, from 0 to `max`, over a legend of their values. Names that
 * would not fit around it give way to numbers. `legend={false}` leaves the legend out unless the numbers need it.
 */
export function RadarChart({ label, axes, max, legend = true }) {
  const colors = useColors();
  const scale = Math.max(1, useTextScale()) * useWindowDimensions().fontScale;
  const [room, setRoom] = useState(300);
  const turns = axes.map((_, index) => index / axes.length);
  const emsPerUnit = Math.min(room, WIDEST) / WIDTHS.named / (TYPE.footnote.size * scale);
  const named =
    emsPerUnit > FEWEST_EMS_PER_UNIT && axes.every((axis, at) => fits(axis.label, boxAt(turns[at]), emsPerUnit));
  const width = named ? WIDTHS.named : WIDTHS.numbered;
  const outline = (points) => points.map(({ x, y }) => `${x},${y}`).join(' ');
  const tips = (share) => turns.map((turn) => around(turn, RADIUS * share));
  const marks = axes.map(({ value }, at) => around(turns[at], (RADIUS * value) / max));

  return (
    <Stack onLayout={({ nativeEvent }) => nativeEvent.layout.width && setRoom(nativeEvent.layout.width)}>
      <Figure label={label} data={axes} style={[styles.figure, named ? styles.named : styles.numbered]}>
        <Svg width="100%" height="100%" viewBox={`${-width / 2} -50 ${width} 100`}>
          <G fill="none" stroke={colors.secondary} strokeOpacity={0.4} strokeWidth={0.35}>
            {range(1, RINGS + 1).map((ring) => (
              <Polygon key={ring} points={outline(tips(ring / RINGS))} />
            ))}
            {tips(1).map(({ x, y }, at) => (
              <Line key={at} x1={0} y1={0} x2={x} y2={y} />
            ))}
          </G>
          <Polygon
            points={outline(marks)}
            fill={colors.primaryFill}
            fillOpacity={0.25}
            stroke={colors.primaryFill}
            strokeWidth={0.8}
            strokeLinejoin="round"
          />
          {marks.map(({ x, y }, at) => (
            <Circle key={at} cx={x} cy={y} r={1.6} fill={axes[at].color ?? colors.primaryFill} />
          ))}
        </Svg>
        {axes.map((axis, at) => {
          const { x, y } = around(turns[at], 0.44);
          const place = { left: percent(0.5 + x), top: percent(0.5 + y) };
          return named ? (
            <Name key={at} box={boxAt(turns[at])}>
              {axis.label}
            </Name>
          ) : (
            <Badge key={at} number={at + 1} color={axis.color} style={[styles.badge, place]} />
          );
        })}
      </Figure>
      {(legend || !named) && <Legend rows={named ? axes : axes.map((axis, at) => ({ ...axis, number: at + 1 }))} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', alignSelf: 'center' },
  named: { maxWidth: WIDEST, aspectRatio: WIDTHS.named / 100 },
  numbered: { maxWidth: 300, aspectRatio: 1 },
  name: { position: 'absolute', justifyContent: 'center' },
  badge: { position: 'absolute', margin: -BADGE / 2 },
});
