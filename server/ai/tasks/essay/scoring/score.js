import { readFileSync } from 'node:fs';
import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import sum from 'lodash/sum.js';
import { TRAITS } from '#domain/essay/grading.js';
import { USUAL_FLOW } from './flow.js';
import { between } from './measures.js';

export const SCORER_FILE = new URL('scorer.json', import.meta.url);

/** Regressions for grading `withModels` and by `rulesAlone`, and one for the CEFR `level`. fitting/essay/fit.js writes it. */
export const SCORER = JSON.parse(readFileSync(SCORER_FILE, 'utf8'));

const SOFT_CEILING = 85;

/** In a short text, surprise shows unusual wording more than errors, so it counts less unless it is far from English. */
function flowFeatures(flow, brevity) {
  const awkwardness = awkwardnessOf({ flow });
  const trust = Math.min(1, 1 - 0.6 * brevity + awkwardness);
  return {
    smoothness: trust * (USUAL_FLOW.functionSurprisal - flow.functionSurprisal),
    clarity: -awkwardness,
    aptness: trust * (flow.contentFit - USUAL_FLOW.contentFit),
  };
}

/** Of a middling short answer. A short answer shows its writer's level mostly by these, so there they count again. */
const USUAL_RANGE = { variety: 0.7, complexity: 0.5, richness: 0.4 };

const rangeIfBrief = (measures) =>
  Object.entries(USUAL_RANGE).map(([name, usual]) => [`${name}IfBrief`, measures.brevity * (measures[name] - usual)]);

/** What the scorer weighs. More of each is better, so with no weight below zero an error can only lower a score. */
export const featuresOf = ({ faults, flow, ...measures }) => ({
  ...pick(measures, 'development', 'richness', 'variety', 'linking', 'complexity', 'shape', 'reach'),
  ...Object.fromEntries(rangeIfBrief(measures)),
  accuracy: -Math.sqrt(sum(Object.values(faults))),
  grammar: -Math.sqrt(faults.grammar + faults.vocabulary),
  mechanics: -Math.sqrt(faults.mechanics),
  ...(flow && flowFeatures(flow, measures.brevity)),
});

/** The scorer is linear in the logarithm of the score, so errors take a share of what the essay would otherwise earn. */
export function predict({ intercept, weights }, features) {
  const raw = Math.exp(intercept + sum(Object.entries(weights).map(([name, weight]) => weight * features[name])));
  const room = 100 - SOFT_CEILING;
  return raw <= SOFT_CEILING ? raw : SOFT_CEILING + room * Math.tanh((raw - SOFT_CEILING) / room);
}

export const qualityOf = (measures) =>
  predict(measures.flow ? SCORER.withModels : SCORER.rulesAlone, featuresOf(measures));

/** From 0 to 1: how far the wording that no rule corrected is from English. Correct prose stays near 0. */
export const awkwardnessOf = ({ flow }) =>
  flow
    ? between(
        0.7,
        2.8,
        flow.functionSurprisal - USUAL_FLOW.functionSurprisal + (USUAL_FLOW.contentFit - flow.contentFit) / 2,
      )
    : 0;

const NO_FAULTS = { grammar: 0, vocabulary: 0, mechanics: 0 };

const spoiltBy = (rate) => Math.exp(-0.17 * Math.sqrt(rate) - 0.03 * rate);

/**
 * Each trait from 0 to 1, around the `level` that the essay would reach with no errors. An error lowers only its own
 * trait, unless the wording is so far from English that the reader loses the thread.
 */
function traitShares(measures) {
  const { development, richness, variety, linking, complexity, shape, faults, additions, flow } = measures;
  const level = qualityOf({ ...measures, faults: NO_FAULTS, flow: flow && USUAL_FLOW }) / 100;
  const awkwardness = awkwardnessOf(measures);
  const spoilt = (trait, weight = 1) => spoiltBy(weight * (faults[trait] + additions[trait]));
  const shares = {
    task: (0.6 * level + 0.4 * development - 0.04) * (1 - 0.4 * awkwardness ** 2),
    organisation: (0.7 * level + 0.15 * linking + 0.25 * shape - 0.17) * (1 - 0.4 * awkwardness ** 2),
    vocabulary:
      (0.7 * level + 0.25 * richness + 0.1 * variety + 0.02) * spoilt('vocabulary', 0.5) * (1 - 0.3 * awkwardness),
    grammar: (0.75 * level + 0.1 * complexity + 0.17) * spoilt('grammar') * (1 - 0.6 * awkwardness),
    mechanics: (0.4 * level + 0.6) * spoilt('mechanics'),
  };
  return mapValues(shares, (share) => clamp(share, 0, 0.98));
}

/** How much of the score, and of each trait, is left after a notice. `share` is how much of the essay it is about. */
const LEFT_AFTER = {
  scrambled: () => ({ score: 0.3, task: 0.2, organisation: 0.1, grammar: 0.1, vocabulary: 0.5 }),
  repeated: (share) => ({ score: 1 - 0.5 * share, task: 1 - 0.5 * share, organisation: 1 - 0.5 * share }),
  promptCopied: (share) => ({ score: 1 - 0.5 * share, task: 1 - share }),
  wordList: (share) => ({ score: 0.95 - 0.6 * share, task: 1 - share, vocabulary: 0.9 - 0.6 * share }),
  tooShort: (share) => Object.fromEntries(['score', ...TRAITS].map((name) => [name, 1 - share])),
  instruction: () => ({ score: 0.97, task: 0.95 }),
};

/** What a doubt about meaning takes at its full weight. */
const LOST_TO = {
  nonsense: { score: 0.65, task: 0.85, organisation: 0.6, vocabulary: 0.6 },
  offTopic: { score: 0.5, task: 0.8 },
  saysLittle: { score: 0.45, task: 0.7, vocabulary: 0.2 },
  disordered: { score: 0.36, organisation: 0.7 },
};
const LOST_TO_MISSING_PART = { score: 0.15, task: 0.3 };
const LOST_TO_UNMET_POINT = { score: 0.03, task: 0.1 };

/** One cause raises several doubts, so only the heaviest counts. */
function leftByMeaning({ doubts = [], missing = [], checklist = [] }, name) {
  const unmet = Math.max(0, checklist.filter(({ met }) => met === false).length - missing.length);
  return min([
    ...doubts.map(({ kind, weight }) => 1 - weight * (LOST_TO[kind][name] ?? 0)),
    (1 - (LOST_TO_MISSING_PART[name] ?? 0)) ** missing.length * (1 - (LOST_TO_UNMET_POINT[name] ?? 0)) ** unmet,
  ]);
}

/** `{score, traits}`, each 0–100, for a reading and, if it was checked, its meaning. */
export function scoreOf({ measures, notices }, meaning = {}) {
  const left = (name) =>
    notices.reduce(
      (all, { kind, share }) => all * (LEFT_AFTER[kind]?.(share)[name] ?? 1),
      leftByMeaning(meaning, name),
    );
  return {
    score: Math.round(qualityOf(measures) * left('score')),
    traits: mapValues(traitShares(measures), (share, trait) => Math.round(100 * share * left(trait))),
  };
}
