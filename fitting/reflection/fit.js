// node fitting/reflection/fit.js FOLDER: fits the built-in reflection engine and writes its weights.
// FOLDER holds journal-lemotif.jsonl. The models' answers are kept, so only a first run is slow.
import { hash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import sortBy from 'lodash/sortBy.js';
import { WEIGHTS_FILE } from '../../server/ai/tasks/reflect/reading/chances.js';
import { largeModelScores } from '../../server/ai/tasks/reflect/reading/languageModels.js';
import { openSavedModels } from '../savedAnswers.js';
import { fitAll } from './classifiers.js';
import { readExamples, readLemotif } from './examples.js';

/** The large model is slow and has only one weight to fit, so it reads a sample. */
const LARGE_MODEL_ROWS = 400;

const SOURCES = [
  'Lemotif (Li and Parikh 2019), labelled by its writers, MIT licence',
  "The project's own model-labelled entries in fitting/data",
];

const lemotif = readLemotif();
if (!lemotif) process.exit(1);

const models = await openSavedModels(['meaning', 'fluency', 'nuance', 'large']);
const examples = await readExamples(lemotif, models);
const english = examples.filter(
  ({ set, state, answers }) => set === 'journal-situations' && state && answers.side[0] !== 'none',
);
for (const example of sortBy(english, ({ text }) => hash('sha1', text)).slice(0, LARGE_MODEL_ROWS))
  example.large = await largeModelScores(example.text, models.large);
await models.close();

const lines = Object.entries({ sources: SOURCES, ...fitAll(examples).weights }).map(
  ([name, part]) => `"${name}": ${JSON.stringify(part)}`,
);
writeFileSync(WEIGHTS_FILE, `{\n${lines.join(',\n')}\n}\n`);
