import { dayOf } from '#domain/dates.js';
import { TRAITS } from '#domain/essay/grading.js';
import { trendOf } from '#domain/essay/progress.js';
import { useMemo, useState } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { Card, Chip, Inline, SectionTitle, Stack, Text, useColors, useFormat, useT } from '../../../ui';
import { Plot } from '../../../ui/charts';

const MOST_VALUES_WRITTEN = 8;
const MOST_DATES_WRITTEN = 4;

const percent = (fraction) => `${fraction * 100}%`;

/** A first attempt is a filled dot, and a revision a ring. */
function Dot({ isRevision, ...place }) {
  const { primaryFill, secondary, card } = useColors();
  const look = isRevision ? { fill: card, stroke: secondary, strokeWidth: 1.5, r: 3.5 } : { fill: primaryFill, r: 4.5 };
  return <Circle {...place} {...look} />;
}

const GraderChange = ({ x, ...ends }) => (
  <Line x1={x} x2={x} {...ends} stroke={useColors().warningFill} strokeWidth={1.5} strokeDasharray="4 3" />
);

function Marks({ points, marks, yAt }) {
  const { primaryFill, secondary } = useColors();
  const lines = marks.flatMap((to) => marks.filter(({ index }) => index === to.joins).map((from) => ({ from, to })));
  return (
    <G>
      {points.map(
        ({ isNewGrader }, index) =>
          isNewGrader && <GraderChange key={index} x={percent(index / points.length)} y1={yAt(0)} y2={yAt(1)} />,
      )}
      {lines.map(({ from, to }) => (
        <Line
          key={to.index}
          x1={percent(from.x)}
          y1={yAt(from.y)}
          x2={percent(to.x)}
          y2={yAt(to.y)}
          stroke={to.isRevision ? secondary : primaryFill}
          strokeWidth={to.isRevision ? 1 : 2}
          strokeDasharray={to.isRevision ? '2 3' : undefined}
        />
      ))}
      {marks.map(({ index, x, y, isRevision }) => (
        <Dot key={index} cx={percent(x)} cy={yAt(y)} isRevision={isRevision} />
      ))}
    </G>
  );
}

const KeyEntry = ({ label, children }) => (
  <Inline gap={4}>
    <Svg aria-hidden width={14} height={14}>
      {children}
    </Svg>
    <Text variant="footnote" tone="secondary">
      {label}
    </Text>
  </Inline>
);

/** The latest scores. The line runs through first attempts only, since a revision has had help. */
export function Trend({ grades }) {
  const t = useT();
  const format = useFormat();
  const [trait, setTrait] = useState(null);
  const trend = useMemo(() => trendOf(grades), [grades]);
  const nameOf = (key) => t(key ? `essay.traits.${key}` : 'essay.score');
  const points = trend.map(({ grade: { data }, ...point }, index) => {
    const day = format.shortDay(dayOf(data.createdAt));
    const labelled = trend.length <= MOST_DATES_WRITTEN || index === 0 || index === trend.length - 1;
    const kind = t(point.isRevision ? 'essay.progress.revision' : 'essay.progress.first');
    return {
      ...point,
      name: [point.isNewGrader && t('essay.progress.newGrader'), day, kind].filter(Boolean).join(', '),
      label: labelled ? day : '',
      value: trait ? data.traits?.[trait]?.score : data.score,
    };
  });
  const graderChanged = trend.some(({ isNewGrader }) => isNewGrader);

  return (
    <Stack gap={6}>
      <SectionTitle>{t('essay.progress.trend', { count: trend.length })}</SectionTitle>
      <Card>
        <Plot
          ends
          label={nameOf(trait)}
          data={points}
          max={100}
          showValues={points.length <= MOST_VALUES_WRITTEN}
          draw={(marks, yAt) => <Marks {...{ points, marks, yAt }} />}
        />
        <Inline wrap gap={4} style={{ columnGap: 14 }}>
          <KeyEntry label={t('essay.progress.first')}>
            <Dot cx={7} cy={7} />
          </KeyEntry>
          <KeyEntry label={t('essay.progress.revision')}>
            <Dot isRevision cx={7} cy={7} />
          </KeyEntry>
          {graderChanged && (
            <KeyEntry label={t('essay.progress.newGrader')}>
              <GraderChange x={7} y1={1} y2={13} />
            </KeyEntry>
          )}
        </Inline>
        <Text variant="footnote" tone="secondary">
          {t(graderChanged ? 'essay.progress.aboutGrader' : 'essay.progress.aboutFirst')}
        </Text>
        <Inline wrap role="radiogroup" aria-label={t('essay.progress.which')}>
          {[null, ...TRAITS].map((key) => (
            <Chip key={key} role="radio" label={nameOf(key)} checked={key === trait} onPress={() => setTrait(key)} />
          ))}
        </Inline>
      </Card>
    </Stack>
  );
}
