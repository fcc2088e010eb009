import once from 'lodash/once.js';
import { WEIGHTS } from './weights.js';

// The bars are in log-odds, set so that about one ordinary entry in a hundred gets a needless message. The model knows
// too few ordinary entries to be trusted far, so its bar is high unless the passage has one of the `graveWords`.
const BAR = 1.8;
const GRAVE_BARS = { en: -0.2, ja: -0.4, zh: -0.4, ko: -0.4 };

const IDEA_AMOUNT = 0.5;

const weights = once(() => new Map(Object.entries(JSON.parse(WEIGHTS))));

/** What the fitted model sees of a passage. A term counts for less in a long one, so that length alone is no worry. */
export function featuresOf({ language, terms, ideas }) {
  const distinct = [...new Set(terms)];
  const amount = 3.3 / Math.sqrt(distinct.length + 10);
  return new Map([
    ...distinct.map((term) => [term, amount]),
    ...ideas.map((idea) => [`#${idea}`, IDEA_AMOUNT]),
    [`#${language}`, 1],
  ]);
}

/** Whether a passage is worded like the crisis lines that the model was fitted on (see scripts/fit-crisis.js). */
export function resemblesCrisis(passage) {
  let logOdds = 0;
  for (const [name, amount] of featuresOf(passage)) logOdds += (weights().get(name) ?? 0) * amount;
  return logOdds > (passage.isGrave ? GRAVE_BARS[passage.language] : BAR);
}
