import { readFileSync } from 'node:fs';
import once from 'lodash/once.js';
import sumBy from 'lodash/sumBy.js';
import zipObject from 'lodash/zipObject.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { readWords } from '../words/index.js';
import { blend, bySituation, logsOf, scaled, sourcesOf } from './classifier.js';
import { fluencyState } from './languageModels.js';

export const WEIGHTS_FILE = new URL('weights.json', import.meta.url);

/** Written by fitting/reflection/fit.js. */
export const fitted = once(() => JSON.parse(readFileSync(WEIGHTS_FILE, 'utf8')));

export const sideOf = (feeling) => (isHard(feeling) && 'hard') || (isPleasant(feeling) && 'pleasant') || 'none';

/** The nuance model takes ten times as long as the meaning model, so of several texts it reads this many characters. */
const MOST_FOR_NUANCE = 700;

async function vectorsOf(texts, model, signal) {
  const vectors = texts.length > 0 && (await model?.embed(texts, { signal }).catch(() => undefined));
  signal?.throwIfAborted();
  return vectors || [];
}

/** Each text as `{text, terms, named, graveTopic, vector?, nuance?}`. A model that is away, or fails, gives nothing. */
export async function passagesOf(texts, { models, signal }) {
  const first = texts.filter((_text, at) => at === 0 || sumBy(texts.slice(0, at + 1), 'length') <= MOST_FOR_NUANCE);
  const [vectors, nuances] = await Promise.all([
    vectorsOf(texts, models?.meaning, signal),
    vectorsOf(first, models?.meaning && models.nuance, signal),
  ]);
  return texts.map((text, at) => ({
    text,
    ...readWords(text),
    vector: vectors[at],
    nuance: nuances[at] && scaled(nuances[at], fitted().scales.nuance),
  }));
}

/** The passage with the fluency model's `state`, where it has one. Beside the nuance model's vector it adds nothing. */
export async function withState(passage, { models, signal }) {
  const canRead = passage.vector && !passage.nuance && models.fluency;
  const state = canRead && (await fluencyState(passage.text, models.fluency, signal).catch(() => undefined));
  return state ? { ...passage, state: scaled(state, fitted().scales.state) } : passage;
}

/** What speaks for each feeling: its own classifier's sources, the situation and the side. */
export const feelingSources = ({ own, situations, sides }, { feeling, side, usualFeelings }) => ({
  ...own,
  situation: bySituation(usualFeelings, situations),
  side: logsOf(feeling.labels.map((label) => sides[side.labels.indexOf(sideOf(label))])),
});

/** The large model has no score for "none", which so keeps the average. */
export const withLarge = (sources, scores) => (scores ? { ...sources, large: [...scores, 0] } : sources);

const listOfChances = (classifier, passage) => blend(classifier.blends, sourcesOf(classifier, passage));

/** `{label: chance}` by one of the classifiers "situation", "answer", "shape" and "part". */
export const chancesOf = (name, passage) => zipObject(fitted()[name].labels, listOfChances(fitted()[name], passage));

/** `{situations, feelings}`, each `{label: chance}`. `large` is `largeModelScores`, if there are any. */
export function entryChances(passage, large) {
  const { situation, side, feeling } = fitted();
  const [situations, sides] = [situation, side].map((classifier) => listOfChances(classifier, passage));
  const sources = feelingSources({ own: sourcesOf(feeling, passage), situations, sides }, fitted());
  return {
    situations: zipObject(situation.labels, situations),
    feelings: zipObject(feeling.labels, blend(feeling.blends, withLarge(sources, large))),
  };
}

/** The labels of `{label: chance}`, the likeliest first. */
export const ranked = (chances) => Object.keys(chances).sort((a, b) => chances[b] - chances[a]);

export const totalOf = (chances, isCounted) =>
  Object.entries(chances).reduce((sum, [label, chance]) => sum + (isCounted(label) ? chance : 0), 0);
