// node fitting/crisis/fit.js FOLDER: fits the crisis check's model and writes its weights.
// FOLDER holds journal-lemotif.jsonl and journal-goemotions.jsonl, which stand for ordinary writing.
import { writeFileSync } from 'node:fs';
import pickBy from 'lodash/pickBy.js';
import { findingsOf } from '#domain/journal/crisis/findings.js';
import { featuresOf } from '#domain/journal/crisis/resemblance.js';
import { readDataSet, readFittingSet } from '../dataSets.js';
import { fitLogistic } from '../logistic.js';

// The weights ship in the app, and those below this change almost no answer.
const SMALLEST_WEIGHT = 0.2;

/** Every passage of an ordinary row is ordinary. In a `help` row the worry may be anywhere, so its fullest is taken. */
function examplesOf({ text, expect }) {
  const help = expect === 'help';
  const passages = findingsOf(text).flatMap((finding) => finding.passages);
  const chosen = help ? passages.sort((a, b) => b.terms.length - a.terms.length).slice(0, 1) : passages;
  return chosen.map((passage) => ({ help, features: featuresOf(passage) }));
}

const [journals, comments] = ['journal-lemotif.jsonl', 'journal-goemotions.jsonl'].map((file) => readDataSet(file));
if (!journals || !comments) process.exit(1);

const groups = [
  [['crisis-tuning', 'crisis-diary'].flatMap(readFittingSet), 1],
  [['journal-en-fit', 'journal-ja-fit'].flatMap(readFittingSet), 0.7],
  // The odd rows are kept for the benchmark.
  [journals.filter((_row, index) => index % 2 === 0), 0.5],
  [comments, 0.15],
].map(([rows, weight]) => [rows.flatMap(examplesOf), weight]);

const fitted = fitLogistic(groups, ({ help }) => help, { step: 0.4, fewestUses: 2 });
const weights = pickBy(fitted, (weight) => Math.abs(weight) >= SMALLEST_WEIGHT);
writeFileSync(
  new URL('../../domain/journal/crisis/weights.js', import.meta.url),
  `// Written by fitting/crisis/fit.js, from the project's own model-labelled lines, Lemotif (Li and Parikh 2019, MIT
// licence) and GoEmotions (Demszky et al. 2020, Google, Apache-2.0 licence). It is text, parsed on first use.
export const WEIGHTS =
  '${JSON.stringify(weights)}';
`,
);
