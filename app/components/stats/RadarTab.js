import { RADAR_SUBJECTS, radarOf } from '#domain/stats/depth.js';
import { Columns, Row, Section, Text, useLayout, useT } from '../../ui';
import { BarList, RadarChart } from '../../ui/charts';
import { ChartCard } from './ChartCard';
import { useSubjectTotals } from './useSubjectTotals';

const DEEPEST = 5;
const FEWEST_AXES = 3;

export function RadarTab({ sessions }) {
  const t = useT();
  const { wide } = useLayout();
  const totals = useSubjectTotals(sessions);
  const { rows, strongest, toImprove } = radarOf(totals);
  const axes = rows.map((row) => ({ ...row, value: row.depth, text: row.depth.toFixed(1) }));
  const title = t('stats.radar.title');
  const verdict = strongest && (
    <Section note={strongest.depth === toImprove.depth && t('stats.radar.tied')}>
      <Row icon="star-outline" title={t('stats.radar.strongest')} value={strongest.label} />
      <Row icon="leaf-outline" title={t('stats.radar.toImprove')} value={toImprove.label} />
    </Section>
  );

  return (
    <Columns
      left={
        <>
          {!wide && verdict}
          <ChartCard title={title} sessions={sessions}>
            {axes.length < FEWEST_AXES ? (
              <BarList rows={axes} max={DEEPEST} />
            ) : (
              <RadarChart label={title} axes={axes} max={DEEPEST} />
            )}
            <Text variant="footnote" tone="secondary">
              {t(totals.length > RADAR_SUBJECTS ? 'stats.radar.scaleOfSome' : 'stats.radar.scale', {
                most: RADAR_SUBJECTS,
              })}
            </Text>
          </ChartCard>
        </>
      }
      right={wide && verdict}
    />
  );
}
