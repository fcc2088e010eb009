// node fitting/organize/fit.js: fits the kinds of line in a daily review, as a softmax regression on the meaning model.
import { writeFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import meanBy from 'lodash/meanBy.js';
import range from 'lodash/range.js';
import round from 'lodash/round.js';
import { openModels } from '../../server/ai/models/index.js';
import { chancesOf, featuresOf } from '../../server/ai/tasks/organize/kinds.js';
import { readFittingSet } from '../dataSets.js';

const PASSES = 300;
const STEP = 20;
const DECAY = 0.0003;
const FOLDS = 5;

function fit(rows) {
  const weights = Object.fromEntries(rows.map(({ kind, features }) => [kind, features.map(() => 0)]));
  for (let pass = 0; pass < PASSES; pass += 1) {
    const chances = rows.map(({ features }) => chancesOf(features, weights));
    for (const [kind, own] of Object.entries(weights)) {
      own.forEach((weight, at) => (own[at] = weight * (1 - STEP * DECAY)));
      rows.forEach((row, index) => {
        const error = (chances[index][kind] - Number(row.kind === kind)) / rows.length;
        row.features.forEach((amount, at) => (own[at] -= STEP * error * amount));
      });
    }
  }
  return weights;
}

const lines = readFittingSet('review-lines');
const { meaning, close } = await openModels(['meaning']);
const vectors = await meaning.embed(lines.map(({ text }) => text));
await close();
const rows = lines.map(({ text, kind }, index) => ({ kind, features: featuresOf(text, vectors[index]) }));

const leftOut = range(FOLDS).flatMap((fold) => {
  const weights = fit(rows.filter((_row, index) => index % FOLDS !== fold));
  return rows
    .filter((_row, index) => index % FOLDS === fold)
    .map(({ kind, features }) => maxBy(Object.entries(chancesOf(features, weights)), 1)[0] === kind);
});
console.log(`The kind is right for ${round(100 * meanBy(leftOut, Number))}% of lines that a fit left out.`);

const weights = mapValues(fit(rows), (own) => own.map((weight) => round(weight, 2)));
writeFileSync(new URL('../../server/ai/tasks/organize/weights.json', import.meta.url), `${JSON.stringify(weights)}\n`);
