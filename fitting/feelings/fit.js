// node fitting/feelings/fit.js FOLDER: fits the built-in reflection engine's two models and writes their weights.
// FOLDER holds journal-lemotif.jsonl and journal-goemotions.jsonl, with `text` and `emotions` in each row.
import { writeFileSync } from 'node:fs';
import { englishExamples, japaneseExamples } from './examples.js';
import { fitEnglish, fitJapanese } from './regressions.js';

const OWN = "The project's own model-labelled entries in fitting/data";
const LEMOTIF = 'Lemotif (Li and Parikh 2019), labelled by its writers, MIT licence';
const GO_EMOTIONS = 'GoEmotions (Demszky et al. 2020, Google), labelled by crowd raters, Apache-2.0 licence';

function write(folder, sources, models) {
  const lines = Object.entries(models).map(([name, weights]) => `"${name}": ${JSON.stringify(weights)}`);
  const file = new URL(`../../server/ai/tasks/reflect/${folder}/weights.json`, import.meta.url);
  writeFileSync(file, `{"sources": ${JSON.stringify(sources)},\n"models": {\n${lines.join(',\n')}\n}}\n`);
}

const examples = englishExamples();
if (!examples) process.exit(1);
write('english', [LEMOTIF, GO_EMOTIONS, OWN], fitEnglish(examples));
write('japanese', [OWN], fitJapanese(japaneseExamples()));
