// A short scored test of each skill that tasks use a large model for, in each language that has items. All are model-labelled.
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import noop from 'lodash/noop.js';
import { fields, oneOf, words } from '../../replySchema.js';
import { hashOf } from '../../request.js';

const ITEMS = JSON.parse(await readFile(new URL('items.json', import.meta.url)));

const PASS_MARK = 0.8;
const FEELINGS = ['anxious', 'happy', 'sad', 'angry', 'tired'];

const CORRECTED = `Sentences by learners of English, each with its grammar corrected and nothing else changed.

Sentence: He play tennis every days.
Corrected: He plays tennis every day.

Sentence: My town is famous for its castle.
Corrected: My town is famous for its castle.

Sentence: I want go to university for study law.
Corrected: I want to go to university to study law.

Sentence:`;

const FELT = `Diary entries, each with the word that best says how its writer feels: ${FEELINGS.join(', ')}.

Entry: Up since four, and I can barely stand.
Feels: tired

Entry: We sang in the car the whole way home.
Feels: happy

Entry:`;

/** How a local model is asked: `answer[skill](text)`. */
export const askingLocal = (large) => ({
  correct: (text) =>
    large.generate({ prefix: CORRECTED, prompt: ` ${text}`, suffix: '\nCorrected:', maxTokens: 30, stop: ['\n'] }),
  async feelings(text) {
    const request = { prefix: FELT, prompt: ` ${text}`, suffix: '\nFeels:', words: FEELINGS.map((word) => ` ${word}`) };
    const surprisals = await large.odds(request);
    return FEELINGS[surprisals.indexOf(Math.min(...surprisals))];
  },
});

/** The same for a connected model, through its engine's `ask`. */
export function askingConnected(ask) {
  const answer = async (instructions, text, schema) =>
    (await ask({ instructions, data: { text }, reply: fields({ answer: schema }), maxTokens: 60 })).answer;
  return {
    correct: (text) =>
      answer('Correct the grammar of the text, and change nothing else.', text, words(200, 'the corrected text')),
    feelings: (text) => answer('Say how the writer of the text feels.', text, oneOf(FEELINGS, 'the feeling')),
  };
}

/** `[{skill, language, right, total, passed}]`. */
export async function sitExam(answer) {
  const scores = [];
  for (const [skill, languages] of Object.entries(ITEMS)) {
    for (const [language, items] of Object.entries(languages)) {
      let right = 0;
      for (const [text, expected] of items) if ((await answer[skill](text))?.trim() === expected) right += 1;
      scores.push({ skill, language, right, total: items.length, passed: right / items.length >= PASS_MARK });
    }
  }
  return scores;
}

/** The scores of the local model at `path`. It sits the exam once, and they are kept in `modelsDir` if that can be written. */
export async function scoresOf(large, path, modelsDir) {
  const key = hashOf((await stat(path)).size, ITEMS, CORRECTED, FELT, PASS_MARK).slice(0, 12);
  const file = join(modelsDir, `${basename(path)}.scores-${key}.json`);
  const kept = await readFile(file).then(JSON.parse).catch(noop);
  if (kept) return kept;
  const scores = await sitExam(askingLocal(large));
  await mkdir(modelsDir, { recursive: true })
    .then(() => writeFile(file, JSON.stringify(scores)))
    .catch(noop);
  return scores;
}

export const hasPassed = (scores, skill, language) =>
  scores.some((score) => score.skill === skill && score.language === language && score.passed);
