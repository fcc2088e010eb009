import { EMPTY_DRAFT, taskFields } from '#domain/essay/draft.js';
import { bankPromptOf, PROMPT_GROUPS, PROMPTS } from '#domain/essay/prompts.js';
import { useState } from 'react';
import { useRecords } from '../../../stores/records';
import { go, PickList, Screen, Segments, useFormat, useT } from '../../../ui';
import { fillDraft, useEssayDraft } from '../draft';
import { EDITOR } from '../links';
import { rangeWords } from './TaskOptions';

export function PromptsScreen() {
  const t = useT();
  const format = useFormat();
  const draft = useEssayDraft();
  const [group, setGroup] = useState(bankPromptOf(draft.prompt)?.group ?? PROMPT_GROUPS[0]);
  const grades = useRecords('essayGrade');
  const lastScores = new Map(grades.map(({ data }) => [data.prompt, data.score]));
  const tasks = PROMPTS.filter((task) => task.group === group);

  async function pick(prompt) {
    // An essay that is graded is safe in the history, so another prompt starts on a clean page.
    const startsAnew = prompt !== draft.prompt && grades.some(({ data }) => data.essay === draft.essay);
    if (await fillDraft({ ...(startsAnew && EMPTY_DRAFT), ...taskFields(bankPromptOf(prompt)) })) go(EDITOR);
  }

  return (
    <Screen>
      <Segments
        tabs
        label={t('essay.bank.kinds')}
        value={group}
        onChange={setGroup}
        options={PROMPT_GROUPS.map((value) => ({ value, label: t(`essay.bank.${value}`) }))}
      />
      <PickList
        title={t(`essay.bank.about.${group}`)}
        note={t('essay.bank.note')}
        value={draft.prompt}
        onChange={pick}
        options={tasks.map(({ prompt, wordRange, minutes }) => ({
          value: prompt,
          label: prompt,
          detail: [
            rangeWords(wordRange, t),
            format.duration(minutes * 60),
            lastScores.has(prompt) && t('essay.bank.lastScore', { score: lastScores.get(prompt) }),
          ]
            .filter(Boolean)
            .join(' · '),
        }))}
      />
    </Screen>
  );
}
