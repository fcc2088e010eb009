import { isMended } from '#domain/essay/drill.js';
import { useState } from 'react';
import { haptics } from '../../../device/haptics';
import { Button, ButtonRow, Card, Field, Notice, Progress, Screen, Stack, Text, useT } from '../../../ui';
import { Flagged, SentenceChange } from '../marks';

/** One sentence of a drill. `onNext(mended)` says whether the student mended it without seeing the answer. */
export function Question({ sentence, number, of, onNext }) {
  const t = useT();
  const { before, quote, after, reason, kind } = sentence;
  const [typed, setTyped] = useState(quote.trim());
  const [state, setState] = useState('asked');
  const isOpen = state === 'asked' || state === 'missed';
  const place = t('essay.drill.place', { number, of });

  function check() {
    const mended = isMended(sentence, typed);
    if (mended) haptics.success();
    setState(mended ? 'mended' : 'missed');
  }

  const footer = isOpen ? (
    <>
      {state === 'missed' && (
        <Text center role="status" variant="footnote" tone="secondary">
          {t('essay.drill.missed')}
        </Text>
      )}
      <ButtonRow inline>
        <Button kind="outlined" label={t('essay.drill.show')} onPress={() => setState('shown')} />
        <Button label={t('essay.drill.check')} onPress={check} />
      </ButtonRow>
    </>
  ) : (
    <Button
      label={t(number < of ? 'essay.drill.next' : 'essay.drill.finish')}
      onPress={() => onNext(state === 'mended')}
    />
  );

  return (
    <Screen footer={footer}>
      <Stack gap={6}>
        <Progress label={place} value={(isOpen ? number - 1 : number) / of} />
        <Text heading tabular variant="footnote" tone="secondary">
          {`${place} · ${t(`essay.kinds.${kind}.name`)}`}
        </Text>
      </Stack>
      <Card testID="drill-sentence">
        {isOpen ? (
          <Text>
            {before}
            <Flagged>{quote}</Flagged>
            {after}
          </Text>
        ) : (
          <SentenceChange {...sentence} />
        )}
      </Card>
      {isOpen && (
        <Field
          label={t('essay.drill.field', { quote: quote.trim() })}
          hint={t('essay.drill.fieldHint')}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="done"
          value={typed}
          onChange={setTyped}
          onSubmit={check}
        />
      )}
      {state === 'missed' && <Notice icon="bulb-outline" message={t(`essay.kinds.${kind}.tip`)} />}
      {state === 'mended' && <Notice tone="good" title={t('essay.drill.mended')} message={reason} />}
      {state === 'shown' && <Notice title={reason} message={t('essay.drill.otherWays')} />}
    </Screen>
  );
}
