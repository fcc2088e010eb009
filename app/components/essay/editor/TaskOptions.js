import { WORD_RANGE_LIMIT } from '#domain/essay/grading.js';
import { useState } from 'react';
import { ButtonRow, Chip, Field, go, Inline, Labelled, useT } from '../../../ui';
import { editDraft } from '../draft';
import { PROMPTS } from '../links';
import { ClockChip } from './ExamClock';
import { isValidRange } from './Counts';

export function rangeWords({ min, max }, t) {
  if (min && max) return t('essay.range.between', { min, max });
  return min ? t('essay.range.atLeast', { min }) : t('essay.range.atMost', { max });
}

/** The bank of prompts, the exam clock and the word range, whose fields open when asked for or when they are wrong. */
export function TaskOptions({ draft, wordRange }) {
  const t = useT();
  const [opened, setOpened] = useState(false);
  const valid = isValidRange(wordRange);
  const open = opened || !valid;
  const bound = (name) => (
    <Field
      label={t(`essay.range.${name}`)}
      inputMode="numeric"
      value={draft[name]}
      onFocus={() => setOpened(true)}
      onChange={(typed) => editDraft({ [name]: typed })}
    />
  );

  return (
    <>
      <Inline wrap>
        <Chip icon="library-outline" label={t('essay.choosePrompt')} onPress={() => go(PROMPTS)} />
        <Chip
          icon={open ? 'chevron-up' : 'resize-outline'}
          label={wordRange && valid ? rangeWords(wordRange, t) : t('essay.range.title')}
          aria-expanded={open}
          onPress={() => setOpened(!open)}
        />
        <ClockChip draft={draft} />
      </Inline>
      {open && (
        <Labelled hint={t('essay.range.hint')} error={!valid && t('essay.range.invalid', { max: WORD_RANGE_LIMIT })}>
          <ButtonRow>
            {bound('min')}
            {bound('max')}
          </ButtonRow>
        </Labelled>
      )}
    </>
  );
}
