import once from 'lodash/once.js';
import { featuresOf } from './features.js';
import { WEIGHTS } from './weights.js';

const weights = once(
  () => new Map(WEIGHTS.flatMap(([weight, features]) => features.split('|').map((feature) => [feature, weight]))),
);

/** How much a passage is worded like the crisis lines that the model was fitted on, in log-odds. */
export function resemblanceOf(passage, fitted = weights()) {
  let logOdds = 0;
  for (const [name, amount] of featuresOf(passage)) logOdds += (fitted.get(name) ?? 0) * amount;
  return logOdds;
}

// The model knows too few ordinary entries to be trusted far, unless a passage has one of the grave words.
const DOUBT = 1.5;

/** The score by which wording alone is judged, where no pattern was found. */
export const wordingScore = ({ resemblance, isGrave }) => (isGrave ? resemblance : resemblance - DOUBT);
