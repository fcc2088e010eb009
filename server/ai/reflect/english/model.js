import mapValues from 'lodash/mapValues.js';
import { chance, featuresOf } from './features.js';

/**
 * Turns fitted weights (see scripts/fit-feelings.js) into a reader of English clauses. It gives the chance that they
 * show any feeling (`shown`), that the day was `hard`, and of each feeling that it was fitted for.
 */
export function feelingModel(fitted) {
  const models = mapValues(fitted, (weights) => new Map(Object.entries(weights)));
  return (clauses) => {
    const features = featuresOf(clauses);
    return mapValues(models, (weights) => chance(weights, features));
  };
}
