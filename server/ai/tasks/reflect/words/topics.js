import maxBy from 'lodash/maxBy.js';
import { patternsOf } from './patterns.js';

/** No study tip answers these, and no good news in the same entry outweighs them. */
const GRAVE = ['loss', 'bullying', 'illLovedOne', 'homeTension', 'wellbeing'];

export const isGrave = (trouble) => GRAVE.includes(trouble?.topic);

function mentions(pattern, { plain, hard }, language) {
  const match = pattern?.exec(plain);
  if (!match) return false;
  const [before, after] = [plain.slice(0, match.index), plain.slice(match.index + match[0].length)];
  // In a hard clause the negation is the trouble: 理解できない.
  return hard > 0 || language.stance(before.slice(-60), after, false) !== 'negated';
}

/** What is troubling the writer, as `{topic}`, if their words say. */
export function troubleIn(clauses, language) {
  const { troubles, fiction } = patternsOf(language);
  const hardSentences = new Set(clauses.filter(({ hard }) => hard > 0).map(({ sentence }) => sentence));

  const found = Object.entries(troubles).flatMap(([topic, { sure, near }], rank) =>
    clauses.flatMap((clause) => {
      const grave = isGrave({ topic });
      if (grave ? fiction.test(clause.plain) : clause.pleasant > clause.hard) return [];
      const isSure = mentions(sure, clause, language);
      const isNear = near?.test(clause.plain) && hardSentences.has(clause.sentence);
      if (!isSure && !isNear) return [];
      // Among equals, the table's order decides.
      const score = (grave ? 10 : 0) + (isSure ? 2 : 0) + clause.emphasis - rank / 100;
      return [{ topic, score }];
    }),
  );
  return maxBy(found, 'score');
}
