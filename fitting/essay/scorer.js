import mean from 'lodash/mean.js';
import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';
import { forLevel } from '../../server/ai/tasks/essay/scoring/cefr.js';
import { featuresOf, predict } from '../../server/ai/tasks/essay/scoring/score.js';
import { spread } from '../statistics.js';
import { inTurn, ownAnswers, readForFitting } from './reading.js';

export const FOLDS = 5;
const SHRINKAGE = 1.04;
const ROUNDS = 100;
const LOWEST_LABEL = 30;

/**
 * EssayJudge's essays all describe charts in about 170 words. Our own model-labelled answers bring other kinds, lengths
 * and levels, and together count for this share of what EssayJudge does.
 */
const OWN_SHARE = 0.2;

/** `{prompt, score, measures, features}` for each of EssayJudge's rows and then each of our own, which has `cefr`. */
export async function examplesFrom(rows, models) {
  const own = ownAnswers().filter(({ cefr }) => cefr);
  return inTurn([...rows.map((row) => ({ ...row, essay: row.text })), ...own], async (row) => {
    const { measures } = await readForFitting(row, models);
    const weight = row.cefr ? (row.weight * OWN_SHARE * rows.length) / own.length : 1;
    return { ...row, weight, measures, features: featuresOf(measures) };
  });
}

/** Weighted least squares with no weight below zero, by coordinate descent on centred columns. */
function regress(columns, targets, average) {
  const weights = columns.map(() => 0);
  const centred = (values) => {
    const centre = average(values);
    return values.map((value) => value - centre);
  };
  const residuals = centred(targets);
  const inputs = columns.map(centred);
  for (let round = 0; round < ROUNDS; round += 1) {
    inputs.forEach((column, at) => {
      const squares = average(column.map((value) => value ** 2));
      const fit = average(column.map((value, row) => value * residuals[row])) + weights[at] * squares;
      const weight = Math.max(0, fit / (squares * SHRINKAGE)) || 0;
      column.forEach((value, row) => (residuals[row] -= (weight - weights[at]) * value));
      weights[at] = weight;
    });
  }
  return weights;
}

/** A regression's guesses huddle round the mean, so the weights are stretched to the labels' spread. */
export function fitScorer(examples) {
  const names = Object.keys(examples[0].features);
  const total = sum(examples.map(({ weight }) => weight));
  const average = (values) => sum(values.map((value, row) => value * examples[row].weight)) / total;
  const targets = examples.map(({ score }) => Math.log(Math.max(LOWEST_LABEL, score)));
  const columns = names.map((name) => examples.map(({ features }) => features[name]));
  const totals = (weights) =>
    targets.map((_target, row) => sum(weights.map((weight, at) => weight * columns[at][row])));
  const plain = regress(columns, targets, average);
  const stretch = spread(targets) / spread(totals(plain));
  const weights = plain.map((weight) => weight * stretch);
  return {
    intercept: average(targets) - average(totals(weights)),
    weights: Object.fromEntries(names.map((name, at) => [name, weights[at]])),
  };
}

/** Each example's score from a scorer that was fitted without any essay on its prompt. */
export function crossValidate(examples) {
  const prompts = uniq(examples.map(({ prompt }) => prompt));
  const foldOf = ({ prompt }) => prompts.indexOf(prompt) % FOLDS;
  const scorers = Array.from({ length: FOLDS }, (_none, fold) =>
    fitScorer(examples.filter((one) => foldOf(one) !== fold)),
  );
  return examples.map((example) => predict(scorers[foldOf(example)], example.features));
}

/**
 * A scorer for the CEFR level, from our own placement answers, since EssayJudge has no levels. Each level after the first
 * starts halfway between its answers' mean score and that of the level below.
 */
export function fitLevels(examples, levels) {
  const own = examples
    .filter(({ isForPlacement }) => isForPlacement)
    .map((one) => ({ ...one, features: featuresOf(forLevel(one.measures)) }));
  const scorer = fitScorer(own);
  const means = levels.map((level) =>
    mean(own.filter(({ cefr }) => cefr === level).map(({ features }) => predict(scorer, features))),
  );
  return { ...scorer, levelsFrom: means.slice(1).map((score, at) => (score + means[at]) / 2) };
}
