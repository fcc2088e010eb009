import { readFileSync } from 'node:fs';
import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import mean from 'lodash/mean.js';
import sum from 'lodash/sum.js';
import { TRAITS } from '#domain/essay/grading.js';

export const MODEL_FILE = new URL('scorer.json', import.meta.url);

const SOFT_CEILING = 85;

/** Past this many in a hundred words, each further error costs less, so that a beginner's work still earns something. */
const MANY_ERRORS = 8;

/** What the scorer weighs. More of each is better, so with no weight below zero an error can only lower a score. */
export function featuresOf({ faults, ...qualities }) {
  return {
    ...qualities,
    accuracy: -Math.sqrt(sum(Object.values(faults))),
    grammar: -MANY_ERRORS * Math.log1p((faults.grammar + faults.vocabulary) / MANY_ERRORS),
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

const NO_FAULTS = { grammar: 0, vocabulary: 0, mechanics: 0 };

const spoiltBy = (rate) => Math.exp(-0.16 * Math.sqrt(rate) - 0.04 * rate);

/** The traits of the essay with its faults mended, from 0 to 1, around the `level` that it would then score. */
function mendedTraits({ development, richness, variety, linking, complexity, shape }, level) {
  const shares = {
    task: 0.5 * level + 0.5 * development + 0.05,
    organisation: 0.7 * level + 0.2 * linking + 0.25 * shape - 0.15,
    vocabulary: 0.6 * level + 0.3 * richness + 0.12 * variety + 0.02,
    grammar: 0.8 * level + 0.12 * complexity + 0.16,
    mechanics: 0.7 * level + 0.4,
  };
  const scale = level / mean(Object.values(shares));
  return mapValues(shares, (share) => clamp(share * scale, 0, 0.98));
}

/** With this much of the score's loss falling on every trait, and the rest on those at fault, their mean is near the score. */
const SHARED_LOSS = 0.7;

/** Each trait from 0 to 1. Both factors fall with every fault, so no fault can raise a trait. */
function traitShares(measures) {
  const { grammar, vocabulary, mechanics } = measures.faults;
  const ownFaults = { task: 0, organisation: 0, vocabulary: vocabulary / 2, grammar, mechanics };
  const mended = qualityOf({ ...measures, faults: NO_FAULTS });
  const kept = (qualityOf(measures) / mended) ** SHARED_LOSS;
  return mapValues(mendedTraits(measures, mended / 100), (share, trait) => share * kept * spoiltBy(ownFaults[trait]));
}

/** How much of the score, and of each trait, is left after a notice. `share` is how much of the essay it is about. */
const LEFT_AFTER = {
  scrambled: () => ({ score: 0.2, task: 0.2, organisation: 0.1, grammar: 0.1, vocabulary: 0.5 }),
  offTopic: () => ({ score: 0.5, task: 0.2 }),
  repeated: (share) => ({ score: 1 - 0.5 * share, task: 1 - 0.5 * share, organisation: 1 - 0.5 * share }),
  promptCopied: (share) => ({ score: 1 - 0.5 * share, task: 1 - share }),
  wordList: (share) => ({ score: 0.95 - 0.6 * share, task: 1 - share, vocabulary: 0.9 - 0.6 * share }),
  tooShort: (share) => Object.fromEntries(['score', ...TRAITS].map((name) => [name, 1 - share])),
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
