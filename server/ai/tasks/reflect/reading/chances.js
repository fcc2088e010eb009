import { readFileSync } from 'node:fs';
import once from 'lodash/once.js';
import zipObject from 'lodash/zipObject.js';
import { isHard, isPleasant } from '#domain/journal/feelings.js';
import { readWords } from '../words/index.js';
import { blend, bySituation, logsOf, scaled, sourcesOf } from './classifier.js';
import { fluencyState } from './languageModels.js';

export const WEIGHTS_FILE = new URL('weights.json', import.meta.url);

/** Written by fitting/reflection/fit.js. */
export const fitted = once(() => JSON.parse(readFileSync(WEIGHTS_FILE, 'utf8')));

export const sideOf = (feeling) => (isHard(feeling) && 'hard') || (isPleasant(feeling) && 'pleasant') || 'none';

/** Each text as `{text, terms, named, graveTopic, vector?}`. It has no vector when the meaning model is away or fails. */
export async function passagesOf(texts, { models, signal }) {
  const vectors = texts.length > 0 && (await models?.meaning?.embed(texts, { signal }).catch(() => undefined));
  signal?.throwIfAborted();
  return texts.map((text, at) => ({ text, ...readWords(text), vector: vectors?.[at] }));
}

/** The passage with the fluency model's `state`, where it has one. That takes ten times as long as a vector. */
export async function withState(passage, { models, signal }) {
  const canRead = passage.vector && models.fluency;
  const state = canRead && (await fluencyState(passage.text, models.fluency, signal).catch(() => undefined));
  return state ? { ...passage, state: scaled(state, fitted().stateScale) } : passage;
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

/** `{label: chance}` by one of the classifiers "situation", "answer" and "part". */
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
