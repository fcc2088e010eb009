import { isGradedBy, requestOf, taskFields } from '#domain/essay/draft.js';
import { ESSAY_LIMIT, essayRequest, PROMPT_LIMIT } from '#domain/essay/grading.js';
import { SAMPLE } from '#domain/essay/sample.js';
import { costOf } from '#domain/quota.js';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { readClipboard } from '../../../device/clipboard';
import { Button, ButtonRow, Field, Notice, Stack, Text, toast, useT } from '../../../ui';
import { AiButton, QuotaBanner } from '../../ai';
import { editDraft, fillDraft } from '../draft';
import { useAttempts } from '../useAttempts';
import { Counts } from './Counts';
import { TaskOptions } from './TaskOptions';

function Starters() {
  const t = useT();
  async function paste() {
    const essay = await readClipboard();
    if (essay.trim()) await fillDraft({ essay });
    else toast(t('essay.nothingToPaste'));
  }
  return (
    <ButtonRow>
      <Button icon="clipboard-outline" label={t('essay.paste')} onPress={paste} />
      <Button
        kind="outlined"
        label={t('essay.sample')}
        onPress={() => fillDraft({ ...taskFields(SAMPLE), essay: SAMPLE.essay })}
      />
    </ButtonRow>
  );
}

/** The prompt, the essay and the Grade button. `shown` is the result on the screen, which this text may revise. */
export function Editor({ draft, shown, task, onGrade }) {
  const t = useT();
  const { attemptsAt } = useAttempts();
  const request = requestOf(draft, shown);
  const isBlank = !draft.essay.trim();
  const isGraded = shown && isGradedBy(shown.data, request);
  const isRevision = request.previousId && !isGraded && !isBlank;

  // A refusal is about the text that was sent, so it goes when the text changes.
  const forgetProblem = useEffectEvent(() => task.problem && task.reset());
  useEffect(() => void forgetProblem(), [draft.essay]);

  function grade() {
    Keyboard.dismiss();
    onGrade(request);
  }

  return (
    <Stack>
      {isRevision && (
        <Notice
          icon="git-compare-outline"
          message={t('essay.revising', { number: attemptsAt(shown.id).length + 1, score: shown.data.score })}
        />
      )}
      <Field
        label={t('essay.prompt')}
        placeholder={t('essay.promptHint')}
        lines={2}
        limit={PROMPT_LIMIT}
        value={draft.prompt}
        onChange={(prompt) => editDraft({ prompt })}
      />
      <TaskOptions draft={draft} wordRange={request.wordRange} />
      {/* The keyboard's own corrections would be graded in place of the student's spelling. */}
      <Field
        label={t('essay.essay')}
        placeholder={t('essay.essayHint')}
        lines={7}
        limit={ESSAY_LIMIT}
        autoCorrect={false}
        spellCheck={false}
        value={draft.essay}
        onChange={(essay) => editDraft({ essay })}
      />
      <Counts essay={draft.essay} wordRange={request.wordRange} />
      {isBlank && !task.busy ? (
        <Starters />
      ) : (
        <AiButton
          task={task}
          kind={isGraded ? 'outlined' : 'filled'}
          label={t(isRevision ? 'essay.regrade' : 'essay.grade')}
          busyLabel={t('essay.grading')}
          disabled={!essayRequest.isValidSync(request, { strict: true })}
          onPress={grade}
        />
      )}
      {isGraded && (
        <Text variant="footnote" tone="secondary">
          {t('essay.alreadyGraded')}
        </Text>
      )}
      <QuotaBanner cost={costOf('essay')} />
    </Stack>
  );
}
