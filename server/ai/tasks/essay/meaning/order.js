import mean from 'lodash/mean.js';
import sum from 'lodash/sum.js';
import { closeness } from '../../../models/vectors.js';
import { HEADING } from '../surprisal.js';
import { JUDGES, oddsOfSentence } from './judges.js';

export const FEWEST_TO_ORDER = 5;
const MOST_CHARACTERS_AGAIN = 650;

/** Each sentence as `{text, vector}`, without what the essay's sentences share: its subject says nothing of their order. */
export function apartFromSubject({ sentences, vectors }) {
  const centre = vectors[0].map((_value, at) => mean(vectors.map((vector) => vector[at])));
  return sentences.map(({ text }, index) => ({ text, vector: vectors[index].map((value, at) => value - centre[at]) }));
}

/** The log of how much likelier than the others one sentence is, by a judge's odds for each. */
const leadOf = (odds, at) => odds.at(at) - Math.log(mean(odds.map(Math.exp)));

/** Whether the first sentence reads like an opening, the last like an ending, and the later ones like later ones. */
export function orderFeatures(read, subject, judges = JUDGES) {
  const sentences = apartFromSubject(read);
  const odds = (name) => sentences.map((sentence) => oddsOfSentence(judges[name], sentence));
  const places = sentences.map((_sentence, at) => at - (sentences.length - 1) / 2);
  const toSubject = read.vectors.map((vector) => (subject ? closeness(vector, subject.vector) : 0));
  return {
    opening: leadOf(odds('opens'), 0),
    ending: leadOf(odds('closes'), -1),
    progress: sum(odds('comesLate').map((late, at) => late * places[at])) / Math.hypot(...places),
    opensOnSubject: toSubject[0] - mean(toSubject),
    lossInReverse: 0,
  };
}

/** The same, with how much less likely the first sentences are in the reverse order. A shuffled essay loses nothing. */
export async function closerOrderFeatures(features, { sentences }, fluency) {
  const first = sentences.filter(({ end }) => end - sentences[0].start <= MOST_CHARACTERS_AGAIN);
  if (first.length < 2) return features;
  const orders = [first, first.toReversed()].map((some) => some.map(({ text }) => text).join(' '));
  const [given, reversed] = await fluency.score(orders, { prefix: HEADING });
  return { ...features, lossInReverse: (reversed - given) / Math.sqrt(first.length) };
}
