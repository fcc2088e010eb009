import { isSameGrader, scoreChanges } from '#domain/essay/attempts.js';
import { bandOf, TRAITS } from '#domain/essay/grading.js';
import { StyleSheet } from 'react-native';
import { Card, GUTTER, Icon, Inline, Progress, Row, Section, Stack, Text, useT } from '../../../ui';
import { RadarChart } from '../../../ui/charts';
import { ScoreChange } from '../marks';

// Turned by one place, so that the shortest names stand at the radar's sides, where a phone has the least room.
const AXES = [TRAITS.at(-1), ...TRAITS.slice(0, -1)];

function Trait({ name, score, comment, change }) {
  return (
    <Stack gap={6} style={styles.trait}>
      <Inline spread wrap>
        <Text variant="headline">{name}</Text>
        <Inline>
          {change !== undefined && <ScoreChange variant="callout" change={change} />}
          <Text tabular variant="headline">
            {score}
          </Text>
        </Inline>
      </Inline>
      <Progress label={name} value={score / 100} />
      <Text variant="callout">{comment}</Text>
    </Stack>
  );
}

export function Feedback({ grade, previous }) {
  const t = useT();
  const { score, comments, strengths = [], nextSteps = [], traits } = grade.data;
  const changes =
    previous && isSameGrader(previous.data, grade.data) ? scoreChanges(previous.data, grade.data).traits : {};
  const scored = TRAITS.filter((key) => traits?.[key]);

  return (
    <>
      <Card>
        {comments ? <Text>{comments}</Text> : null}
        <Text variant="footnote" tone="secondary">
          {t(`essay.bands.${bandOf(score)}.meaning`)}
        </Text>
      </Card>
      {strengths.length > 0 && (
        <Section title={t('essay.wentWell')}>
          {strengths.map((words, index) => (
            <Row key={index} left={<Icon name="checkmark-circle" tone="good" style={styles.marker} />} title={words} />
          ))}
        </Section>
      )}
      {nextSteps.length > 0 && (
        <Section title={t('essay.nextSteps')}>
          {nextSteps.map((words, index) => (
            <Row
              key={index}
              left={
                <Text center tabular variant="headline" tone="primary" style={styles.marker}>
                  {index + 1}
                </Text>
              }
              title={words}
            />
          ))}
        </Section>
      )}
      {scored.length > 0 && (
        <Section title={t('essay.traitsTitle')} note={t('essay.notAverage')}>
          {scored.length === TRAITS.length && (
            <Stack style={styles.trait}>
              <RadarChart
                label={t('essay.traitsTitle')}
                axes={AXES.map((key) => ({ label: t(`essay.traits.${key}`), value: traits[key].score }))}
                max={100}
                legend={false}
              />
            </Stack>
          )}
          {scored.map((key) => (
            <Trait key={key} name={t(`essay.traits.${key}`)} {...traits[key]} change={changes[key]} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trait: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  marker: { minWidth: 22, flexShrink: 0, alignSelf: 'flex-start' },
});
