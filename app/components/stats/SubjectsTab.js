import { Card, Columns, useFormat, useT } from '../../ui';
import { Legend, PieChart } from '../../ui/charts';
import { ChartCard } from './ChartCard';
import { useSubjectTotals } from './useSubjectTotals';

export function SubjectsTab({ sessions }) {
  const t = useT();
  const format = useFormat();
  const rows = useSubjectTotals(sessions);
  const title = t('stats.subjects.title');
  return (
    <Columns
      left={
        <ChartCard title={title} sessions={sessions}>
          <PieChart
            label={title}
            slices={rows.map((row) => ({ ...row, value: row.seconds, text: `${row.percent}%` }))}
          />
        </ChartCard>
      }
      right={
        <Card>
          <Legend rows={rows.map((row) => ({ ...row, text: `${format.duration(row.seconds)} · ${row.percent}%` }))} />
        </Card>
      }
    />
  );
}
