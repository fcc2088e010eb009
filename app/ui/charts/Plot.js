import chunk from 'lodash/chunk.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Stack } from '../Card';
import { useColors } from '../theme';
import { ChartText, Figure, textOf, useChartEm } from './Figure';
import { fitsIn, percent, roundTop } from './geometry';
import { Legend } from './Legend';

const MOST_LABELS = 8;
const LABEL_BOX = 40;
const TICK_BOX = 24;
const LABEL_GAP = 2;

/** Every label, or when they are `crowded` those of the two `ends`, or one for each quarter. */
function Labels({ data, crowded, ends }) {
  if (crowded && ends && data.length > 1) {
    return (
      <View style={[styles.labels, styles.ends]}>
        <ChartText>{data[0].label}</ChartText>
        <ChartText>{data[data.length - 1].label}</ChartText>
      </View>
    );
  }
  const groups = chunk(data, crowded ? Math.ceil(data.length / 4) : 1);
  return (
    <View style={styles.labels}>
      {groups.map((group, index) => (
        <ChartText key={index} numberOfLines={2} center={groups.length === data.length} style={{ flex: group.length }}>
          {group[0].label}
        </ChartText>
      ))}
    </View>
  );
}

/**
 * What bar and line charts share: the scale, the labels and the text alternative. `draw` gets the entries that have a
 * value, each with its `index` and its `x` and `y` as fractions of the plot. `showValues` writes each value at its mark
 * in place of a scale, and `tick` words the scale. With `everyLabel` too, no entry goes unnamed: where words would collide,
 * the marks are numbered, and a legend gives their labels and values.
 */
export function Plot({ label, data, min = 0, max, height = 160, showValues, everyLabel, tick = String, ends, draw }) {
  const { border } = useColors();
  const em = useChartEm();
  const [width, setWidth] = useState(280);
  const room = (width / data.length - LABEL_GAP) / em;
  const crowded = data.length > MOST_LABELS || !data.every((entry) => fitsIn(entry.label, room, 2));
  const valuesFit = data.every((entry) => fitsIn(textOf(entry), room, 1));
  const numbered = everyLabel && (crowded || !valuesFit) && data.map((entry, at) => ({ ...entry, number: at + 1 }));
  const present = data.map((entry, index) => ({ ...entry, index })).filter(({ value }) => value != null);
  const highest = Math.max(min + 1, ...present.map(({ value }) => value));
  const top = max ?? (showValues ? highest : roundTop(highest));
  const marks = present.map((entry) => ({
    ...entry,
    x: (entry.index + 0.5) / data.length,
    y: (top - entry.value) / (top - min),
  }));
  // The margin keeps the marks at the very top and bottom whole.
  const [margin, canvas] = [6, height + 12];
  const yAt = (fraction) => margin + fraction * height;

  const figure = (
    <Figure label={label} data={present.filter(({ quiet }) => !quiet)} style={styles.figure}>
      {!showValues && (
        <View style={[styles.scale, { height: height + TICK_BOX, marginTop: margin - TICK_BOX / 2 }]}>
          {[top, (top + min) / 2, min].map((value) => (
            <View key={value} style={styles.tick}>
              <ChartText numberOfLines={1}>{tick(value)}</ChartText>
            </View>
          ))}
        </View>
      )}
      <View
        style={[styles.plot, showValues && styles.headroom]}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={canvas}>
          {(showValues ? [1] : [0, 0.5, 1]).map((level) => (
            <Line key={level} x1="0" x2="100%" y1={yAt(level)} y2={yAt(level)} stroke={border} />
          ))}
          {draw(marks, yAt)}
        </Svg>
        {showValues &&
          (valuesFit || !numbered) &&
          marks.map((mark) => (
            <View
              key={mark.index}
              style={[
                styles.value,
                { left: percent(mark.index / data.length), width: percent(1 / data.length) },
                { top: yAt(mark.y) - LABEL_BOX - 5 },
              ]}
            >
              <ChartText center tone="text">
                {textOf(mark)}
              </ChartText>
            </View>
          ))}
        {numbered ? (
          <Labels data={numbered.map(({ number }) => ({ label: String(number) }))} />
        ) : (
          <Labels data={data} crowded={crowded} ends={ends} />
        )}
      </View>
    </Figure>
  );
  if (!everyLabel) return figure;
  return (
    <Stack>
      {figure}
      {numbered && <Legend rows={numbered} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', gap: 6, paddingTop: 6 },
  scale: { justifyContent: 'space-between', alignItems: 'flex-end' },
  tick: { height: TICK_BOX, justifyContent: 'center' },
  plot: { flex: 1 },
  headroom: { marginTop: 16 },
  value: { position: 'absolute', height: LABEL_BOX, justifyContent: 'flex-end' },
  labels: { flexDirection: 'row' },
  ends: { justifyContent: 'space-between', gap: 12 },
});
