import { CEFR_LEVELS } from '#domain/essay/grading.js';
import { SCORER, featuresOf, predict } from './score.js';

const FEWEST_WORDS = 40;
/** In points of the score. A short text shows less. */
const UNCERTAINTY = { short: 11, long: 10, longFrom: 150 };
const NO_SIGN_OF_LEVEL = ['scrambled', 'wordList', 'nonsense', 'saysLittle'];

/** The credit for about a hundred words. Writing more than that is no sign of a higher level. */
const ENOUGH_LENGTH = 0.72;

/** The measures of the language alone, whatever its paragraphs and the word range that was asked for. */
export const forLevel = (measures) => ({
  ...measures,
  shape: 1,
  brevity: 1,
  development: Math.min(ENOUGH_LENGTH, measures.length),
});

const levelAt = (score) => CEFR_LEVELS[SCORER.level.levelsFrom.findLastIndex((from) => score >= from) + 1];

/** A rough level, `{level, from, to}`, or undefined when the essay cannot show one. */
export function cefrOf({ measures, words, notices }) {
  if (!measures.flow || words < FEWEST_WORDS || notices.some(({ kind }) => NO_SIGN_OF_LEVEL.includes(kind)))
    return undefined;
  const score = predict(SCORER.level, featuresOf(forLevel(measures)));
  const either = words < UNCERTAINTY.longFrom ? UNCERTAINTY.short : UNCERTAINTY.long;
  // No one essay shows that its writer is surely at the highest level.
  const from = levelAt(Math.min(score - either, SCORER.level.levelsFrom.at(-1) - 1));
  return { level: levelAt(score), from, to: levelAt(score + either) };
}
