import mapValues from 'lodash/mapValues.js';
import { isHard } from '#domain/journal/feelings.js';

/** What a fitted model sees of an entry: its terms, their valence, and the weight of its feeling words. */
export function featuresOf(clauses, language) {
  const amounts = new Map();
  const add = (name, amount) => amounts.set(name, (amounts.get(name) ?? 0) + amount);
  const terms = new Set();

  for (const { plain, cues, emphasis } of clauses) {
    for (const { term, valence } of language.termsOf(plain)) {
      terms.add(term);
      if (valence) add(valence > 0 ? '#good words' : '#bad words', Math.abs(valence) * emphasis);
    }
    for (const { feeling, kind, weight } of cues) {
      add(`#${feeling}`, weight * emphasis);
      add(isHard(feeling) ? '#hard' : '#pleasant', weight * emphasis);
      if (kind === 'named') add(`#named ${feeling}`, 1);
    }
  }
  return new Map([
    ...[...amounts].map(([name, amount]) => [name, Math.log1p(amount)]),
    ...[...terms].map((term) => [term, language.termWeight / Math.sqrt(terms.size + 4)]),
    ['#bias', 1],
  ]);
}

/** The chance that a logistic model, given as a Map of weights, gives to these features. */
export function chance(weights, features) {
  let sum = 0;
  for (const [name, amount] of features) sum += (weights.get(name) ?? 0) * amount;
  return 1 / (1 + Math.exp(-sum));
}

/**
 * Turns fitted weights (see fitting/feelings/fit.js) into a reader of clauses. It gives the chance that they show any
 * feeling (`shown`), that the day was `hard`, and of each feeling that it was fitted for.
 */
export function feelingModel(fitted, language) {
  const models = mapValues(fitted, (weights) => new Map(Object.entries(weights)));
  return (clauses) => {
    const features = featuresOf(clauses, language);
    return mapValues(models, (weights) => chance(weights, features));
  };
}
