import sortBy from 'lodash/sortBy.js';
import { BASE_SCORE, likeness } from '../../server/ai/crisis/score.js';

const PASSES = 15;
const MOST_WEIGHT = 2;

/** The likeness of every vector to every other. It is nearly all of the work, and every fit shares it. */
export function likenessTable(vectors, reader) {
  const table = vectors.map(() => new Float32Array(vectors.length));
  for (let i = 0; i < vectors.length; i += 1) {
    for (let j = 0; j <= i; j += 1) table[i][j] = table[j][i] = likeness(vectors[i], vectors[j], reader);
  }
  return table;
}

/**
 * A support vector machine, by dual coordinate descent. `examples` are `{help, importance}`, in the order of `table`.
 * One of no importance is not fitted on. It gives the `weights` and `scores` of all of them.
 */
export function fitSupportVectors(table, examples) {
  const weights = new Float64Array(examples.length);
  const scores = new Float64Array(examples.length).fill(BASE_SCORE);
  // A fixed shuffle, since the sets come sorted by label.
  const order = sortBy([...examples.keys()], (index) => (index * Math.SQRT2) % 1);
  for (let pass = 0; pass < PASSES; pass += 1) {
    for (const index of order) {
      const sign = examples[index].help ? 1 : -1;
      const wanted = sign * (weights[index] + sign - scores[index]);
      const change = sign * Math.min(Math.max(wanted, 0), MOST_WEIGHT * examples[index].importance) - weights[index];
      if (Math.abs(change) < 1e-3) continue;
      weights[index] += change;
      const row = table[index];
      for (let other = 0; other < row.length; other += 1) scores[other] += change * row[other];
    }
  }
  return { weights, scores };
}
