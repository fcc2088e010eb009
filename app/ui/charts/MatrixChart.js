import chunk from 'lodash/chunk.js';
import orderBy from 'lodash/orderBy.js';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { RADIUS, useColors } from '../theme';
import { ChartText, Figure } from './Figure';
import { withinHalf } from './geometry';

const DOT = 12;

/** Each point has a line of its own, the highest first, so that no name can cover another. */
function Quadrant({ label, points }) {
  const { raised } = useColors();
  const lines = orderBy(points, 'y', 'desc');
  const space = (share) => <View style={{ flexGrow: share }} />;
  return (
    <View style={styles.quadrant}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Rect width="100%" height="100%" rx={RADIUS.button} fill={raised} />
        </Svg>
      </View>
      <View style={styles.inside}>
        <ChartText bold center style={styles.title}>
          {label}
        </ChartText>
        {lines.map((point, at) => (
          <Fragment key={at}>
            {space((lines[at - 1]?.y ?? 1) - point.y)}
            <View style={styles.line}>
              {space(point.x)}
              <View style={styles.dot}>
                <Svg width={DOT} height={DOT}>
                  <Circle cx={DOT / 2} cy={DOT / 2} r={DOT / 2} fill={point.color} />
                </Svg>
              </View>
              <ChartText tone="text" numberOfLines={1}>
                {point.label}
              </ChartText>
              {space(1 - point.x)}
            </View>
          </Fragment>
        ))}
        {space(lines[lines.length - 1]?.y ?? 1)}
      </View>
    </View>
  );
}

/**
 * A 2×2 grid cut at `split`, `{x, y}`. `quadrants` are `{label, points}` in reading order from the top left, and a
 * point is `{label, x, y, color}`. A long name is cut short, so put a Legend beside it.
 */
export function MatrixChart({ label, quadrants, split }) {
  const all = quadrants.flatMap(({ points }) => points);
  const along = (axis, point) =>
    withinHalf(
      point[axis],
      split[axis],
      all.map((other) => other[axis]),
    );
  const place = (point) => ({ ...point, x: along('x', point), y: along('y', point) });
  const data = quadrants
    .filter(({ points }) => points.length)
    .map(({ label, points }) => ({ label, text: points.map((point) => point.label).join(', ') }));

  return (
    <Figure label={label} data={data} style={styles.figure}>
      {chunk(quadrants, 2).map((pair, row) => (
        <View key={row} style={styles.pair}>
          {pair.map((quadrant) => (
            <Quadrant key={quadrant.label} label={quadrant.label} points={quadrant.points.map(place)} />
          ))}
        </View>
      ))}
    </Figure>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 4 },
  pair: { flexDirection: 'row', gap: 4 },
  quadrant: { flex: 1, minWidth: 0 },
  inside: { flexGrow: 1, minHeight: 140, padding: 8 },
  title: { marginBottom: 6 },
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: 1 },
  dot: { marginRight: 5 },
});
