import sumBy from 'lodash/sumBy.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { sentencesOf } from '#domain/sentences.js';
import { cuesIn } from './cues.js';

const OUTWEIGHED = 0.4;

const weightOf = (cues, isOnSide) => sumBy(cues, ({ feeling, weight }) => (isOnSide(feeling) ? weight : 0));

function readClause(text, language) {
  const plain = language.plain(text).trim();
  const cues = cuesIn(plain, language);
  return { plain, cues, hard: weightOf(cues, isHard), pleasant: weightOf(cues, isPleasant) };
}

/**
 * The entry's clauses in order, with the feelings that their words point to. Each knows its `sentence`, and its
 * `emphasis`: less on the weak side of a "but".
 */
export function clausesOf(text, language) {
  const clauses = sentencesOf(text).flatMap(({ text: sentence }) =>
    sentence
      .split(language.turn)
      .filter((part) => part.trim())
      .map((part) => ({ ...readClause(part, language), sentence })),
  );
  return clauses.map((clause, index) => {
    const next = clauses[index + 1];
    const outweighed = language.concedes(clause.plain) || (next && language.outweighs(next.plain));
    return { ...clause, emphasis: outweighed ? OUTWEIGHED : 1 };
  });
}
