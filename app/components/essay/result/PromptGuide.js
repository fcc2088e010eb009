import { countWords } from '#domain/essay/grading.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, GUTTER, Icon, Row, Section, Sheet, Text, useT } from '../../../ui';

const MARKS = {
  met: { name: 'checkmark-circle', tone: 'good' },
  missing: { name: 'ellipse-outline', tone: 'warning' },
  unsure: { name: 'help-circle-outline', tone: 'secondary' },
};

const stateOf = ({ met }) => (met ? 'met' : met === false ? 'missing' : 'unsure');

function Point({ point }) {
  const t = useT();
  const state = stateOf(point);
  const quoted = state === 'met' && point.quote;
  return (
    <Row
      testID="checklist-point"
      left={<Icon {...MARKS[state]} style={styles.mark} />}
      title={t(`essay.checklist.points.${point.key}`, { defaultValue: t('essay.checklist.otherPoint') })}
      detail={t(`essay.checklist.${quoted ? 'metBy' : state}`, { quote: point.quote })}
    />
  );
}

/** A row that opens what a prompt of the bank asks for, ticked against the essay, and its sample answer. */
export function PromptGuide({ grade }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const { prompt, checklist = [], sampleAnswer } = grade.data;
  const count = (state) => checklist.filter((point) => stateOf(point) === state).length;
  // "1 of 3" would accuse the student of missing what the grader only could not tell.
  const tally = count('unsure')
    ? t('essay.checklist.toCheck', { count: count('unsure') + count('missing') })
    : t('essay.checklist.tally', { met: count('met'), all: checklist.length });
  const close = () => setOpen(false);

  return (
    <>
      <Row
        chevron
        title={t('essay.checklist.title')}
        value={checklist.length ? tally : null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('essay.checklist.title')} onClose={close}>
          <Text variant="callout" tone="secondary">
            {prompt}
          </Text>
          {checklist.length > 0 && (
            <Section title={t('essay.checklist.asksFor')}>
              {checklist.map((point, index) => (
                <Point key={index} point={point} />
              ))}
            </Section>
          )}
          {sampleAnswer ? (
            <Section
              title={`${t('essay.checklist.sample')} · ${t('essay.words', { count: countWords(sampleAnswer) })}`}
              note={t('essay.checklist.sampleNote')}
            >
              <Text selectable style={styles.sample}>
                {sampleAnswer}
              </Text>
            </Section>
          ) : null}
          <Button kind="outlined" label={t('common.close')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ mark: { alignSelf: 'flex-start' }, sample: { padding: GUTTER } });
