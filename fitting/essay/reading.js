import { asTyped } from '#domain/essay/pasted.js';
import { isWord } from '../../server/ai/tasks/essay/english/dictionary.js';
import { readEssay } from '../../server/ai/tasks/essay/read.js';
import { readFittingSet } from '../dataSets.js';

/** Most students write to a formula, and few of the other rows do. */
const FORMULAIC_WEIGHT = 10;

/** Our own honest answers, as `{prompt, essay, weight}`. Most have a `score` and a `cefr`, and many `nearMisses`. */
export const ownAnswers = () => [
  ...[
    ...readFittingSet('essay-answers'),
    ...readFittingSet('essay-answers-by-level').map((row) => ({ ...row, isForPlacement: true })),
    ...readFittingSet('essay-open-answers').map((row) => ({ ...row, open: true })),
    ...readFittingSet('essay-contrasts').map((row) => ({ ...row, essay: row.real })),
  ].map((row) => ({ weight: 1, ...row })),
  ...readFittingSet('essay-formulaic-answers').map((row) => ({ ...row, weight: FORMULAIC_WEIGHT })),
];

export async function inTurn(items, work) {
  const results = [];
  for (const item of items) results.push(await work(item));
  return results;
}

/** An essay's reading, with one pass of the fluency model if there is one, and no review of the corrections. */
export const readForFitting = ({ essay, prompt }, { fluency } = {}) =>
  readEssay({ essay: asTyped(essay, isWord).text, prompt }, { fluency, reviews: false });
