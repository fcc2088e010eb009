import { matrixOf, QUADRANTS } from '#domain/stats/depth.js';
import { Card, Columns, Stack, Text, useFormat, useT } from '../../ui';
import { Legend, MatrixChart } from '../../ui/charts';
import { ChartCard } from './ChartCard';
import { useSubjectTotals } from './useSubjectTotals';

export function MatrixTab({ sessions }) {
  const t = useT();
  const format = useFormat();
  const { medians, rows } = matrixOf(useSubjectTotals(sessions));
  const wordsOf = ({ seconds, depth }) => ({ time: format.duration(seconds), depth: depth.toFixed(1) });
  const points = rows.map((row) => ({
    ...row,
    x: row.seconds,
    y: row.depth,
    text: t('stats.matrix.point', wordsOf(row)),
  }));
  const quadrants = QUADRANTS.map((name) => ({
    label: t(`stats.matrix.${name}.label`),
    hint: t(`stats.matrix.${name}.hint`),
    points: points.filter(({ quadrant }) => quadrant === name),
  }));
  const title = t('stats.matrix.title');

  return (
    <Columns
      left={
        <ChartCard title={title} sessions={sessions}>
          <MatrixChart label={title} quadrants={quadrants} split={{ x: medians.seconds, y: medians.depth }} />
          <Text variant="footnote" tone="secondary">
            {t('stats.matrix.axes', wordsOf(medians))}
          </Text>
        </ChartCard>
      }
      right={quadrants
        .filter((quadrant) => quadrant.points.length)
        .map((quadrant) => (
          <Card key={quadrant.label}>
            <Stack gap={2}>
              <Text heading variant="headline">
                {quadrant.label}
              </Text>
              <Text variant="callout" tone="secondary">
                {quadrant.hint}
              </Text>
            </Stack>
            <Legend rows={quadrant.points} />
          </Card>
        ))}
    />
  );
}
