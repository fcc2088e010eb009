import mean from 'lodash/mean.js';
import sum from 'lodash/sum.js';

export function spread(numbers) {
  const centre = mean(numbers);
  return Math.sqrt(mean(numbers.map((value) => (value - centre) ** 2)));
}

function covariance(a, b) {
  const [meanA, meanB] = [mean(a), mean(b)];
  return mean(a.map((value, index) => (value - meanA) * (b[index] - meanB)));
}

export const pearson = (a, b) => covariance(a, b) / (spread(a) * spread(b));

/** Ties share the mean of their ranks. */
const ranks = (numbers) =>
  numbers.map((value) => sum(numbers.map((other) => (other < value ? 1 : other === value ? 0.5 : 0))));

export const spearman = (a, b) => pearson(ranks(a), ranks(b));

/** Cohen's kappa with quadratic weights, for whole-number scores, in its closed form. */
export function quadraticKappa(predicted, labels) {
  const [a, b] = [predicted.map(Math.round), labels.map(Math.round)];
  return (2 * covariance(a, b)) / (spread(a) ** 2 + spread(b) ** 2 + (mean(a) - mean(b)) ** 2);
}

/** The numbers, moved and stretched to the mean and spread of the labels. */
export function scaledTo(labels, numbers) {
  const [centre, stretch] = [mean(numbers), spread(labels) / spread(numbers)];
  return numbers.map((value) => mean(labels) + (value - centre) * stretch);
}
