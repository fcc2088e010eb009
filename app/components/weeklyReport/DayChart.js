import { addDays } from '#domain/dates.js';
import { Stack, Text, useFormat, useT } from '../../ui';
import { BarChart } from '../../ui/charts';

/** A week's minutes, with a bar for each day from Monday. */
export function DayChart({ weekStart, dayMinutes }) {
  const t = useT();
  const format = useFormat();
  const bars = dayMinutes.map((minutes, index) => ({
    label: format.weekday(addDays(weekStart, index)),
    value: minutes,
    text: format.duration(minutes * 60),
  }));
  const label = t('weeklyReport.byDay');
  return (
    <Stack gap={6}>
      <Text variant="footnote" tone="secondary">
        {label}
      </Text>
      <BarChart label={label} bars={bars} height={120} />
    </Stack>
  );
}
