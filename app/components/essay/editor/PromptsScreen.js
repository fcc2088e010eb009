import { taskFields } from '#domain/essay/draft.js';
import { PROMPT_GROUPS, PROMPTS } from '#domain/essay/prompts.js';
import { useState } from 'react';
import { useRecords } from '../../../stores/records';
import { go, PickList, Screen, Segments, useT } from '../../../ui';
import { fillDraft, useEssayDraft } from '../draft';
import { EDITOR } from '../links';
import { rangeWords } from './TaskOptions';

const taskOf = (text) => PROMPTS.find(({ prompt }) => prompt === text);

export function PromptsScreen() {
  const t = useT();
  const draft = useEssayDraft();
  const [group, setGroup] = useState(taskOf(draft.prompt)?.group ?? PROMPT_GROUPS[0]);
  const lastScores = new Map(useRecords('essayGrade').map(({ data }) => [data.prompt, data.score]));
  const tasks = PROMPTS.filter((task) => task.group === group);

  async function pick(prompt) {
    if (await fillDraft(taskFields(taskOf(prompt)))) go(EDITOR);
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
        title={`${t(`essay.bank.about.${group}`)} · ${rangeWords(tasks[0].wordRange, t)}`}
        value={draft.prompt}
        onChange={pick}
        options={tasks.map(({ prompt }) => ({
          value: prompt,
          label: prompt,
          detail: lastScores.has(prompt) && t('essay.bank.lastScore', { score: lastScores.get(prompt) }),
        }))}
      />
    </Screen>
  );
}
