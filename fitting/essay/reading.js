import { asTyped } from '#domain/essay/pasted.js';
import { isWord } from '../../server/ai/tasks/essay/english/dictionary.js';
import { readEssay } from '../../server/ai/tasks/essay/read.js';

export async function inTurn(items, work) {
  const results = [];
  for (const item of items) results.push(await work(item));
  return results;
}

/** An essay's reading, with one pass of the fluency model if there is one, and no review of the corrections. */
export const readForFitting = ({ essay, prompt }, { fluency } = {}) =>
  readEssay({ essay: asTyped(essay, isWord).text, prompt }, { fluency, reviews: false });
