import { scoreChanges } from '#domain/essay/attempts.js';
import { TRAITS } from '#domain/essay/grading.js';
import { StyleSheet } from 'react-native';
import { Card, GUTTER, Icon, Inline, Progress, Row, Section, Stack, Text, useT } from '../../../ui';
import { ScoreChange } from '../marks';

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
  const { comments, strengths = [], nextSteps = [], traits } = grade.data;
  const changes = previous ? scoreChanges(previous.data, grade.data).traits : {};
  const scored = TRAITS.filter((key) => traits?.[key]);

  return (
    <>
      {comments ? (
        <Card>
          <Text>{comments}</Text>
        </Card>
      ) : null}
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
