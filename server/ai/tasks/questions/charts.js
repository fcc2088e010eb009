import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { numberOptions } from './numbers.js';

const MONTHS = 6;

/** Six months of a made-up count. */
function chartOf(dice, { say, setting }, kind, values) {
  const first = dice.between(0, 12 - MONTHS);
  return {
    kind,
    title: say(`chartTitles.${setting}.${dice.between(0, 2)}`),
    points: values.map((value, at) => ({ label: say(`months.${first + at}`), value })),
  };
}

const differentValues = (dice, step) => dice.some(range(4 * step, 20 * step, step), MONTHS);

/** Two of the points, the earlier first. */
const pairOf = (dice, points) =>
  dice
    .some(range(MONTHS), 2)
    .sort()
    .map((at) => points[at]);

function extreme(dice, paper) {
  const chart = chartOf(dice, paper, 'bar', differentValues(dice, 5));
  const [key, find] = dice.pick([
    ['highest', maxBy],
    ['lowest', minBy],
  ]);
  const { label, value } = find(chart.points, 'value');
  return {
    key,
    chart,
    values: { value },
    answer: label,
    wrong: dice.shuffle(chart.points.map((point) => point.label)),
  };
}

function difference(dice, paper) {
  const chart = chartOf(dice, paper, 'bar', differentValues(dice, 3));
  const [low, high] = pairOf(dice, chart.points).sort((a, b) => a.value - b.value);
  return {
    key: 'difference',
    chart,
    values: { high: high.label, low: low.label, a: high.value, b: low.value },
    ...numberOptions(dice, high.value - low.value, [high.value + low.value, high.value], { step: 3 }),
  };
}

function average(dice, paper) {
  const chart = chartOf(dice, paper, 'bar', differentValues(dice, 3));
  const start = dice.between(0, MONTHS - 3);
  const three = chart.points.slice(start, start + 3);
  const total = sumBy(three, 'value');
  return {
    key: 'average',
    chart,
    values: { from: three[0].label, to: three[2].label, sum: three.map(({ value }) => value).join(' + '), total },
    ...numberOptions(dice, total / 3, [three[1].value, total / 2]),
  };
}

function largestRise(dice, paper) {
  // Five different changes, no more than two of them falls: one rise is the largest, and no value drops below zero.
  const changes = dice.shuffle([...dice.some(range(-14, -2), 2), ...dice.some(range(4, 22), 3)]);
  const values = changes.reduce((all, change) => [...all, all.at(-1) + change], [dice.between(35, 60)]);
  const chart = chartOf(dice, paper, 'line', values);
  const at = changes.indexOf(Math.max(...changes));
  const later = chart.points.slice(1).map(({ label }) => label);
  const listed = changes.map((change, index) => `${later[index]} ${change > 0 ? '+' : '−'}${Math.abs(change)}`);
  return {
    key: 'largestRise',
    chart,
    values: { changes: listed.join(paper.say('comma')), a: values[at + 1], b: values[at], rise: changes[at] },
    answer: later[at],
    wrong: dice.shuffle(later),
  };
}

function percentRise(dice, paper) {
  const [base, percent] = [dice.between(2, 6) * 20, dice.pick([10, 15, 20, 25, 30, 35, 40, 45, 60, 75])];
  const rise = (base * percent) / 100;
  const chart = chartOf(dice, paper, 'line', differentValues(dice, 7));
  const [from, to] = pairOf(dice, chart.points);
  from.value = base;
  to.value = base + rise;
  return {
    key: 'percentRise',
    chart,
    values: { from: from.label, to: to.label, a: to.value, b: base, rise },
    ...numberOptions(dice, percent, [rise, (rise * 100) / to.value], { step: 5, write: (value) => `${value}%` }),
  };
}

/** The makers for difficulty 1 to 5. */
export const CHARTS = [[extreme], [difference], [average], [largestRise], [percentRise]];
