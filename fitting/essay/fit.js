// node fitting/essay/fit.js FOLDER: fits the built-in essay scorer on FOLDER/essays-essayjudge.jsonl.
import { writeFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';
import { FOLDS, crossValidate, examplesFrom, fitScorer } from './scorer.js';
import { quadraticKappa } from '../statistics.js';
import { readDataSet } from '../dataSets.js';
import { MODEL_FILE } from '../../server/ai/tasks/essay/scoring/score.js';

const rows = readDataSet('essays-essayjudge.jsonl');
if (!rows) process.exit(2);

const examples = await examplesFrom(rows);
const { intercept, weights } = fitScorer(examples);
const scorer = {
  fittedOn: `${rows.length} essays of EssayJudge (Su et al. 2025, github.com/jsu360/EssayJudge), scored by its educators`,
  licence: 'Apache-2.0',
  intercept: round(intercept, 4),
  weights: mapValues(weights, (weight) => round(weight, 4)),
};
writeFileSync(MODEL_FILE, `${JSON.stringify(scorer, null, 2)}\n`);

const kappa = quadraticKappa(
  crossValidate(examples),
  rows.map(({ score }) => score),
);
console.log(scorer);
console.log(`Quadratic weighted kappa, ${FOLDS} folds grouped by prompt: ${kappa.toFixed(3)}`);
