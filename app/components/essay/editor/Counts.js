import { isInAnotherScript } from '#domain/essay/draft.js';
import { countWords, essayRequest, placeInRange } from '#domain/essay/grading.js';
import { textLength } from '#domain/text.js';
import { Text, useT } from '../../../ui';

export const isValidRange = (wordRange) => essayRequest.fields.wordRange.isValidSync(wordRange, { strict: true });

const TONES = { within: 'good', under: 'secondary', over: 'warning' };

/** The essay's words, and how they stand to its range. Japanese has no spaces to count words by, so it gets characters. */
export function Counts({ essay, wordRange }) {
  const t = useT();
  const words = isInAnotherScript(essay) ? null : countWords(essay);
  const place = wordRange && words > 0 && isValidRange(wordRange) && placeInRange(words, wordRange);
  return (
    <Text tabular variant="footnote" tone="secondary" maxScale={1.5}>
      {words === null ? t('essay.characters', { count: textLength(essay) }) : t('essay.words', { count: words })}
      {place ? ' · ' : null}
      {place ? (
        <Text tone={TONES[place]}>
          {t(`essay.range.${place}`, { count: place === 'under' ? wordRange.min - words : words - wordRange.max })}
        </Text>
      ) : null}
    </Text>
  );
}
