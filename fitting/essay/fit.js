// node fitting/essay/fit.js FOLDER: fits the essay scorer on FOLDER/essays-essayjudge.jsonl and our own answers.
import { writeFileSync } from 'node:fs';
import round from 'lodash/round.js';
import { CEFR_LEVELS } from '#domain/essay/grading.js';
import { SCORER_FILE } from '../../server/ai/tasks/essay/scoring/score.js';
import { readDataSet } from '../dataSets.js';
import { quadraticKappa } from '../statistics.js';
import { openSavedModels } from '../savedAnswers.js';
import { FOLDS, crossValidate, examplesFrom, fitLevels, fitScorer } from './scorer.js';

const rows = readDataSet('essays-essayjudge.jsonl');
if (!rows) process.exit(2);

function fit(name, examples) {
  const kappa = quadraticKappa(
    crossValidate(examples).slice(0, rows.length),
    rows.map(({ score }) => score),
  );
  console.log(`${name}: quadratic weighted kappa ${kappa.toFixed(3)}, in ${FOLDS} folds grouped by prompt`);
  return fitScorer(examples);
}

const models = await openSavedModels(['fluency']);
const examples = await examplesFrom(rows, models);
await models.close();
const scorer = {
  fittedOn: `${rows.length} essays of EssayJudge (Su et al. 2025, github.com/jsu360/EssayJudge), scored by its educators, and ${examples.length - rows.length} model-labelled answers`,
  licence: 'Apache-2.0',
  withModels: fit('With the models', examples),
  rulesAlone: fit('Rules alone', await examplesFrom(rows)),
  level: fitLevels(examples, CEFR_LEVELS),
};
const rounded = (_name, value) => (typeof value === 'number' ? round(value, 4) : value);
writeFileSync(SCORER_FILE, `${JSON.stringify(scorer, rounded, 2)}\n`);
