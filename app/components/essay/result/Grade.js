import { correctionsOf } from '#domain/essay/corrections.js';
import { memo, useMemo, useState } from 'react';
import { Button, Notice, Segments, Stack, useT } from '../../../ui';
import { AiFootnote, useCloseReading } from '../../ai';
import { RejectedMark } from '../../sync';
import { revise, useChoices } from '../actions';
import { useAttempts } from '../useAttempts';
import { Attempts } from './Attempts';
import { Corrections } from './Corrections';
import { Feedback } from './Feedback';
import { MeaningNotChecked } from './MeaningNotChecked';
import { Revision } from './Revision';
import { ScoreCard } from './ScoreCard';

const PARTS = { corrections: Corrections, feedback: Feedback, revision: Revision, attempts: Attempts };

/** For the footer under a Grade. */
export function ReviseButton({ grade, kind }) {
  const t = useT();
  return <Button kind={kind} icon="create-outline" label={t('essay.revise')} onPress={() => revise(grade)} />;
}

/**
 * One graded attempt. `onOpen(id)` shows another in its place. It is memoised so that typing in the editor beside it
 * does not redraw it.
 */
export const Grade = memo(function Grade({ grade, onOpen }) {
  const t = useT();
  const attempts = useAttempts().attemptsAt(grade.id);
  const choices = useChoices(grade.id);
  const progress = useCloseReading(grade);
  const corrections = useMemo(() => correctionsOf(grade.data), [grade]);
  const previous = attempts.find(({ id }) => id === grade.data.previousId);
  const [picked, setPicked] = useState('corrections');
  const parts = Object.keys(PARTS).filter((name) => name !== 'attempts' || attempts.length > 1);
  const part = parts.includes(picked) ? picked : parts[0];
  const Part = PARTS[part];

  return (
    <Stack gap={16}>
      <RejectedMark record={grade} />
      <ScoreCard grade={grade} previous={previous} />
      {grade.data.notices?.map(({ kind, text }) => (
        <Notice key={kind} tone="warning" message={text} />
      ))}
      {grade.data.meaningChecked === false && <MeaningNotChecked {...{ grade, attempts, onOpen }} />}
      <Segments
        tabs
        label={t('essay.parts.label')}
        value={part}
        onChange={setPicked}
        options={parts.map((value) => ({ value, label: t(`essay.parts.${value}`) }))}
      />
      <Part {...{ grade, previous, attempts, corrections, choices, progress }} />
      <AiFootnote engine={grade.data.engine} />
    </Stack>
  );
});
