import { dayOf } from '#domain/dates.js';
import { returningKinds } from '#domain/essay/progress.js';
import { TRAITS } from '#domain/essay/grading.js';
import { useState } from 'react';
import { useRecords } from '../../../stores/records';
import { Card, Chip, Empty, Inline, Row, Section, SectionTitle, Stack, Text, useFormat, useT } from '../../../ui';
import { LineChart } from '../../../ui/charts';
import { choicesOf } from '../actions';
import { Pane } from '../Panes';
import { changeWords } from '../result/CorrectionRow';

const TREND_LENGTH = 20;
const MOST_VALUES_WRITTEN = 8;
const MOST_DATES_WRITTEN = 4;

function Trend({ grades }) {
  const t = useT();
  const format = useFormat();
  const [trait, setTrait] = useState(null);
  const nameOf = (key) => t(key ? `essay.traits.${key}` : 'essay.score');
  const points = grades.map(({ data }, index) => {
    const name = format.shortDay(dayOf(data.createdAt));
    const labelled = grades.length <= MOST_DATES_WRITTEN || index === 0 || index === grades.length - 1;
    return { name, label: labelled ? name : '', value: trait ? data.traits?.[trait]?.score : data.score };
  });

  return (
    <Stack gap={6}>
      <SectionTitle>{t('essay.progress.trend', { count: grades.length })}</SectionTitle>
      <Card>
        <LineChart label={nameOf(trait)} points={points} max={100} showValues={points.length <= MOST_VALUES_WRITTEN} />
        <Inline wrap role="radiogroup" aria-label={t('essay.progress.which')}>
          {[null, ...TRAITS].map((key) => (
            <Chip key={key} role="radio" label={nameOf(key)} checked={key === trait} onPress={() => setTrait(key)} />
          ))}
        </Inline>
      </Card>
    </Stack>
  );
}

function Returning({ grades }) {
  const t = useT();
  // Dismissing a correction in the pane beside this one changes the count.
  useRecords('essayChoices');
  const { of, kinds } = returningKinds(grades, choicesOf);
  return (
    <Section title={t('essay.progress.returning')}>
      {kinds.map(({ kind, essays, example }) => (
        <Row key={kind} title={t(`essay.kinds.${kind}.name`)} detail={t('essay.progress.inEssays', { essays, of })}>
          <Text bold variant="callout" style={{ marginTop: 6 }}>
            {changeWords(example, t)}
          </Text>
          <Text variant="callout">{t(`essay.kinds.${kind}.tip`)}</Text>
        </Row>
      ))}
      {!kinds.length && (
        <Row tone="secondary" title={t(of > 1 ? 'essay.progress.noneReturn' : 'essay.progress.oneEssay')} />
      )}
    </Section>
  );
}

export function Progress() {
  const t = useT();
  const grades = useRecords('essayGrade');
  return (
    <Pane>
      {grades.length > 1 ? (
        <>
          <Trend grades={grades.slice(-TREND_LENGTH)} />
          <Returning grades={grades} />
        </>
      ) : (
        <Empty icon="trending-up" title={t('essay.progress.empty')} message={t('essay.progress.emptyWhy')} />
      )}
    </Pane>
  );
}
