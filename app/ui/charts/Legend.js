import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '../Card';
import { Text } from '../Text';
import { useColors } from '../theme';
import { ChartText, textOf } from './Figure';

export const BADGE = 28;

/** Stands in a chart for a name that would not fit there. */
export function Badge({ number, color, style }) {
  const { raised, border } = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: raised, borderColor: color ?? border }, style]}>
      <ChartText bold tone="text" maxScale={1.1}>
        {String(number)}
      </ChartText>
    </View>
  );
}

/** The full name and value of each `{label, value, text?, color?, number?}` of a chart. */
export function Legend({ rows }) {
  return (
    <Stack role="list" gap={10}>
      {rows.map((row, index) => (
        <Inline key={index} accessible role="listitem" gap={10}>
          {row.number ? (
            <Badge number={row.number} color={row.color} />
          ) : (
            row.color && <View style={[styles.dot, { backgroundColor: row.color }]} />
          )}
          <View style={styles.words}>
            <Text>{row.label}</Text>
            <Text tabular tone="secondary">
              {textOf(row)}
            </Text>
          </View>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE / 2,
    borderWidth: 2.5,
  },
  dot: { width: 12, height: 12, borderRadius: 6 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
