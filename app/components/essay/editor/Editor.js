import { taskFields } from '#domain/essay/draft.js';
import { ESSAY_LIMIT, PROMPT_LIMIT } from '#domain/essay/grading.js';
import { SAMPLE } from '#domain/essay/sample.js';
import { costOf } from '#domain/quota.js';
import { readClipboard } from '../../../device/clipboard';
import { Button, ButtonRow, Field, Notice, Stack, toast, useT } from '../../../ui';
import { QuotaBanner } from '../../ai';
import { editDraft, fillDraft } from '../draft';
import { useAttempts } from '../useAttempts';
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
      <Button kind="outlined" icon="clipboard-outline" label={t('essay.paste')} onPress={paste} />
      <Button
        kind="outlined"
        label={t('essay.sample')}
        onPress={() => fillDraft({ ...taskFields(SAMPLE), essay: SAMPLE.essay })}
      />
    </ButtonRow>
  );
}

/** The prompt and the essay. `shown` is the grade of this text, or of the attempt that it revises. */
export function Editor({ draft, wordRange, shown, isGraded }) {
  const t = useT();
  const { attemptsAt } = useAttempts();

  return (
    <Stack>
      {shown && (
        <Notice
          icon={isGraded ? 'checkmark-circle-outline' : 'git-compare-outline'}
          message={t(isGraded ? 'essay.graded' : 'essay.revising', {
            number: attemptsAt(shown.id).length + 1,
            score: shown.data.score,
          })}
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
      <TaskOptions draft={draft} wordRange={wordRange} />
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
      {!draft.essay.trim() && <Starters />}
      <QuotaBanner cost={costOf('essay')} />
    </Stack>
  );
}
