import { countWords, essayRequest, placeInRange } from '#domain/essay/grading.js';
import { textLength } from '#domain/text.js';
import { Inline, Text, useT } from '../../../ui';

export const isValidRange = (wordRange) => essayRequest.fields.wordRange.isValidSync(wordRange, { strict: true });

export function Counts({ essay, wordRange }) {
  const t = useT();
  const words = countWords(essay);
  const place = wordRange && words > 0 && isValidRange(wordRange) && placeInRange(words, wordRange);
  return (
    <Inline spread wrap gap={0} style={{ columnGap: 12, marginTop: -6 }}>
      <Text tabular variant="footnote" tone="secondary">
        {`${t('essay.words', { count: words })} · ${t('essay.characters', { count: textLength(essay) })}`}
      </Text>
      {place && (
        <Text tabular variant="footnote" tone={{ within: 'good', under: 'secondary', over: 'warning' }[place]}>
          {t(`essay.range.${place}`, { count: place === 'under' ? wordRange.min - words : words - wordRange.max })}
        </Text>
      )}
    </Inline>
  );
}
