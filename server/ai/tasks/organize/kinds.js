import { readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import sum from 'lodash/sum.js';
import { closeness } from '../../models/vectors.js';
import { cuesOf } from './cues.js';

// A line's kind is `done`, `task` (work that is left), `remark` (a feeling, a habit or a forecast), `plan` or `nothing`.

const CUE_WEIGHT = 0.35;

/** Written by fitting/organize/fit.js. */
const fittedWeights = once(() => JSON.parse(readFileSync(new URL('weights.json', import.meta.url))));

/** A line's meaning, its cues, and a constant. */
export const featuresOf = (line, vector) => [
  ...vector,
  ...Object.values(cuesOf(line)).map((cue) => cue * CUE_WEIGHT),
  CUE_WEIGHT,
];

/** The chance of each kind. They add up to 1. */
export function chancesOf(features, weights = fittedWeights()) {
  const odds = mapValues(weights, (own) => Math.exp(closeness(features, own)));
  const total = sum(Object.values(odds));
  return mapValues(odds, (each) => each / total);
}

/** A map from each line to its `chancesOf`. It is empty without the meaning model, or if that fails. */
export async function readKinds(lines, { models, signal }) {
  const vectors = await models?.meaning?.embed(lines, { signal }).catch((error) => {
    if (error.code !== 'model_failed') throw error;
  });
  return new Map(vectors?.map((vector, index) => [lines[index], chancesOf(featuresOf(lines[index], vector))]));
}
