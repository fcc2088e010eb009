import { asksForFeeling, chosenAfterTap } from '#domain/journal/heardFeelings.js';
import { feelingsOf } from '#domain/records/reflection.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, Chip, Inline, Sheet, Stack, Text, useT } from '../../../ui';
import { FeelingPicker } from '../../mood';
import { useChoice } from './useChoice';

function captionOf(data) {
  if (data.chosenFeelings) return data.chosenFeelings.length > 0 ? 'corrected' : 'noFeeling';
  return asksForFeeling(data) ? 'offered' : 'named';
}

/** The `feelings` that a reflection named or offers. The student's choice is saved on it, and leaves the entry as it is. */
export function Feelings({ reflection, feelings, mood }) {
  const t = useT();
  const [data, save] = useChoice(reflection);
  const [picking, setPicking] = useState(false);
  const close = () => setPicking(false);
  const choose = (chosenFeelings) => save({ chosenFeelings });

  return (
    <Stack gap={6} style={styles.feelings}>
      <Text aria-live="polite" variant="footnote" tone="secondary" style={styles.caption}>
        {t(`journal.reflection.${captionOf(data)}`)}
      </Text>
      <Inline wrap gap={6} role="group" aria-label={t('journal.feelings')}>
        {feelings.map((feeling) => (
          <Chip
            key={feeling}
            label={t(`mood.feelings.${feeling}`)}
            checked={feelingsOf(data).includes(feeling)}
            onPress={() => choose(chosenAfterTap(data, feeling))}
          />
        ))}
        <Chip label={t('journal.reflection.otherFeeling')} right="chevron-down" onPress={() => setPicking(true)} />
      </Inline>
      {picking && (
        <Sheet
          title={t('journal.feelings')}
          onClose={close}
          footer={
            <ButtonRow inline>
              <Button
                kind="outlined"
                label={t('journal.reflection.noneOfThese')}
                onPress={() => choose([]).then(close)}
              />
              <Button label={t('common.done')} onPress={close} />
            </ButtonRow>
          }
        >
          <FeelingPicker mood={mood} value={data.chosenFeelings ?? []} onChange={choose} />
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ feelings: { paddingVertical: 6 }, caption: { paddingHorizontal: 4 } });
