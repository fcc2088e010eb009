import sumBy from 'lodash/sumBy.js';
import { HARD_FEELINGS, PLEASANT_FEELINGS, isHard, isPleasant } from '#domain/journal/feelings.js';
import { feelingWeights } from './clauses.js';

// Cheer at a bad day is worse than sympathy at a good one, so a close call goes to the hard side.
const HARD_BIAS = 1.2;

/** The chance of a hard day above which the model settles it as hard, by what the words show. */
const HARD_ABOVE = { hardNamed: 0.2, hardImplied: 0.35, pleasantImplied: 0.5, pleasantNamed: 0.8 };

/** With no feeling word to go by, the model must be this sure before it names a feeling. */
const GUESS = { shown: 0.5, hard: 0.55, pleasant: 0.35 };

// On the hard side the model counts for less than a named feeling, so that "tired" is never turned into "frustrated".
const MODEL_WEIGHT = { hard: 1.9, pleasant: 8 };
const WORTH_NAMING = 0.75;

function guessSide({ shown, hard }, cues) {
  if (shown < GUESS.shown) return undefined;
  if (hard > GUESS.hard) return 'hard';
  // Even a faint hard sign rules out a cheerful guess: the model sees the "happy" in "I wish I was happy".
  return hard < GUESS.pleasant && !cues.some(({ feeling }) => isHard(feeling)) ? 'pleasant' : undefined;
}

function sideOf(clauses, chances) {
  const [hard, pleasant] = ['hard', 'pleasant'].map((side) =>
    sumBy(clauses, (clause) => clause[side] * clause.emphasis),
  );
  const cues = clauses.flatMap((clause) => clause.cues);
  if (cues.every(({ kind }) => kind === 'faint')) return guessSide(chances, cues);

  const side = hard * HARD_BIAS >= pleasant ? 'hard' : 'pleasant';
  const endsWell = clauses.at(-1).pleasant > 0 && clauses.every((clause) => !clause.hard || clause.emphasis < 1);
  if (!pleasant || (hard && endsWell && side === 'pleasant')) return side;

  const isOnSide = side === 'hard' ? isHard : isPleasant;
  const isNamed = cues.some(({ feeling, kind }) => kind === 'named' && isOnSide(feeling));
  // A thing done or won, with nothing hard beside it, is as good as a named feeling. A stray "nice" is not.
  const isAchieved =
    !hard &&
    clauses.some((clause) => clause.pleasant && clause.emphasis === 1) &&
    cues.some(({ feeling }) => ['proud', 'satisfied'].includes(feeling));
  return chances.hard > HARD_ABOVE[side + (isNamed || isAchieved ? 'Named' : 'Implied')] ? 'hard' : 'pleasant';
}

/**
 * The feelings that an entry's text shows, the strongest first, or none when it cannot tell. `chances` is what a
 * fitted model made of the same clauses.
 */
export function feelingsIn(clauses, chances) {
  const side = sideOf(clauses, chances);
  if (!side) return [];

  const weights = feelingWeights(clauses);
  const strength = (feeling) =>
    (weights[feeling] ?? 0) + MODEL_WEIGHT[isHard(feeling) ? 'hard' : 'pleasant'] * (chances[feeling] ?? 0);
  const byStrength = (feelings) => feelings.toSorted((a, b) => strength(b) - strength(a));
  const [first] = byStrength(side === 'hard' ? HARD_FEELINGS : PLEASANT_FEELINGS);
  const others = Object.keys(weights).filter((feeling) => feeling !== first && weights[feeling] >= WORTH_NAMING);
  return [first, ...others.sort((a, b) => weights[b] - weights[a])];
}
