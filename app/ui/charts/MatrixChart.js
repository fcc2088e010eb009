import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Stack } from '../Card';
import { useColors } from '../theme';
import { ChartText, Figure } from './Figure';
import { percent, spread } from './geometry';
import { Badge, BADGE } from './Legend';

/** Where a value stands, 0 to 1, within its half of an axis that is cut at `split`. */
function withinHalf(value, split, values) {
  const [from, to] = value >= split ? [split, Math.max(...values)] : [Math.min(...values), split];
  return to > from ? (value - from) / (to - from) : 0;
}

const Titles = ({ quadrants }) => (
  <View style={styles.titles}>
    {quadrants.map(({ label }) => (
      <ChartText key={label} bold center style={styles.title}>
        {label}
      </ChartText>
    ))}
  </View>
);

/**
 * A 2×2 grid cut at `split`, `{x, y}`. `quadrants` are `{label, points}` in reading order from the top left, and a
 * point is `{number, label, x, y, color}`. Points show as numbers, so put a Legend with the same numbers beside it.
 */
export function MatrixChart({ label, quadrants, split }) {
  const { raised, border } = useColors();
  const all = quadrants.flatMap(({ points }) => points);
  const [xs, ys] = [all.map(({ x }) => x), all.map(({ y }) => y)];
  const corners = quadrants.map((_, at) => ({ left: (at % 2) / 2, top: Math.floor(at / 2) / 2 }));
  const placed = quadrants.flatMap(({ points }, at) =>
    spread(
      points.map((point) => ({ ...point, x: withinHalf(point.x, split.x, xs), y: withinHalf(point.y, split.y, ys) })),
    ).map(({ x, y, ...point }) => ({
      ...point,
      place: { left: percent(corners[at].left + x / 2), top: percent(corners[at].top + (1 - y) / 2) },
    })),
  );
  const filled = quadrants.filter(({ points }) => points.length);
  const data = filled.map(({ label, points }) => ({ label, text: points.map((point) => point.label).join(', ') }));

  return (
    <Figure label={label} data={data} style={styles.figure}>
      <Stack gap={6}>
        <Titles quadrants={quadrants.slice(0, 2)} />
        <View style={styles.grid}>
          <Svg width="100%" height="100%">
            {corners.map(({ left, top }, at) => (
              <Rect
                key={at}
                x={percent(left + 0.005)}
                y={percent(top + 0.005)}
                width="49%"
                height="49%"
                rx={8}
                fill={raised}
                stroke={border}
              />
            ))}
          </Svg>
          {placed.map(({ number, color, place }) => (
            <Badge key={number} number={number} color={color} style={[styles.badge, place]} />
          ))}
        </View>
        <Titles quadrants={quadrants.slice(2)} />
      </Stack>
    </Figure>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  titles: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  grid: { height: 272 },
  badge: { position: 'absolute', margin: -BADGE / 2 },
});
