import { added, numberOptions, signed } from './numbers.js';

// Each maker draws the solution first and builds the equation around it.

const ANY_SIGN = { anySign: true };
const nonZero = (dice, max) => dice.between(1, max) * dice.pick([-1, 1]);

function oneStep(dice) {
  const [x, a] = [dice.between(4, 39), dice.between(5, 29)];
  return { key: 'oneStep', values: { a, b: x + a }, ...numberOptions(dice, x, [x + 2 * a, x + 10]) };
}

function twoSteps(dice) {
  const [x, a, b] = [dice.between(3, 14), dice.between(2, 9), dice.between(2, 25)];
  const c = a * x + b;
  return { key: 'twoSteps', values: { a, b, c, rest: a * x }, ...numberOptions(dice, x, [a * x, (c + b) / a]) };
}

function bothSides(dice) {
  const [x, c, gap] = [nonZero(dice, 9), dice.between(2, 6), dice.between(2, 5)];
  const drawn = nonZero(dice, 20);
  const b = drawn === -gap * x ? -drawn : drawn;
  const d = gap * x + b;
  return {
    key: 'bothSides',
    values: {
      a: c + gap,
      b: added(b),
      c,
      d: added(d),
      movedB: added(-b),
      right: signed(d),
      gap,
      rest: signed(gap * x),
    },
    ...numberOptions(dice, x, [-x, (d + b) / gap, gap * x], ANY_SIGN),
  };
}

function simultaneous(dice) {
  const [x, y, a, b] = [nonZero(dice, 7), nonZero(dice, 9), dice.between(2, 6), dice.between(2, 5)];
  const [p, q] = [a * x + y, b * x - y];
  return {
    key: 'simultaneous',
    values: { a, b, p: signed(p), q: signed(q), both: a + b, sum: signed(p + q), x: signed(x), ax: signed(a * x) },
    ...numberOptions(dice, y, [x, -y, p + a * x], ANY_SIGN),
  };
}

function quadratic(dice) {
  // Sizes at least two apart keep the roots distinct and the x term in the equation, with a number before it.
  const size = dice.between(1, 6);
  const roots = [size, size + dice.between(2, 7)].map((root) => root * dice.pick([-1, 1]));
  const [low, high] = [Math.min(...roots), Math.max(...roots)];
  return {
    key: 'quadratic',
    values: {
      b: added(-low - high),
      c: added(low * high),
      sum: signed(-low - high),
      product: signed(low * high),
      first: added(-low),
      second: added(-high),
      low: signed(low),
    },
    ...numberOptions(dice, high, [low, -low, -high], ANY_SIGN),
  };
}

/** The makers for difficulty 1 to 5. */
export const ALGEBRA = [[oneStep], [twoSteps], [bothSides], [simultaneous], [quadratic]];
