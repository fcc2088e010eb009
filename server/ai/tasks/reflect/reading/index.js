import { isHard } from '#domain/journal/feelings.js';
import { sentencesOf } from '#domain/sentences.js';
import { withShorterLimit } from '../../../timeLimit.js';
import { kindOf } from '../situations.js';
import { entryChances, passagesOf, ranked, totalOf, withState } from './chances.js';
import { conclude } from './conclusions.js';
import { isEnglishScript, largeModelScores } from './languageModels.js';

const MOST_SENTENCES = 16;
const LARGE_MODEL_WAIT_MS = 8000;
/** Above this chance of the first feeling, the large model is not worth waiting for. */
const SETTLED = 0.7;
/** Above this chance of a situation that calls for care, nothing cheerful is said and no study is suggested. */
const MAY_NEED_CARE = 0.3;
/** The word lists alone may call for care where the meaning model gives their topic this chance. */
const BACKS_THE_LIST = 0.03;
const WORTH_BACKING = 0.3;

const needsCare = (situation) => kindOf(situation) === 'care';

/** A passage with its `chances`, and what they show by themselves. */
export function readPassage(passage, known = {}, large = undefined) {
  const chances = entryChances(passage, large);
  const { named, hinted, graveTopic, vector, nuance } = passage;
  const signs = { named, hinted, graveTopic, isWordsOnly: !vector, hasNuance: Boolean(nuance) };
  return { ...passage, chances, ...conclude(chances, { ...signs, ...known }) };
}

async function askLargeModel({ text, state, nuance, chances }, language, { models, signal }) {
  const large = models?.large;
  const isOpen = Math.max(...Object.values(chances.feelings)) < SETTLED;
  if (
    !(state || nuance) ||
    !isEnglishScript(text) ||
    !isOpen ||
    !large?.passed('feelings', language) ||
    large.isBusy?.()
  )
    return undefined;
  const ask = (limit) => largeModelScores(text, large, limit);
  return withShorterLimit(ask, LARGE_MODEL_WAIT_MS, signal).catch(() => undefined);
}

/** One sentence about a death outweighs a page about revision, though it hardly moves the whole entry's vector. */
function careIn(readings) {
  const isListed = ({ graveTopic, chances, vector, tone }) =>
    graveTopic && tone !== 'pleasant' && (!vector || chances.situations[graveTopic] > BACKS_THE_LIST);
  const found = readings.find(({ situation }) => needsCare(situation)) ?? readings.find(isListed);
  return found && { ...found, situation: needsCare(found.situation) ? found.situation : found.graveTopic };
}

/** Its feelings are those of the sentence that calls for care, unless the student picked some or the whole agrees. */
function withCare(whole, care, known) {
  const own = [whole, care].find(({ tone, feelings }) => tone === 'hard' && feelings.length > 0)?.feelings;
  const likeliest = ranked(care.chances.feelings).filter(isHard);
  const feelings = known.picked.length > 0 ? whole.feelings : (own ?? likeliest.slice(0, 1));
  const offeredFeelings = likeliest.filter((feeling) => !feelings.includes(feeling)).slice(0, 3);
  return { ...whole, tone: 'hard', situation: care.situation, feelings, offeredFeelings };
}

/** A long entry's vector is a blur, so its likeliest situation stands if one of its sentences is sure of it. */
function situationAmong(sentences, whole) {
  const likeliest = ranked(whole.chances.situations).find(kindOf);
  const isBacked = sentences.some(({ tone, situation }) => tone === whole.tone && situation === likeliest);
  return isBacked && whole.chances.situations[likeliest] > WORTH_BACKING ? likeliest : undefined;
}

/**
 * What the built-in engine makes of one entry: a `readPassage` of the whole, with one for each of its `sentences`.
 * `mayNeedCare` rules out a study step.
 */
export async function readEntry({ text, mood, feelings: picked = [] }, language, context) {
  const all = sentencesOf(text).map((sentence) => sentence.text);
  const ends = all.filter((_, at) => at < MOST_SENTENCES / 2 || at >= all.length - MOST_SENTENCES / 2);
  const [bare, ...parts] = await passagesOf(all.length > 1 ? [text, ...ends] : [text], context);
  const passage = await withState(bare, context);
  const sentences = parts.map((part) => readPassage(part));

  const alone = readPassage(passage);
  const care = careIn([alone, ...sentences]);
  const mayNeedCare = Boolean(care) || totalOf(alone.chances.situations, needsCare) > MAY_NEED_CARE;
  const known = {
    mood,
    picked,
    ending: sentences.at(-1)?.tone,
    mayBeGrave: mayNeedCare || context.concern === 'unclear',
  };
  const whole = readPassage(passage, known, await askLargeModel(alone, language, context));

  const reading = care
    ? withCare(whole, care, known)
    : { ...whole, situation: whole.situation ?? situationAmong(sentences, whole) };
  return { ...reading, mood, picked, mayNeedCare, sentences };
}
