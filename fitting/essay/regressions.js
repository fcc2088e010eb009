import countBy from 'lodash/countBy.js';
import mean from 'lodash/mean.js';
import round from 'lodash/round.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { closeness } from '../../server/ai/models/vectors.js';
import { termsOf } from '../../server/ai/tasks/essay/meaning/judges.js';
import { spread } from '../statistics.js';

const STEPS = 400;
const MOMENTUM = 0.9;
const FEWEST_USES = 3;
const SMALLEST_WEIGHT = 0.04;
/** So that a sentence's vector is held back about as much as its terms are. */
const VECTOR_SCALE = 2;

/**
 * Logistic regression of `{values, isPositive, weight?}` by gradient descent. The two classes count equally. A row may
 * also have `others`, pairs of a weight's place and an amount, for the weights past its values, of which there are `size`.
 */
function descend(rows, { rate, ridge, size = rows[0].values.length }) {
  const total = (side) => sumBy(rows, ({ isPositive, weight = 1 }) => (isPositive === side ? weight : 0));
  const totals = [total(false), total(true)];
  const inputs = rows.map(({ values }) => Float64Array.from(values));
  const [weights, speed] = [0, 0].map(() => new Float64Array(size + 1));
  for (let step = 0; step < STEPS; step += 1) {
    const slope = weights.map((weight, at) => (at < size ? ridge * weight : 0));
    rows.forEach(({ isPositive, weight = 1, others = [] }, row) => {
      const input = inputs[row];
      const odds = others.reduce((all, [at, amount]) => all + weights[at] * amount, closeness(input, weights));
      const error = 1 / (1 + Math.exp(-odds - weights[size])) - Number(isPositive);
      const share = (error * weight) / (2 * totals[Number(isPositive)]);
      for (let at = 0; at < input.length; at += 1) slope[at] += share * input[at];
      for (const [at, amount] of others) slope[at] += share * amount;
      slope[size] += share;
    });
    slope.forEach((value, at) => (weights[at] += speed[at] = MOMENTUM * speed[at] - rate * value));
  }
  return { bias: weights[size], weights: [...weights.slice(0, size)] };
}

/** A judge of a sentence's vector and terms, from `{text, vector, isPositive, weight?}`. */
export function fitOnSentences(rows) {
  const [found, width] = [rows.map(({ text }) => [...termsOf(text)]), rows[0].vector.length];
  const common = Object.entries(countBy(found.flat(), 0)).filter(([, uses]) => uses >= FEWEST_USES);
  const places = new Map(common.map(([term], at) => [term, width + at]));
  const { bias, weights } = descend(
    rows.map((row, at) => ({
      ...row,
      values: row.vector.map((value) => VECTOR_SCALE * value),
      others: found[at].filter(([term]) => places.has(term)).map(([term, amount]) => [places.get(term), amount]),
    })),
    { rate: 2, ridge: 0.0006, size: width + places.size },
  );
  const terms = [...places].map(([term, at]) => [term, round(weights[at], 2)]);
  return {
    bias: round(bias, 2),
    weights: weights.slice(0, width).map((weight) => round(VECTOR_SCALE * weight, 2)),
    terms: Object.fromEntries(terms.filter(([, weight]) => Math.abs(weight) >= SMALLEST_WEIGHT)),
  };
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
