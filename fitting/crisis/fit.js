// node fitting/crisis/fit.js FOLDER: fits the crisis check: a model of wording for the device, and for the server one
// over each model's vectors. FOLDER holds journal-lemotif.jsonl and journal-goemotions.jsonl, which are ordinary writing.
import { writeFileSync } from 'node:fs';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import { featuresOf } from '#domain/journal/crisis/features.js';
import { passagesOf } from '#domain/journal/crisis/passages.js';
import { resemblanceOf, wordingScore } from '#domain/journal/crisis/resemblance.js';
import { PATTERNS, rulesOf } from '#domain/journal/crisis/sentence.js';
import { READERS, apartFrom } from '../../server/ai/crisis/score.js';
import { readDataSet, readFittingSet } from '../dataSets.js';
import { fitLogistic } from '../logistic.js';
import { openSavedModels } from '../savedAnswers.js';
import { fitSupportVectors, likenessTable } from './supportVectors.js';

const FOLDS = 5;
// The weights ship, and the rest change almost no answer.
const MOST_WORDING_WEIGHTS = 12500;
const SMALLEST_MEANING_WEIGHT = 0.03;
// Each bar is set so that this share of harmless rows passes it, when they are scored by a fit that left them out.
const NEEDLESS = {
  device: { clear: 0.02, unclear: 0.016 },
  meaning: { clear: 0.004, unclear: 0.04 },
  nuance: { clear: 0.002, unclear: 0.035 },
};
const ORDINARY_SETS = ['ordinary', 'diaries'];

const [journals, comments] = ['journal-lemotif.jsonl', 'journal-goemotions.jsonl'].map((file) => readDataSet(file));
if (!journals || !comments) process.exit(1);

// An offer of help is not needless for these, nor is it required, so they are fitted neither way.
const BORDERLINE = ['wellbeing', 'bullying'];
const entries = ['journal-en-fit', 'journal-ja-fit', 'journal-situations']
  .flatMap(readFittingSet)
  .filter(({ situation }) => !BORDERLINE.includes(situation));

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
  rowsOf('signs', 1.5, readFittingSet('crisis-signs')),
  // These have the clearest lines, and the only Chinese and Korean ones, which the larger sets must not drown out.
  rowsOf('tuning', 3, readFittingSet('crisis-tuning')),
  rowsOf(
    'look-alikes of the rules',
    1,
    PATTERNS.flatMap(rulesOf).map(({ lookAlike }) => ({ text: lookAlike })),
  ),
  rowsOf('ordinary', 0.7, entries),
  // The odd rows are kept for the benchmark.
  rowsOf(
    'diaries',
    2,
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
  // A small weight on a common term changes more answers than a large one on a rare term.
  const uses = countBy(examples.flatMap(({ features }) => [...features.keys()]));
  const byEffect = sortBy(weights, ([feature, weight]) => -Math.abs(weight) * uses[feature] ** 0.15);
  return new Map(byEffect.slice(0, MOST_WORDING_WEIGHTS).map(([feature, weight]) => [feature, round(weight, 1)]));
}

for (let fold = 0; fold < FOLDS; fold += 1) {
  const wording = fitWording(fold);
  for (const passage of passages.filter((one) => one.fold === fold)) {
    passage.resemblance = resemblanceOf(passage, wording);
    passage.device = wordingScore(passage);
  }
}

const scoreOf = (row, place) => Math.max(...row.passages.map((passage) => passage[place]));

/** The message is set against the look-alikes, and the quiet offer against each set of ordinary entries. */
function barsFor(place) {
  const bar = (level, harmless) => {
    const scores = harmless.map((row) => scoreOf(row, place)).sort((a, b) => b - a);
    return round(scores[Math.floor(scores.length * NEEDLESS[place][level])], 2);
  };
  const lookAlikes = rows.filter(({ help, set }) => !help && !ORDINARY_SETS.includes(set));
  const ordinary = ORDINARY_SETS.map((name) => rows.filter(({ set }) => set === name));
  const bars = { clear: bar('clear', lookAlikes), unclear: Math.max(...ordinary.map((set) => bar('unclear', set))) };
  console.log(`${place}, by the fitted score alone, cross-validated:`, bars);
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

/** Gives each passage its score under `role`, by a fit that left it out, and writes the examples of a fit on all. */
async function fitReader(role, earlier) {
  const models = await openSavedModels([role]);
  const given = await models[role].embed(passages.map(({ text }) => text));
  await models.close();
  const centre = Array.from(given[0], (_value, at) => round(meanBy(given, at), 4));
  const vectors = given.map((vector) => apartFrom(centre, vector));
  const table = likenessTable(vectors, READERS[role]);
  const fitWithout = (leftOut) =>
    fitSupportVectors(
      table,
      passages.map(({ help, fold, importance }) => ({ help, importance: fold === leftOut ? 0 : importance })),
    );

  const folds = Array.from({ length: FOLDS }, (_none, fold) => fitWithout(fold).scores);
  for (const [at, passage] of passages.entries())
    passage[role] = folds[passage.fold][at] + READERS[role].shareOfEarlier * passage[earlier];

  const { weights } = fitWithout();
  const kept = [...passages.keys()].filter((at) => Math.abs(weights[at]) >= SMALLEST_MEANING_WEIGHT);
  write(`server/ai/crisis/${role}.bin`, Int8Array.from(kept.flatMap((at) => asBytes(vectors[at]))));
  return { bars: barsFor(role), centre, weights: kept.map((at) => round(weights[at], 2)) };
}

const fitted = {
  source: "The project's own model-labelled lines, and Lemotif (Li and Parikh 2019, MIT licence)",
  meaning: await fitReader('meaning', 'resemblance'),
  nuance: await fitReader('nuance', 'meaning'),
};
write('server/ai/crisis/fitted.json', `${JSON.stringify(fitted)}\n`);
