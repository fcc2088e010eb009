import mean from 'lodash/mean.js';
import round from 'lodash/round.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { closeness } from '../../server/ai/models/vectors.js';
import { spread } from '../statistics.js';

const STEPS = 400;
const MOMENTUM = 0.9;

/** Logistic regression of `{values, isPositive, weight?}` by gradient descent. The two classes count equally. */
function descend(rows, { rate, ridge }) {
  const total = (side) => sumBy(rows, ({ isPositive, weight = 1 }) => (isPositive === side ? weight : 0));
  const totals = [total(false), total(true)];
  const inputs = rows.map(({ values }) => Float64Array.from([...values, 1]));
  const [weights, speed] = [0, 0].map(() => new Float64Array(inputs[0].length));
  for (let step = 0; step < STEPS; step += 1) {
    const slope = weights.map((weight, at) => (at < weights.length - 1 ? ridge * weight : 0));
    rows.forEach(({ isPositive, weight = 1 }, row) => {
      const error = 1 / (1 + Math.exp(-closeness(weights, inputs[row]))) - Number(isPositive);
      const share = (error * weight) / (2 * totals[Number(isPositive)]);
      for (let at = 0; at < slope.length; at += 1) slope[at] += share * inputs[row][at];
    });
    slope.forEach((value, at) => (weights[at] += speed[at] = MOMENTUM * speed[at] - rate * value));
  }
  return { bias: weights.at(-1), weights: [...weights.slice(0, -1)] };
}

/** A judge (see meaning/judges.js) of a text's vector, from `{vector, isPositive}`. */
export function fitOnVectors(rows) {
  const { bias, weights } = descend(
    rows.map((row) => ({ ...row, values: row.vector })),
    { rate: 3, ridge: 0.0005 },
  );
  return { bias: round(bias, 2), weights: weights.map((weight) => round(weight, 2)) };
}

/** A judge of named features, from `{features, isPositive, weight?}`. */
export function fitOnFeatures(rows, ridge = 0.004) {
  const names = Object.keys(rows[0].features);
  const columns = names.map((name) => rows.map(({ features }) => features[name]));
  const [centres, spreads] = [columns.map((column) => mean(column)), columns.map((column) => spread(column) || 1)];
  const scaled = ({ features }) => names.map((name, at) => (features[name] - centres[at]) / spreads[at]);
  const fitted = descend(
    rows.map((row) => ({ ...row, values: scaled(row) })),
    { rate: 0.5, ridge },
  );
  const weights = fitted.weights.map((weight, at) => weight / spreads[at]);
  return {
    bias: round(fitted.bias - sum(weights.map((weight, at) => weight * centres[at])), 3),
    weights: Object.fromEntries(names.map((name, at) => [name, round(weights[at], 3)])),
  };
}
