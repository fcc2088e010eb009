import clamp from 'lodash/clamp.js';
import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import { closeness } from '../../../models/vectors.js';
import { partsMissing, tick } from './checklist.js';
import { JUDGES, oddsOf } from './judges.js';
import { FEWEST_TO_ORDER, closerOrderFeatures, orderFeatures } from './order.js';
import { senseFeatures, substanceFeatures } from './substance.js';
import { mayMissOpenPrompt, subjectOf, topicFeatures } from './topic.js';

const FEWEST_WORDS = 20;
const FEWEST_TO_REPEAT = 4;
export const FEWEST_FOR_TOPIC = 35;
/** A beginner's few short sentences are a list, which may come in any order. */
const FEWEST_FOR_ORDER = 50;
const MOST_SENTENCES = 60;
/** An essay this near the bank's own answers to its prompt is on the subject, whatever its words. */
const LIKE_THE_GUIDE = 0.55;
/** In log odds. A doubt grows to half of its weight where it becomes sure, and to all of it this much further on. */
const BEYOND_SURE = 2;

/** The reading with the meaning model's `vectors` for its sentences, and `whole` for all of them. */
export async function embedded(reading, meaning) {
  const sentences = reading.sentences.slice(0, MOST_SENTENCES);
  const [whole, ...vectors] = await meaning.embed([reading.text, ...sentences.map(({ text }) => text)]);
  return { ...reading, sentences, vectors, whole };
}

/** `{kind, weight, isSure}`. The weight runs from 0 to 1 with no jump, and is slight until the judge is nearly sure. */
function doubtOf(name, features, kind = name) {
  const { doubtFrom, sureFrom, ...judge } = JUDGES[name];
  const odds = oddsOf(judge, features);
  const share = (from, to) => clamp((odds - from) / (to - from), 0, 1);
  return {
    kind,
    weight: (share(doubtFrom, sureFrom) ** 2 + share(sureFrom, sureFrom + BEYOND_SURE)) / 2,
    isSure: odds >= sureFrom,
  };
}

async function doubtOfTopic(read, subject, guide, meaning) {
  const [judge, features] = subject && read.words >= FEWEST_FOR_TOPIC ? topicFeatures(read, subject) : [];
  if (!judge || (judge === 'offOpenPrompt' && !mayMissOpenPrompt(read))) return undefined;
  const doubt = doubtOf(judge, features, 'offTopic');
  if (!guide || doubt.weight === 0) return doubt;
  const answers = await meaning.embed([guide.sampleAnswer, guide.checklist.flatMap(({ like }) => like).join(' ')]);
  return max(answers.map((answer) => closeness(answer, read.whole))) >= LIKE_THE_GUIDE ? undefined : doubt;
}

/** A second reading takes time, so an essay is spared it when it looks in order without one. */
async function doubtOfOrder(read, subject, fluency) {
  if (read.sentences.length < FEWEST_TO_ORDER || read.words < FEWEST_FOR_ORDER) return undefined;
  const features = orderFeatures(read, subject);
  if (doubtOf('disordered', features).weight === 0) return undefined;
  return doubtOf('disordered', await closerOrderFeatures(features, read, fluency));
}

/**
 * What the models make of an essay's meaning: its `doubts`, the gravest first; the parts of a letter that are `missing`;
 * the `checklist` of a prompt of the bank, ticked; and the sentence `nearest` to the prompt's subject.
 */
export async function readMeaning(reading, guide, { meaning, fluency }) {
  const points = guide?.checklist ?? [];
  if (reading.sentences.length === 0) {
    return { doubts: [], missing: [], checklist: points.map(({ key }) => ({ key, met: false })) };
  }
  const [read, subject] = await Promise.all([embedded(reading, meaning), subjectOf(reading.prompt, meaning)]);
  const doubts =
    read.words < FEWEST_WORDS
      ? []
      : [
          doubtOf('nonsense', senseFeatures(read)),
          await doubtOfTopic(read, subject, guide, meaning),
          read.sentences.length >= FEWEST_TO_REPEAT && doubtOf('saysLittle', substanceFeatures(read)),
          await doubtOfOrder(read, subject, fluency),
        ].filter((doubt) => doubt?.weight > 0);
  // "First" and "because" prove nothing in an essay that does not answer.
  const answers = doubts.every(({ kind, isSure }) => !isSure || kind === 'disordered');
  const ticks = await Promise.all(points.map((point) => tick(point, read, meaning)));
  return {
    doubts,
    missing: await partsMissing(read.prompt, read, meaning),
    checklist: ticks.map((one) => (answers || !one.met ? one : { key: one.key, met: null })),
    subject: subject?.text,
    nearest:
      subject && maxBy(read.sentences, (one) => closeness(read.vectors[read.sentences.indexOf(one)], subject.vector)),
  };
}
