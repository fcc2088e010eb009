import { readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';

export const MODEL_FILE = new URL('scorer.json', import.meta.url);

const SOFT_CEILING = 85;

/** What the scorer weighs. More of each is better, so with no weight below zero an error can only lower a score. */
export function featuresOf({ faults, ...qualities }) {
  return {
    ...qualities,
    accuracy: -Math.sqrt(sum(Object.values(faults))),
    grammar: -(faults.grammar + faults.vocabulary),
  };
}

/** The scorer is linear in the logarithm of the score, so errors take a share of what the essay would otherwise earn. */
export function predict({ intercept, weights }, features) {
  const raw = Math.exp(intercept + sum(Object.entries(weights).map(([name, weight]) => weight * features[name])));
  const room = 100 - SOFT_CEILING;
  return raw <= SOFT_CEILING ? raw : SOFT_CEILING + room * Math.tanh((raw - SOFT_CEILING) / room);
}

const fitted = JSON.parse(readFileSync(MODEL_FILE, 'utf8'));

export const qualityOf = (measures) => predict(fitted, featuresOf(measures));

const spoiltBy = (rate, halfAt) => 0.5 ** (rate / halfAt);

/** Each trait from 0 to 1. A few clean words show little, so accuracy counts in full only in a developed answer. */
function traitShares({ development, richness, variety, linking, complexity, shape, faults }) {
  const shown = Math.min(1, 0.5 + development);
  return {
    task: 0.12 + 0.84 * development,
    organisation: shown * (0.2 + 0.4 * linking + 0.22 * shape + 0.14 * development),
    vocabulary: shown * (0.34 + 0.44 * richness + 0.22 * variety) * spoiltBy(faults.vocabulary, 8),
    grammar: shown * (0.72 + 0.26 * complexity) * spoiltBy(faults.grammar, 7),
    mechanics: shown * 0.98 * spoiltBy(faults.mechanics, 8),
  };
}

/** How much of the score, and of each trait, is left after a notice. `share` is how much of the essay it is about. */
const LEFT_AFTER = {
  scrambled: () => ({ score: 0.2, task: 0.2, organisation: 0.1, grammar: 0.1, vocabulary: 0.5 }),
  offTopic: () => ({ score: 0.5, task: 0.2 }),
  repeated: (share) => ({ score: 1 - 0.3 * share, task: 1 - 0.5 * share, organisation: 1 - 0.5 * share }),
  promptCopied: (share) => ({ score: 1 - 0.5 * share, task: 1 - share }),
  wordList: (share) => ({ score: 0.95 - 0.6 * share, task: 1 - share, vocabulary: 0.9 - 0.6 * share }),
  instruction: () => ({ score: 0.97, task: 0.95 }),
};

/** `{score, traits}`, each 0–100. */
export function scoreOf(measures, notices) {
  const left = (name) => notices.reduce((all, { kind, share }) => all * (LEFT_AFTER[kind]?.(share)[name] ?? 1), 1);
  return {
    score: Math.round(qualityOf(measures) * left('score')),
    traits: mapValues(traitShares(measures), (share, trait) => Math.round(100 * share * left(trait))),
  };
}
