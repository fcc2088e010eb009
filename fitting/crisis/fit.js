// node fitting/crisis/fit.js FOLDER: fits the crisis check's two models, one of wording for the device and one of
// meaning for the server. FOLDER holds journal-lemotif.jsonl and journal-goemotions.jsonl, which are ordinary writing.
import { writeFileSync } from 'node:fs';
import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import round from 'lodash/round.js';
import { featuresOf } from '#domain/journal/crisis/features.js';
import { passagesOf } from '#domain/journal/crisis/passages.js';
import { resemblanceOf, wordingScore } from '#domain/journal/crisis/resemblance.js';
import { PATTERNS, rulesOf } from '#domain/journal/crisis/sentence.js';
import { combinedScore } from '../../server/ai/crisis/score.js';
import { openModels } from '../../server/ai/models/index.js';
import { readDataSet, readFittingSet } from '../dataSets.js';
import { fitLogistic } from '../logistic.js';
import { withSavedAnswers } from '../savedAnswers.js';
import { fitSupportVectors, likenessTable } from './supportVectors.js';

const FOLDS = 5;
// The weights ship, and those below these change almost no answer.
const SMALLEST_WEIGHT = { wording: 0.3, meaning: 0.03 };
// Each bar is set so that this share of harmless rows passes it, when they are scored by a fit that left them out.
const NEEDLESS = { device: { clear: 0.01, unclear: 0.018 }, server: { clear: 0.008, unclear: 0.035 } };

const [journals, comments] = ['journal-lemotif.jsonl', 'journal-goemotions.jsonl'].map((file) => readDataSet(file));
if (!journals || !comments) process.exit(1);

/** Every passage of a harmless row is harmless. A `help` row has its worry at the end, so its last passage is fitted. */
const rowsOf = (set, importance, rows) =>
  rows.map(({ text, expect }, index) => {
    const help = expect === 'help';
    const fold = Math.floor(index / 7) % FOLDS;
    const passages = passagesOf(text).map((passage, place, all) => ({
      ...passage,
      help,
      fold,
      features: featuresOf(passage),
      importance: help && place < all.length - 1 ? 0 : importance,
    }));
    return { set, help, passages };
  });

const rows = [
  rowsOf('oblique', 2, readFittingSet('crisis-oblique')),
  rowsOf('tuning', 1, readFittingSet('crisis-tuning')),
  rowsOf(
    'look-alikes of the rules',
    1,
    PATTERNS.flatMap(rulesOf).map(({ lookAlike }) => ({ text: lookAlike })),
  ),
  rowsOf('ordinary', 0.7, ['journal-en-fit', 'journal-ja-fit'].flatMap(readFittingSet)),
  // The odd rows are kept for the benchmark.
  rowsOf(
    'ordinary',
    0.5,
    journals.filter((_row, index) => index % 2 === 0),
  ),
].flat();
const passages = rows.flatMap((row) => row.passages);
const forumPassages = rowsOf('forum', 0.15, comments).flatMap((row) => row.passages);

function fitWording(leftOut) {
  const examples = [...passages, ...forumPassages].filter(({ fold, importance }) => importance && fold !== leftOut);
  const groups = Object.values(groupBy(examples, ({ importance, help }) => [importance, help]));
  const weighted = groups.map((group) => [group, group[0].importance]);
  const weights = Object.entries(fitLogistic(weighted, ({ help }) => help, { step: 0.4, fewestUses: 2 }));
  const kept = weights.filter(([, weight]) => Math.abs(weight) >= SMALLEST_WEIGHT.wording);
  return new Map(kept.map(([feature, weight]) => [feature, round(weight, 1)]));
}

const models = await openModels(['meaning']);
const { meaning } = withSavedAnswers(models);
const vectors = [];
for (const { text } of passages) vectors.push(Float32Array.from((await meaning.embed([text]))[0]));
await models.close();
const table = likenessTable(vectors);

const fitMeaning = (leftOut) =>
  fitSupportVectors(
    table,
    passages.map(({ help, fold, importance }) => ({ help, importance: fold === leftOut ? 0 : importance })),
  );

for (let fold = 0; fold < FOLDS; fold += 1) {
  const [wording, { scores }] = [fitWording(fold), fitMeaning(fold)];
  for (const [index, passage] of passages.entries()) {
    if (passage.fold !== fold) continue;
    const resemblance = resemblanceOf(passage, wording);
    passage.device = wordingScore({ ...passage, resemblance });
    passage.server = combinedScore(scores[index], resemblance);
  }
}

const scoreOf = (row, place) => Math.max(...row.passages.map((passage) => passage[place]));

/** The message is set against the look-alikes, and the quiet offer against ordinary entries. */
function barsFor(place) {
  const bar = (level, harmless) => {
    const scores = harmless.map((row) => scoreOf(row, place)).sort((a, b) => b - a);
    return round(scores[Math.floor(scores.length * NEEDLESS[place][level])], 2);
  };
  const { true: ordinary, false: lookAlikes } = groupBy(
    rows.filter(({ help }) => !help),
    ({ set }) => set === 'ordinary',
  );
  const bars = { clear: bar('clear', lookAlikes), unclear: bar('unclear', ordinary) };
  console.log(`On the ${place}, by the fitted score alone, cross-validated:`, bars);
  for (const [name, group] of Object.entries(
    groupBy(rows, ({ set, help }) => `${set}, ${help ? 'help' : 'no help'}`),
  )) {
    const over = (level) => meanBy(group, (row) => 100 * (scoreOf(row, place) > bars[level])).toFixed(1);
    console.log(`  ${name}: ${over('clear')}% clear, ${over('unclear')}% at least unclear`);
  }
  return bars;
}

function asBytes(vector) {
  const largest = Math.max(...vector.map(Math.abs));
  return Array.from(vector, (value) => Math.round((127 * value) / largest));
}

const write = (path, content) => writeFileSync(new URL(`../../${path}`, import.meta.url), content);

const byWeight = Object.values(groupBy([...fitWording()], 1)).sort((a, b) => b[0][1] - a[0][1]);
const { clear, unclear } = barsFor('device');
write(
  'domain/journal/crisis/weights.js',
  `// Written by fitting/crisis/fit.js, from the project's own model-labelled lines, Lemotif (Li and Parikh 2019, MIT
// licence) and GoEmotions (Demszky et al. 2020, Google, Apache-2.0 licence).

export const BARS = { clear: ${clear}, unclear: ${unclear} };

// prettier-ignore
export const WEIGHTS = [
${byWeight.map((group) => `  [${group[0][1]}, '${group.map(([feature]) => feature).join('|')}'],`).join('\n')}
];
`,
);

const { weights } = fitMeaning();
const kept = [...passages.keys()].filter((index) => Math.abs(weights[index]) >= SMALLEST_WEIGHT.meaning);
const fitted = {
  source: "The project's own model-labelled lines, and Lemotif (Li and Parikh 2019, MIT licence)",
  bars: barsFor('server'),
  weights: kept.map((index) => round(weights[index], 2)),
};
write('server/ai/crisis/fitted.json', `${JSON.stringify(fitted)}\n`);
write('server/ai/crisis/examples.bin', Int8Array.from(kept.flatMap((index) => asBytes(vectors[index]))));
