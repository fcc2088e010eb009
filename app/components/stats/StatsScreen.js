import { sessionsInRange } from '#domain/sessions/range.js';
import { periodAt } from '#domain/stats/period.js';
import { useMemo, useState } from 'react';
import { useRecords } from '../../stores/records';
import { Screen, Segments, Stack, useT, useToday } from '../../ui';
import { CalendarTab } from './CalendarTab';
import { HourlyTab } from './HourlyTab';
import { MatrixTab } from './MatrixTab';
import { NoSessions } from './ChartCard';
import { RadarTab } from './RadarTab';
import { RangePicker } from './RangePicker';
import { SubjectsTab } from './SubjectsTab';

const TABS = { calendar: CalendarTab, hourly: HourlyTab, subjects: SubjectsTab, radar: RadarTab, matrix: MatrixTab };
const NAMES = Object.keys(TABS);

export function StatsScreen({ route, navigation }) {
  const t = useT();
  const today = useToday();
  const all = useRecords('session');
  const [chosen, setPeriod] = useState(null);
  const period = useMemo(() => chosen ?? periodAt('month', today), [chosen, today]);
  const sessions = useMemo(() => sessionsInRange(all, period), [all, period]);
  const tab = NAMES.includes(route.params?.tab) ? route.params.tab : NAMES[0];
  const Tab = TABS[tab];
  // The calendar names and turns the month itself, so it stays when the month is empty.
  const isMonthGrid = tab === 'calendar' && period.unit === 'month';

  return (
    <Screen wide refreshes>
      <Stack gap={8}>
        <Segments
          tabs
          label={t('tabs.stats')}
          options={NAMES.map((value) => ({ value, label: t(`stats.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
        <RangePicker period={period} onChange={setPeriod} steps={!isMonthGrid} />
      </Stack>
      {sessions.length || isMonthGrid ? (
        <Tab sessions={sessions} period={period} onPeriodChange={setPeriod} />
      ) : (
        <NoSessions />
      )}
    </Screen>
  );
}
