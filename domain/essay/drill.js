import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import zip from 'lodash/zip.js';
import { correctionsOf, inSentence, starId } from './corrections.js';
import { returningKinds } from './progress.js';

export const DRILL_LENGTH = 5;

// A rewording has no one right answer to check against.
const UNCHECKABLE = ['meaning', 'style'];

/** A phone's keyboard curls apostrophes, and a Japanese one widens letters and marks. Neither is the student's error. */
const plain = (text) => text.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();

/** Whether `typed`, in place of the marked words, is the correction. */
export const isMended = ({ replacement }, typed) => plain(typed) === plain(replacement);

export const canBeDrilled = (correction) =>
  !UNCHECKABLE.includes(correction.kind) && !isMended(correction, correction.quote);

/**
 * The student's own sentences with an error of a returning kind, each `{id, before, quote, after, replacement, reason,
 * kind}` and with no other error left in it. The kinds take turns. Those whose id is in `practised`, which is oldest
 * first, go to the back.
 */
export function drillSentences(grades, choicesOf, practised = []) {
  const byKind = returningKinds(grades, choicesOf).kinds.map(({ errors }) =>
    errors
      .filter(({ correction }) => canBeDrilled(correction))
      .map(({ grade: { id, data }, correction }) => ({
        id: starId(id, correction),
        ...inSentence(data.essay, correctionsOf(data), choicesOf(id), correction),
      })),
  );
  // An error that was left in through several attempts is asked once.
  const sentences = uniqBy(
    zip(...byKind)
      .flat()
      .filter(Boolean),
    ({ before, quote, after }) => plain(before + quote + after),
  );
  return sortBy(sentences, ({ id }) => practised.indexOf(id));
}
