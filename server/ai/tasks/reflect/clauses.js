import sumBy from 'lodash/sumBy.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { cuesIn } from './cues.js';

const OUTWEIGHED = 0.4;

const weightOf = (cues, isOnSide) => sumBy(cues, ({ feeling, weight }) => (isOnSide(feeling) ? weight : 0));

/** A stretch of the entry, exactly as typed, with the feelings that it points to and their weight on each side. */
export function readClause(text, language) {
  const plain = language.plain(text).trim();
  const cues = cuesIn(plain, language);
  return { text, plain, cues, hard: weightOf(cues, isHard), pleasant: weightOf(cues, isPleasant) };
}

/** The entry's clauses in order. Each knows its `sentence`, and its `emphasis`: less on the weak side of a "but". */
export function clausesOf(text, language) {
  const clauses = text.split(language.sentenceEnd).flatMap((sentence) =>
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

/** Each feeling's total weight in the clauses. */
export function feelingWeights(clauses) {
  const weights = {};
  for (const { cues, emphasis } of clauses) {
    for (const { feeling, weight } of cues) weights[feeling] = (weights[feeling] ?? 0) + weight * emphasis;
  }
  return weights;
}
