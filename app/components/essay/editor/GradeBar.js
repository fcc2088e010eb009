import { isInAnotherScript } from '#domain/essay/draft.js';
import { essayRequest } from '#domain/essay/grading.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Button, Inline, Text, useT } from '../../../ui';
import { AiButton, useIsFree, useQuota } from '../../ai';
import { Counts } from './Counts';
import { ClockFace } from './ExamClock';

/** A refusal is about the text that was sent, so it goes when the text changes. */
function useForgetProblem(task, essay) {
  const refused = useRef(essay);
  const forget = useEffectEvent(() => {
    if (task.problem && essay !== refused.current) task.reset();
    refused.current = essay;
  });
  useEffect(() => forget(), [essay]);
}

/**
 * The editor's footer, which stays above the keyboard: the word count, the clock and Grade. Where the result is on
 * another screen, `onSeeResult` takes Grade's place while grading again would only give the same grade.
 */
export function GradeBar({ request, clock, isGraded, task, onGrade, onSeeResult }) {
  const t = useT();
  const { engine = 'built-in' } = useQuota().quota ?? {};
  const isUnreadable = engine === 'built-in' && isInAnotherScript(request.essay);
  const free = useIsFree('essay', isGraded ? request : null);
  const offersResult = isGraded && onSeeResult && !task.busy;
  useForgetProblem(task, request.essay);

  return (
    <>
      <Inline spread wrap gap={0} style={{ columnGap: 12 }}>
        <Counts essay={request.essay} wordRange={request.wordRange} />
        {clock && <ClockFace key={clock.startedAt} clock={clock} />}
      </Inline>
      {isUnreadable && (
        <Text role="alert" variant="footnote" tone="warning" maxScale={1.5}>
          {t('essay.englishOnly')}
        </Text>
      )}
      {offersResult && <Button icon="document-text-outline" label={t('essay.seeResult')} onPress={onSeeResult} />}
      {!(offersResult && free) && (
        <AiButton
          task={task}
          kind={isGraded ? 'outlined' : 'filled'}
          free={free}
          label={t(request.previousId ? 'essay.regrade' : 'essay.grade')}
          busyLabel={t('essay.grading')}
          disabled={isUnreadable || !essayRequest.isValidSync(request, { strict: true })}
          onPress={() => onGrade(request, { free })}
        />
      )}
    </>
  );
}
