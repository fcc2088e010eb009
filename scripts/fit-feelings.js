// node scripts/fit-feelings.js FOLDER: fits the built-in reflection engine's English model and writes its weights.
// FOLDER holds journal-lemotif.jsonl and journal-goemotions.jsonl, with `text` and `emotions` in each row.
import { writeFileSync } from 'node:fs';
import { fitFeelings, readExamples } from './feelings/fit.js';

const SOURCES = [
  'Lemotif (Li and Parikh 2019), labelled by its writers, MIT licence',
  'GoEmotions (Demszky et al. 2020, Google), labelled by crowd raters, Apache-2.0 licence',
  'bench/data/journal-en.jsonl, model-labelled',
];

const examples = readExamples();
if (!examples) process.exit(1);

const models = Object.entries(fitFeelings(examples)).map(([name, weights]) => `"${name}": ${JSON.stringify(weights)}`);
writeFileSync(
  new URL('../server/ai/reflect/english/weights.json', import.meta.url),
  `{"sources": ${JSON.stringify(SOURCES)},\n"models": {\n${models.join(',\n')}\n}}\n`,
);
