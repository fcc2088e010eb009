import { timeAt } from '#domain/dates.js';
import { toMinutes } from '#domain/numbers.js';
import { secondsByHour } from '#domain/stats/totals.js';
import maxBy from 'lodash/maxBy.js';
import { useMemo } from 'react';
import { Text, useFormat, useLayout, useT } from '../../ui';
import { BarChart } from '../../ui/charts';
import { ChartCard } from './ChartCard';

// No zone changes its clocks on this day, so it has all 24 hours to name.
const PLAIN_DAY = '2026-01-15';

export function HourlyTab({ sessions }) {
  const t = useT();
  const format = useFormat();
  const { wide } = useLayout();
  const bars = useMemo(
    () =>
      secondsByHour(sessions).map((seconds, hour) => ({
        label: t('stats.hourly.hour', { hour }),
        name: format.time(timeAt(PLAIN_DAY, `${String(hour).padStart(2, '0')}:00`)),
        value: toMinutes(seconds),
        text: format.duration(seconds),
        quiet: seconds === 0,
      })),
    [sessions, format, t],
  );
  const peak = maxBy(bars, 'value');

  return (
    <ChartCard title={t('stats.hourly.title')} sessions={sessions}>
      <BarChart label={t('stats.hourly.title')} bars={bars} height={wide ? 280 : 200} />
      <Text variant="callout">{t('stats.hourly.peak', { hour: peak.name, time: peak.text })}</Text>
    </ChartCard>
  );
}
