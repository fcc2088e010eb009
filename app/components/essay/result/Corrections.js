import { correctedSentences, withChoice } from '#domain/essay/corrections.js';
import { useMemo, useState } from 'react';
import { Button, Card, Inline, Notice, Text, TOUCH, useT } from '../../../ui';
import { choose } from '../actions';
import { DrillOffer } from '../drill/DrillOffer';
import { CloseReading } from './CloseReading';
import { CorrectionRow } from './CorrectionRow';
import { CorrectionSheet } from './CorrectionSheet';
import { MarkedText } from './MarkedText';

function Tally({ grade, corrections, choices }) {
  const t = useT();
  const undecided = withChoice(corrections, choices, undefined);
  const untouched = undecided.length === corrections.length;
  return (
    <Inline spread wrap gap={0} style={{ minHeight: TOUCH, marginVertical: -8 }}>
      <Text tabular role="status" variant="callout" tone="secondary">
        {untouched
          ? t('essay.corrections.count', { count: corrections.length })
          : t('essay.corrections.decided', { done: corrections.length - undecided.length, all: corrections.length })}
      </Text>
      {undecided.length > 0 && (
        <Button
          kind="plain"
          label={t(untouched ? 'essay.corrections.acceptAll' : 'essay.corrections.acceptRest')}
          onPress={() => choose(grade.id, undecided, 'accepted')}
        />
      )}
    </Inline>
  );
}

/** The essay with its marks, then a card for each sentence that has one. */
export function Corrections({ grade, corrections, choices, progress }) {
  const t = useT();
  const { essay, prompt } = grade.data;
  const [opened, setOpened] = useState(null);
  const sentences = useMemo(() => correctedSentences(essay, corrections), [essay, corrections]);
  const marked = { essay, choices, onOpen: setOpened };

  return (
    <>
      <Card testID="marked-essay">
        <CloseReading {...{ grade, corrections, progress }} />
        {prompt ? (
          <Text variant="footnote" tone="secondary">
            {prompt}
          </Text>
        ) : null}
        <MarkedText {...marked} part={{ corrections }} />
        {progress && (
          <Text variant="footnote" tone="secondary">
            {t('essay.closeReading.pending')}
          </Text>
        )}
      </Card>
      {corrections.length ? (
        <Tally {...{ grade, corrections, choices }} />
      ) : (
        !progress && <Notice tone="good" title={t('essay.corrections.none')} message={t('essay.corrections.noneWhy')} />
      )}
      {sentences.map((sentence) => (
        <Card key={sentence.start} testID="sentence" style={{ gap: 8 }}>
          <MarkedText {...marked} part={sentence} variant="headline" style={{ marginBottom: 4 }} />
          {sentence.corrections.map((correction) => (
            <CorrectionRow
              key={correction.start}
              {...{ grade, correction }}
              choice={choices[correction.start]}
              onOpen={setOpened}
            />
          ))}
        </Card>
      ))}
      <DrillOffer corrections={withChoice(corrections, choices, 'accepted', undefined)} />
      {opened && (
        <CorrectionSheet {...{ grade, corrections, choices }} correction={opened} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
