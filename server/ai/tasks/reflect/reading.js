import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { clausesOf } from './clauses.js';
import { feelingsIn } from './feelings.js';
import { isGoodMood, isLowMood, orderFeelings } from './mood.js';
import { patternsOf } from './patterns.js';
import { absoluteIn, goodTopicIn, intentionIn, isGrave, troubleIn } from './topics.js';

/** What a trouble or an all-or-nothing thought most often feels like, for an entry with no hard feeling word. */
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

const feelingsOfKinds = (clauses, kinds) =>
  clauses.flatMap(({ cues }) => cues.filter(({ kind }) => kinds.includes(kind)).map(({ feeling }) => feeling));

const strongest = (clauses, side) =>
  maxBy(
    clauses.filter((clause) => clause[side] > 0),
    (clause) => clause[side] * clause.emphasis,
  );

/** What the text shows, less any guess that the student's own picks or mood speak against. */
function readFeelings({ clauses, stated, picked, mood }, model) {
  const isOverruled = (feeling) => !stated.has(feeling) && (picked.length > 0 || (isGoodMood(mood) && isHard(feeling)));
  const read = feelingsIn(clauses, model(clauses)).filter((feeling) => !isOverruled(feeling));
  return isGoodMood(mood) ? [...read.filter(isPleasant), ...read.filter(isHard)] : read;
}

/** The feelings to say back: only stated ones, led by the student's pick or by that of the words that will be quoted. */
function voicedOf({ feelings, stated, picked, hardest }) {
  const own = feelings.filter((feeling) => stated.has(feeling));
  const quoted =
    picked.length === 0 &&
    isHard(feelings[0]) &&
    own.find((key) => isHard(key) && hardest?.cues.some(({ feeling }) => feeling === key));
  return quoted ? uniq([quoted, ...own]) : own;
}

function toneOf({ feelings, stated, mood, isTroubled }) {
  const isStated = (isOnSide) => isOnSide(feelings[0]) && [...stated].some(isOnSide);
  if (isTroubled || isStated(isHard)) return 'hard';
  if (isLowMood(mood)) return 'low';
  return isStated(isPleasant) || isGoodMood(mood) ? 'good' : 'unclear';
}

/**
 * What the built-in engine makes of one entry. `tone` is "hard", "good", "low" for a low mood that the text does not
 * explain, or "unclear", which is all that a model's guess can earn. `stated` holds the feelings that the student's own
 * words or picks point to, and `named` those that they picked or called by name.
 */
export function readEntry({ text, mood, feelings: picked = [] }, language, model) {
  const clauses = clausesOf(text, language);
  const stated = new Set([...picked, ...feelingsOfKinds(clauses, ['named', 'implied'])]);
  const trouble = troubleIn(clauses, language);
  const absolute = absoluteIn(clauses, language);
  const badNews = trouble?.isBadNews || (trouble && isLowMood(mood)) ? trouble.topic : undefined;
  const isTroubled =
    isGrave(trouble) || (Boolean(badNews || absolute) && (isLowMood(mood) || ![...stated].some(isPleasant)));

  const read = readFeelings({ clauses, stated, picked, mood }, model);
  const usual = isTroubled && ![...stated].some(isHard) && (USUAL_FEELING[badNews] ?? USUAL_FEELING[absolute?.kind]);
  const isBadDay = isTroubled || isLowMood(mood) || picked.some(isHard);
  const feelings = orderFeelings({
    picked,
    read: usual ? [usual, ...read.filter((key) => stated.has(key))] : read,
    isBadDay,
  });

  const hardest = strongest(clauses, 'hard');

  return {
    tone: toneOf({ feelings, stated, mood, isTroubled }),
    feelings,
    stated,
    voiced: voicedOf({ feelings, stated, picked, hardest }),
    named: new Set([...picked, ...feelingsOfKinds(clauses, ['named'])]),
    text,
    mood,
    clauses,
    trouble,
    absolute,
    good: goodTopicIn(clauses, language),
    hardest,
    brightest: strongest(clauses, 'pleasant'),
    intention: intentionIn(clauses, language),
    dontKnow: patternsOf(language).dontKnow.test(language.plain(text).trim()),
    subject: language.subjects.exec(trouble?.clause.sentence ?? text)?.[0],
  };
}
