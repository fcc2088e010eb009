import { hash } from 'node:crypto';
import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CATALOG } from '../server/ai/models/catalog.js';
import { readRows } from './dataSets.js';

const FOLDER = join(tmpdir(), 'reading-timer-fitting');

const keyOf = (value) => hash('sha1', JSON.stringify(value), 'base64url');

/** `compute(request)`, which gives a list of numbers, with each answer kept in a file for later runs. */
function saved(role, compute) {
  mkdirSync(FOLDER, { recursive: true });
  const file = join(FOLDER, `${role}-${keyOf(CATALOG[role])}.jsonl`);
  const answers = new Map(existsSync(file) ? readRows(file) : []);
  return async (request) => {
    const key = keyOf(request);
    if (!answers.has(key)) {
      const numbers = Array.from(await compute(request), (value) => Number(value.toFixed(4)));
      answers.set(key, numbers);
      appendFileSync(file, `${JSON.stringify([key, numbers])}\n`);
    }
    return answers.get(key);
  };
}

/** The models, never asked the same thing twice. For data sets only, not for users' text. */
export function withSavedAnswers({ meaning, fluency, large }) {
  const embed = meaning && saved('meaning', async (text) => (await meaning.embed([text]))[0]);
  return {
    meaning: meaning && { embed: (texts) => Promise.all(texts.map(embed)) },
    fluency: fluency && { stateAfter: saved('fluency', fluency.stateAfter) },
    large: large && { ...large, odds: saved('large', large.odds) },
  };
}
