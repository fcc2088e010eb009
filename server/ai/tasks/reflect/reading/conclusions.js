// From chances to what the companion is sure enough to say.
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { REFLECTION_LIMITS } from '#domain/records/reflection.js';
import { isGoodMood, isLowMood } from '../mood.js';
import { kindOf } from '../situations.js';
import { ranked, sideOf, totalOf } from './chances.js';

/** The chance that each claim needs. Cheer at a bad day is the worst mistake, so it needs the most. */
export const SURE = {
  /** Of a side, and of one that the word lists are on too. Without the models it would ask too often at these. */
  side: { hard: [0.8, 0.68], pleasant: [0.86, 0.75] },
  sideByWordsAlone: { hard: [0.76, 0.5], pleasant: [0.74, 0.52] },
  despiteEnding: 0.92,
  /** Only with the nuance model, which knows that "laughed until it hurt" is a good day. */
  despiteHardWords: 0.9,
  /** That the entry shows any feeling at all. */
  felt: 0.6,
  feeling: 0.15,
  secondFeeling: 0.25,
  situation: 0.5,
  good: 0.4,
  care: 0.6,
  unsaidDeath: 0.85,
  choice: 0.5,
};

const MOOD_ODDS = 5;
const OFFERED = 3;
/** To be offered "happy" after bad news hurts, even as a question. */
const WORTH_OFFERING = { hard: 0.1, pleasant: 0.35 };

function withMood(feelings, mood) {
  const favoured = (isLowMood(mood) && 'hard') || (isGoodMood(mood) && 'pleasant');
  const odds = mapValues(feelings, (chance, feeling) => chance * (sideOf(feeling) === favoured ? MOOD_ODDS : 1));
  const total = totalOf(odds, () => true);
  return mapValues(odds, (one) => one / total);
}

/** "hard", "pleasant", or undefined when it cannot tell. The student's own picks settle it. */
function toneOf(feelings, { picked, named, hinted, isWordsOnly, hasNuance, ending, mood, mayBeGrave }) {
  if (picked.some(isHard)) return 'hard';
  const [hard, pleasant] = [isHard, isPleasant].map((isOnSide) => totalOf(feelings, isOnSide));
  const mayCheer = !isLowMood(mood) && !mayBeGrave;
  if (picked.length > 0) return mayCheer && hard < SURE.hard ? 'pleasant' : undefined;
  if (hard + pleasant < SURE.felt) return undefined;
  const lean = hard / (hard + pleasant);
  const needed = (side) => (isWordsOnly ? SURE.sideByWordsAlone : SURE.side)[side][hinted === side ? 1 : 0];
  // "Proud of it, but too tired to go on": both are true, and the hard one is what needs an answer.
  if (named.some(isPleasant) && isHard(named.at(-1))) return 'hard';
  // An entry that ends on the other side has turned, and its last word is not to be overruled.
  if (lean >= needed('hard')) return ending === 'pleasant' && lean < SURE.despiteEnding ? undefined : 'hard';
  const isClear = [ending, hinted].includes('hard')
    ? hasNuance && 1 - lean >= SURE.despiteHardWords
    : 1 - lean >= needed('pleasant');
  return mayCheer && isClear ? 'pleasant' : undefined;
}

/** The likeliest situation on the tone's side, if it stands out there. A decision needs no tone. */
function situationOf(situations, tone, { graveTopic }) {
  const isChoice = (name) => kindOf(name) === 'choice';
  if (totalOf(situations, isChoice) >= SURE.choice && tone !== 'pleasant') return ranked(situations).find(isChoice);
  if (!tone) return undefined;

  const isOnSide = (name) =>
    Boolean(kindOf(name)) && !isChoice(name) && (kindOf(name) === 'good') === (tone !== 'hard');
  const best = ranked(situations).find(isOnSide);
  // The other side's situations are half ruled out: a tone says little for a situation that was unlikely anyway.
  const rest = totalOf(situations, (name) => Boolean(kindOf(name)) && !isOnSide(name));
  const isUnsaidDeath = best === 'loss' && graveTopic !== 'loss';
  const needed = (isUnsaidDeath && SURE.unsaidDeath) || (SURE[kindOf(best)] ?? SURE.situation);
  return situations[best] / (1 - rest / 2) >= needed ? best : undefined;
}

/** The student's picks, or else the likeliest feeling of the tone, and another if it is likely or called by name. */
function feelingsOf(chances, tone, { picked, named, mood }) {
  // A feeling word may be someone else's, or about the past. One of the other side is bound to get less of a chance.
  const ofTone = totalOf(chances, (feeling) => sideOf(feeling) === tone);
  const isOwn = (feeling) => chances[feeling] > (sideOf(feeling) === tone ? 0.07 * ofTone : 0.02);
  const own = named.filter((feeling) => isOwn(feeling) && !(isLowMood(mood) && isPleasant(feeling)));
  const byTone = (list) => [...list.filter((feeling) => sideOf(feeling) === tone), ...list];
  if (picked.length > 0) return uniq(byTone([...picked, ...own]));
  if (!tone) return [];

  const onSide = ranked(chances).filter((feeling) => sideOf(feeling) === tone);
  const share = (feeling) => chances[feeling] / ofTone;
  const [first, second] = onSide;
  const isMixed = named.some(isHard) && named.some(isPleasant);
  const called = onSide.filter((feeling) => own.includes(feeling) && (isMixed || share(feeling) > share(first) / 3));
  if (called.length > 0) return uniq([...called, ...own]);
  if (share(first) < SURE.feeling) return [];
  return uniq([first, ...(share(second) >= SURE.secondFeeling ? [second] : []), ...own]);
}

/** The next likeliest feelings of the tone. With no tone, of each side that has a fair chance. */
function offeredOf(chances, tone, feelings) {
  const [hard, pleasant] = [isHard, isPleasant].map((isOnSide) => totalOf(chances, isOnSide));
  const isOpen = (side) =>
    tone ? side === tone : { hard, pleasant }[side] / (hard + pleasant) >= WORTH_OFFERING[side];
  const others = ranked(chances).filter((feeling) => isOpen(sideOf(feeling)) && !feelings.includes(feeling));
  const opposite = others.filter((feeling) => sideOf(feeling) !== sideOf(others[0]));
  return uniq([...others.slice(0, OFFERED - 1), ...opposite, ...others]).slice(0, OFFERED);
}

/**
 * `{tone, situation, feelings, offeredFeelings}` from an entry's `entryChances` and what else is known of it. Any but
 * the last is missing or empty when it is not sure.
 */
export function conclude(chances, { mood, picked = [], named = [], ...signs }) {
  const weighed = withMood(chances.feelings, mood);
  const tone = toneOf(weighed, { picked, named, mood, ...signs });
  const feelings = feelingsOf(weighed, tone, { picked, named, mood }).slice(0, REFLECTION_LIMITS.feelings);
  return {
    tone,
    situation: situationOf(chances.situations, tone, signs),
    feelings,
    offeredFeelings: offeredOf(weighed, tone, feelings),
  };
}
