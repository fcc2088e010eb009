import { addDays, addMonths, monthGrid, monthOf, weekOf } from '#domain/dates.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Inline } from './Card';
import { useFormat } from './format';
import { useT } from './i18n';
import { Tap } from './Tap';
import { Text } from './Text';
import { RADIUS, TOUCH, useColors } from './theme';
import { useToday } from './useToday';

// Opacities of the blue. The page's text colour keeps its contrast on each, in light and in dark.
const SHADES = ['26', '4D', '80', 'B3'];

/**
 * The month that holds the day `month`, Monday first. `describe(day)` may give `{shade, label, mark}`: a shade from
 * 0 to 1, words to add to the day's accessible name, and something to draw under its number. Days outside
 * `range` are dimmed, and those of the months beside it are shown where they are inside `range`.
 */
export function MonthGrid({ month, onMonthChange, range, selected, onSelect, describe }) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const today = useToday();
  const weeks = useMemo(() => monthGrid(month), [month]);
  const monday = weekOf(monthOf(month).from).from;
  const ifInRange = (day) => (range && day >= range.from && day <= range.to ? day : null);
  const turn = (months) => () => onMonthChange(addMonths(month, months));

  function cell(day, column) {
    if (!day) return <View key={column} style={styles.cell} />;
    const { shade, label, mark } = describe?.(day) ?? {};
    const level = SHADES[Math.min(SHADES.length, Math.ceil(shade * SHADES.length)) - 1];
    const look = {
      backgroundColor: level ? colors.primaryFill + level : 'transparent',
      borderColor: day === selected ? colors.text : day === today ? colors.border : 'transparent',
    };
    const name = label ? `${format.longDay(day)}, ${label}` : format.longDay(day);
    const outside = range && (day < range.from || day > range.to);
    const Box = onSelect ? Tap : View;
    const role = onSelect
      ? { label: name, disabled: outside, onPress: () => onSelect(day), 'aria-pressed': day === selected }
      : { accessible: true, role: 'img', 'aria-label': name };
    return (
      <Box key={day} {...role} style={[styles.cell, styles.day, look]}>
        <Text tabular variant="callout" bold={day === today} maxScale={1.4}>
          {String(Number(day.slice(8)))}
        </Text>
        {mark}
      </Box>
    );
  }

  return (
    <View style={styles.grid}>
      <Inline spread>
        {onMonthChange && (
          <IconButton repeats icon="chevron-back" label={t('common.previousMonth')} onPress={turn(-1)} />
        )}
        <Text heading center variant="headline" style={styles.name}>
          {format.month(month)}
        </Text>
        {onMonthChange && <IconButton repeats icon="chevron-forward" label={t('common.nextMonth')} onPress={turn(1)} />}
      </Inline>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((_, column) => (
          <Text key={column} center variant="caption" tone="secondary" maxScale={1.2} style={styles.cell}>
            {format.weekday(addDays(monday, column))}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => cell(day ?? ifInRange(addDays(monday, row * 7 + column)), column))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  name: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: { width: `${100 / 7 - 0.8}%`, marginHorizontal: '0.39%' },
  day: {
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
});
