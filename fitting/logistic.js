const PASSES = 12;
const DECAY = 0.02;
const SMALLEST_WEIGHT = 0.05;

function chance(weights, features) {
  let sum = 0;
  for (const [name, amount] of features) sum += (weights.get(name) ?? 0) * amount;
  return 1 / (1 + Math.exp(-sum));
}

/**
 * Logistic regression by AdaGrad, over `groups` of `[examples, weight]`. Features with under `fewestUses` are left out.
 * The groups are interleaved in a fixed order, so the same data gives the same weights.
 */
export function fitLogistic(groups, isPositive, { step, fewestUses }) {
  const rows = groups
    .flatMap(([examples, weight]) =>
      examples.map((example, index) => ({ example, weight, place: index / examples.length })),
    )
    .sort((a, b) => a.place - b.place);
  const uses = new Map();
  for (const name of rows.flatMap(({ example }) => [...example.features.keys()]))
    uses.set(name, (uses.get(name) ?? 0) + 1);

  const weights = new Map();
  const squares = new Map();
  for (let pass = 0; pass < PASSES; pass += 1) {
    for (const { example, weight } of rows) {
      const error = (chance(weights, example.features) - Number(isPositive(example))) * weight;
      for (const [name, amount] of example.features) {
        if (uses.get(name) < fewestUses) continue;
        const slope = error * amount + DECAY * (weights.get(name) ?? 0);
        squares.set(name, (squares.get(name) ?? 1) + slope ** 2);
        weights.set(name, (weights.get(name) ?? 0) - (step * slope) / Math.sqrt(squares.get(name)));
      }
    }
  }
  const kept = [...weights].filter(([, weight]) => Math.abs(weight) >= SMALLEST_WEIGHT);
  return Object.fromEntries(kept.map(([name, weight]) => [name, Number(weight.toFixed(2))]));
}
