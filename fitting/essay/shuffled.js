import fc from 'fast-check';
import { sentencesOf } from '#domain/sentences.js';

/** The essay with its sentences in another order, which the seed decides. */
export function shuffled(essay, seed) {
  const sentences = sentencesOf(essay).map(({ text }) => text);
  const keys = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: sentences.length });
  const order = [...sentences.keys()].sort((a, b) => keys[a] - keys[b]);
  if (sentences.length > 1 && order.every((from, at) => from === at)) return shuffled(essay, seed + 1);
  return order
    .map((from) => sentences[from] + (/[.!?"]$/.test(sentences[from]) ? ' ' : '\n'))
    .join('')
    .trim();
}
