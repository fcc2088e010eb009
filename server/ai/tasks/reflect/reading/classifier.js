import { closeness } from '../../../models/vectors.js';

/** Fitted weights are stored as whole numbers, in these parts of one. */
export const WEIGHT_SCALE = 20;

const SMALLEST_CHANCE = 1e-5;

export function softmax(scores) {
  const top = Math.max(...scores);
  const powers = Array.from(scores, (score) => Math.exp(score - top));
  const total = powers.reduce((sum, power) => sum + power);
  return powers.map((power) => power / total);
}

export const logsOf = (chances) => chances.map((chance) => Math.log(chance + SMALLEST_CHANCE));

/** How close an entry's vector is to each label's fitted direction, as log chances. */
export const byCloseness = ({ directions, offsets }, vector) =>
  logsOf(softmax(directions.map((direction, label) => (closeness(direction, vector) + offsets[label]) / WEIGHT_SCALE)));

/** Log chances from an entry's `terms`, a Map of amounts. `weights` has `[label, weight, label, weight…]` by term. */
export function byWords(weights, terms, labelCount) {
  const scores = new Float64Array(labelCount);
  for (const [term, amount] of terms) {
    const pairs = Object.hasOwn(weights, term) ? weights[term] : [];
    for (let at = 0; at < pairs.length; at += 2) scores[pairs[at]] += (pairs[at + 1] * amount) / WEIGHT_SCALE;
  }
  return logsOf(softmax(scores));
}

/** The name under which the blend of these sources is fitted, such as "words+meaning". */
export const blendName = (sources) => Object.keys(sources).join('+');

/** Each label's chance from several sources' scores, `{name: scores}`, by the fitted weight of each source. */
export function blend(blends, sources) {
  const weights = blends[blendName(sources)];
  const lists = Object.values(sources);
  return softmax(lists[0].map((_, label) => lists.reduce((sum, scores, at) => sum + weights[at] * scores[label], 0)));
}

/** A model's numbers, each on one scale, and with a length of about one, as a meaning vector has. */
export const scaled = (state, { means, spreads }) =>
  Float32Array.from(state, (value, at) => (value - means[at]) / spreads[at] / Math.sqrt(state.length));

/** What a fitted classifier's own sources make of a passage, `{terms, vector?, state?, nuance?}`. The last two are `scaled`. */
export const sourcesOf = (classifier, { terms, vector, state, nuance }) => ({
  words: byWords(classifier.words, terms, classifier.labels.length),
  ...(vector && { meaning: byCloseness(classifier.meaning, vector) }),
  ...(vector && state && classifier.fluency && { fluency: byCloseness(classifier.fluency, state) }),
  ...(vector && nuance && { nuance: byCloseness(classifier.nuance, nuance) }),
});

/** The log chance of each feeling, going by the situations' chances and the feelings that usually come with each. */
export const bySituation = (usualFeelings, chances) =>
  logsOf(
    usualFeelings[0].map((_, at) => chances.reduce((sum, chance, one) => sum + chance * usualFeelings[one][at], 0)),
  );
