import maxBy from 'lodash/maxBy.js';
import { readClause } from './clauses.js';

const EDGE = /[\s.,;:…。、，・]/u;

function trim(text, language) {
  const characters = [...text.trim().replace(/^、/, '').replace(language.joiner, '')];
  const isKept = (character) => !EDGE.test(character);
  return characters.slice(characters.findIndex(isKept), characters.findLastIndex(isKept) + 1).join('');
}

/** Consecutive stretches of the text, each as many whole words as fit. */
function stretches(text, language) {
  const parts = [''];
  for (const { segment } of new Intl.Segmenter(language.code, { granularity: 'word' }).segment(text)) {
    if (parts.at(-1).length + segment.length > language.quoteLength) parts.push('');
    parts[parts.length - 1] += [...segment].slice(0, language.quoteLength).join('');
  }
  return parts;
}

/**
 * A clause in the student's exact words: its whole sentence where that fits, since half of one can say the opposite,
 * and of a clause that is too long, the part that carries the most feeling.
 */
export function quoteOf({ text, sentence }, language) {
  if (sentence.length <= language.quoteLength) return trim(sentence, language);
  const fitting = (part) =>
    part.length <= language.quoteLength
      ? [part]
      : part.split(language.pause).flatMap((piece) => stretches(piece, language));
  const parts = fitting(text).map((part) => trim(part, language));
  return maxBy(parts, (part) => {
    const { hard, pleasant } = readClause(part, language);
    return hard + pleasant + part.length / language.quoteLength / 2;
  });
}
