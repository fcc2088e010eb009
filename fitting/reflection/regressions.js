// Softmax regressions. An example is `{target, weight, terms, vector}`, where `target` has each label's share.
import { closeness } from '../../server/ai/models/vectors.js';
import { WEIGHT_SCALE, softmax } from '../../server/ai/tasks/reflect/reading/classifier.js';

const FEWEST_USES = 3;
const DECAY = 0.002;
const SMALLEST_STORED = 2;
const NEGLIGIBLE_ERROR = 0.001;

const stored = (weight) => Math.round(weight * WEIGHT_SCALE);

/** The examples in an order that looks random and is the same on every run. */
const shuffled = (examples, pass) =>
  examples
    .map((example, index) => [Math.imul(index + 1, 2654435761 + 2 * pass * 40503) >>> 0, example])
    .sort(([a], [b]) => a - b)
    .map(([, example]) => example);

/** `[label, error]` wherever the scores are off by enough to learn from. */
const errorsOf = (scores, { target, weight }) =>
  softmax(scores)
    .map((chance, label) => [label, (chance - target[label]) * weight])
    .filter(([, error]) => Math.abs(error) > NEGLIGIBLE_ERROR);

/** The weights for `byWords`, by AdaGrad. Rare terms and small weights are left out. */
export function fitWords(examples, step, passes) {
  const labelCount = examples[0].target.length;
  const uses = new Map();
  for (const { terms } of examples) for (const term of terms.keys()) uses.set(term, (uses.get(term) ?? 0) + 1);
  const table = new Map(
    [...uses]
      .filter(([, count]) => count >= FEWEST_USES)
      .map(([term]) => [term, { weights: new Float32Array(labelCount), squares: new Float32Array(labelCount) }]),
  );
  const rows = examples.map((example) => ({
    ...example,
    known: [...example.terms].filter(([term]) => table.has(term)).map(([term, amount]) => [table.get(term), amount]),
  }));

  for (let pass = 0; pass < passes; pass += 1) {
    for (const row of shuffled(rows, pass)) {
      const scores = new Float64Array(labelCount);
      for (const [{ weights }, amount] of row.known)
        for (let label = 0; label < labelCount; label += 1) scores[label] += weights[label] * amount;
      const errors = errorsOf(scores, row);
      for (const [{ weights, squares }, amount] of row.known) {
        for (const [label, error] of errors) {
          const slope = error * amount + DECAY * weights[label];
          squares[label] += slope * slope;
          weights[label] -= (step * slope) / Math.sqrt(squares[label] + 0.05);
        }
      }
    }
  }
  const pairsOf = ({ weights }) =>
    Array.from(weights, stored).flatMap((weight, label) =>
      Math.abs(weight) >= SMALLEST_STORED ? [label, weight] : [],
    );
  return Object.fromEntries([...table].map(([term, row]) => [term, pairsOf(row)]).filter(([, pairs]) => pairs.length));
}

/** The weights for `byCloseness`, by gradient descent with a step that shrinks to nothing. */
export function fitDirections(examples, firstStep, passes) {
  const directions = examples[0].target.map(() => new Float32Array(examples[0].vector.length));
  const offsets = directions.map(() => 0);
  for (let pass = 0; pass < passes; pass += 1) {
    const step = firstStep * (1 - pass / passes);
    for (const example of shuffled(examples, pass)) {
      const { vector } = example;
      const scores = directions.map((direction, label) => closeness(direction, vector) + offsets[label]);
      for (const [label, error] of errorsOf(scores, example)) {
        const direction = directions[label];
        for (let at = 0; at < vector.length; at += 1) direction[at] -= step * error * vector[at];
        offsets[label] -= 0.05 * step * error;
      }
    }
  }
  return { directions: directions.map((direction) => Array.from(direction, stored)), offsets: offsets.map(stored) };
}

/** The weight of each source, for `blend`. An example's `sources` must come from weights that were fitted without it. */
export function fitBlend(examples) {
  const weights = Object.keys(examples[0].sources).map((_, _at, names) => 1 / names.length);
  for (let pass = 0; pass < 6; pass += 1) {
    const step = 1 / examples.length / (pass + 1);
    for (const example of shuffled(examples, pass)) {
      const lists = Object.values(example.sources);
      const scores = example.target.map((_, label) =>
        lists.reduce((sum, list, at) => sum + weights[at] * list[label], 0),
      );
      for (const [label, error] of errorsOf(scores, example))
        lists.forEach((list, at) => (weights[at] -= step * error * list[label]));
    }
  }
  return weights.map((weight) => Number(weight.toFixed(2)));
}
