import { inSentence } from '#domain/essay/corrections.js';
import { Button, Card, Sheet, Text, useT } from '../../../ui';
import { SentenceChange } from '../marks';
import { CorrectionControls } from './CorrectionRow';

/** One correction: its sentence, its reason, and the rule of thumb for its kind. */
export function CorrectionSheet({ grade, corrections, choices, correction, onClose }) {
  const t = useT();
  const { kind = 'grammar', reason, start } = correction;
  return (
    <Sheet title={t(`essay.kinds.${kind}.name`)} onClose={onClose}>
      <Card>
        <SentenceChange {...inSentence(grade.data.essay, corrections, choices, correction)} />
      </Card>
      <Text>{reason}</Text>
      <Text variant="callout" tone="secondary">
        {t(`essay.kinds.${kind}.tip`)}
      </Text>
      <CorrectionControls {...{ grade, correction }} choice={choices[start]} onChosen={onClose} />
      <Button kind="outlined" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
