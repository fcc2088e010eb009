import mean from 'lodash/mean.js';
import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';
import { readEssay } from '../../server/ai/tasks/essay/read.js';
import { featuresOf, predict } from '../../server/ai/tasks/essay/scoring/score.js';
import { spread } from '../statistics.js';

export const FOLDS = 5;
const RIDGE = 20;
const ROUNDS = 100;
const LOWEST_LABEL = 35;
const SPREAD_KEPT = 0.85;

/**
 * EssayJudge's essays all describe charts in about 170 words, so it hardly varies in what marks out a good opinion
 * essay, and a short clean answer must beat a long faulty one. These are the least that each feature counts for, set
 * by judgement and not by any data.
 */
const LEAST = {
  development: 0.5,
  richness: 0.2,
  variety: 0.06,
  linking: 0.05,
  complexity: 0.07,
  shape: 0.05,
  accuracy: 0.125,
  grammar: 0.025,
};

/** EssayJudge's rows as `{prompt, score, features}`. */
export async function examplesFrom(rows) {
  const examples = [];
  for (const { prompt, text, score } of rows) {
    examples.push({ prompt, score, features: featuresOf((await readEssay({ prompt, essay: text })).measures) });
  }
  return examples;
}

/** Ridge regression with no weight below zero, by coordinate descent on centred columns. */
function regress(columns, targets) {
  const weights = columns.map(() => 0);
  const middle = mean(targets);
  const residuals = targets.map((target) => target - middle);
  const centres = columns.map((column) => mean(column));
  const centred = columns.map((column, at) => column.map((value) => value - centres[at]));
  for (let round = 0; round < ROUNDS; round += 1) {
    centred.forEach((column, at) => {
      const squares = sum(column.map((value) => value ** 2));
      const fit = sum(column.map((value, row) => value * residuals[row])) + weights[at] * squares;
      const weight = Math.max(0, fit / (squares * (1 + RIDGE / targets.length)));
      column.forEach((value, row) => (residuals[row] -= (weight - weights[at]) * value));
      weights[at] = weight;
    });
  }
  return weights;
}

/** A regression's guesses huddle round the mean, so the weights are stretched most of the way to the labels' spread. */
export function fitScorer(examples) {
  const names = Object.keys(LEAST);
  const targets = examples.map(({ score }) => Math.log(Math.max(LOWEST_LABEL, score)));
  const columns = names.map((name) => examples.map(({ features }) => features[name]));
  const totals = (weights) =>
    targets.map((_target, row) => sum(weights.map((weight, at) => weight * columns[at][row])));
  const plain = regress(columns, targets);
  const stretch = (SPREAD_KEPT * spread(targets)) / spread(totals(plain));
  const weights = plain.map((weight, at) => Math.max(LEAST[names[at]], weight * stretch));
  return {
    intercept: mean(targets) - mean(totals(weights)),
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
