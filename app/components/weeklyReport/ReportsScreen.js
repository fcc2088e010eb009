import orderBy from 'lodash/orderBy.js';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { dayOf } from '#domain/dates.js';
import { useRecords } from '../../stores/records';
import { Empty, List, Row, Screen, Section, SectionTitle, Stack, useFormat, useT } from '../../ui';
import { GenerateCard } from './GenerateCard';
import { useWeekName } from './useWeekName';

export function ReportsScreen() {
  const t = useT();
  const format = useFormat();
  const weekName = useWeekName();
  const stored = useRecords('weeklyReport');
  const reports = useMemo(() => orderBy(stored, ['data.weekStart', 'data.createdAt'], ['desc', 'desc']), [stored]);

  const made = (at) => t('weeklyReport.made', { day: format.shortDay(dayOf(at)), time: format.time(at) });
  const row = ({ item: { id, data } }) => (
    <Section>
      <Row
        title={weekName(data.weekStart)}
        detail={[data.totalMin && format.duration(data.totalMin * 60), made(data.createdAt)]
          .filter(Boolean)
          .join(' · ')}
        to={`/tools/weekly-report/${id}`}
      />
    </Section>
  );

  return (
    <Screen scroll={false}>
      <List
        data={reports}
        renderItem={row}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={
          <Stack gap={24}>
            <GenerateCard />
            {reports.length > 0 && <SectionTitle>{t('weeklyReport.saved')}</SectionTitle>}
          </Stack>
        }
        ListEmptyComponent={
          <Empty icon="calendar-outline" title={t('weeklyReport.none')} message={t('weeklyReport.noneDetail')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: 8 } });
