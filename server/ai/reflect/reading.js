import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { REFLECTION_LIMITS } from '#domain/records/reflection.js';
import { clausesOf } from './clauses.js';
import { feelingsIn } from './feelings.js';
import { patternsOf } from './patterns.js';
import { GRAVE, absoluteIn, goodTopicIn, intentionIn, troubleIn } from './topics.js';

/** What a trouble or an all-or-nothing thought most often feels like, for an entry that has no hard feeling word. */
const USUAL_FEELING = {
  loss: 'sad',
  illLovedOne: 'anxious',
  homeTension: 'anxious',
  heartache: 'sad',
  comparing: 'jealous',
  family: 'frustrated',
  alone: 'lonely',
  friends: 'sad',
  plateau: 'frustrated',
  rejection: 'sad',
  puttingOff: 'unmotivated',
  focus: 'frustrated',
  hardTopic: 'confused',
  motivation: 'unmotivated',
  label: 'ashamed',
  doom: 'anxious',
  always: 'frustrated',
};

export const isLowMood = (mood) => Boolean(mood) && mood <= 2;
export const isGoodMood = (mood) => mood >= 4;

/** The student's own picks come before what was read from the text, and on a bad day nothing pleasant leads. */
export function orderFeelings({ picked, read, isBadDay }) {
  const all = uniq([...read.filter((feeling) => picked.includes(feeling)), ...picked, ...read]);
  const hard = all.filter(isHard);
  const pleasant = all.filter((feeling) => isPleasant(feeling) && (hard.length > 0 || picked.includes(feeling)));
  return (isBadDay ? [...hard, ...pleasant] : all).slice(0, REFLECTION_LIMITS.feelings);
}

function toneOf({ feelings, mood, isBadDay }) {
  if (isHard(feelings[0])) return 'hard';
  if (isBadDay) return isLowMood(mood) ? 'low' : 'hard';
  return feelings.length > 0 || isGoodMood(mood) ? 'good' : 'unclear';
}

/**
 * What the built-in engine makes of one entry. `tone` is "hard", "good", "unclear", or "low" for a low mood that the
 * text does not explain. `stated` holds the feelings that the student's own words or picks point to, as against a
 * guess, and `named` those that they picked or called by name.
 */
export function readEntry({ text, mood, feelings: picked = [] }, language, model) {
  const clauses = clausesOf(text, language);
  const cues = clauses.flatMap((clause) => clause.cues);
  const feelingsOf = (...kinds) =>
    new Set([...picked, ...cues.filter(({ kind }) => kinds.includes(kind)).map(({ feeling }) => feeling)]);
  const stated = feelingsOf('named', 'implied');
  const trouble = troubleIn(clauses, language);
  const absolute = absoluteIn(clauses, language);

  // A guess gives way to whatever the student picked.
  const isOverruled = (feeling) => !stated.has(feeling) && (picked.length > 0 || (isGoodMood(mood) && isHard(feeling)));
  const read = feelingsIn(clauses, model?.(clauses)).filter((feeling) => !isOverruled(feeling));
  const saysPleasant = [...stated].some(isPleasant);
  const isBadDay =
    isLowMood(mood) ||
    picked.some(isHard) ||
    GRAVE.includes(trouble?.topic) ||
    (Boolean(trouble?.isBadNews || absolute) && !saysPleasant);
  const fallback =
    read.some(isHard) || !isBadDay
      ? undefined
      : (USUAL_FEELING[trouble?.isBadNews && trouble.topic] ?? USUAL_FEELING[absolute?.kind]);
  const feelings = orderFeelings({ picked, read: fallback ? [fallback, ...read] : read, isBadDay });

  const strongest = (side) =>
    maxBy(
      clauses.filter((clause) => clause[side] > 0),
      (clause) => clause[side] * clause.emphasis,
    );
  return {
    tone: toneOf({ feelings, mood, isBadDay }),
    feelings,
    stated,
    named: feelingsOf('named'),
    mood,
    clauses,
    trouble,
    absolute,
    good: goodTopicIn(clauses, language),
    hardest: strongest('hard'),
    brightest: strongest('pleasant'),
    intention: intentionIn(clauses, language),
    dontKnow: patternsOf(language).dontKnow.test(language.plain(text).trim()),
    subject: language.subjects.exec(trouble?.clause.sentence ?? text)?.[0],
  };
}
