import { fraction, numberOptions, signed } from './numbers.js';

// Each maker draws its numbers first and works forward, so the answer and the steps cannot disagree.

function addAndTakeAway(dice) {
  const [a, b, c] = [dice.between(25, 89), dice.between(14, 69), dice.between(11, 35)];
  return {
    key: 'addAndTakeAway',
    values: { a, b, c, sum: a + b },
    ...numberOptions(dice, a + b - c, [a + b + c, a + b - c + 10, a + b - c - 10]),
  };
}

function multiply(dice) {
  const [tens, ones, b] = [dice.between(1, 8) * 10, dice.between(2, 9), dice.between(3, 9)];
  const product = (tens + ones) * b;
  return {
    key: 'multiply',
    values: { a: tens + ones, b, tens, ones, fromTens: tens * b, fromOnes: ones * b },
    ...numberOptions(dice, product, [tens * b + ones], { step: b }),
  };
}

function multiplyFirst(dice) {
  const [a, b, c] = [dice.between(11, 49), dice.between(3, 12), dice.between(3, 9)];
  return {
    key: 'multiplyFirst',
    values: { a, b, c, product: b * c },
    ...numberOptions(dice, a + b * c, [(a + b) * c, a + b + c], { step: c }),
  };
}

function bracketsFirst(dice) {
  const [divisor, quotient, b, c] = [dice.between(3, 9), dice.between(6, 19), dice.between(4, 29), dice.between(2, 5)];
  const difference = divisor * quotient;
  return {
    key: 'bracketsFirst',
    values: { a: difference + b, b, divisor, c, difference, quotient },
    ...numberOptions(dice, quotient + c, [quotient, quotient - c, quotient * c]),
  };
}

function percentOf(dice) {
  const [percent, whole] = [dice.pick([5, 15, 20, 25, 30, 35, 40, 45, 60, 75]), dice.between(6, 45) * 20];
  const part = (whole * percent) / 100;
  return {
    key: 'percentOf',
    values: { percent, whole },
    ...numberOptions(dice, part, [whole - part, part * 10], { step: whole / 20 }),
  };
}

function mixedOperations(dice) {
  const [a, b, divisor, quotient] = [dice.between(7, 19), dice.between(4, 9), dice.between(3, 9), dice.between(4, 15)];
  const c = divisor * quotient;
  return {
    key: 'mixedOperations',
    values: { a, b, c, divisor, product: a * b, quotient },
    ...numberOptions(dice, a * b - quotient, [(a * b - c) / divisor, a * b + quotient, a * b - c]),
  };
}

function addFractions(dice) {
  // Primes, so that both fractions are in lowest terms and their product is the lowest common denominator.
  const [b, d] = dice.some([2, 3, 5, 7, 11], 2);
  const [a, c] = [dice.between(1, b - 1), dice.between(1, d - 1)];
  const top = a * d + c * b;
  const near = dice.shuffle([-2, -1, 1, 2, 3]).map((gap) => fraction(top + gap, b * d));
  return {
    key: 'addFractions',
    values: { a, b, c, d, common: b * d, first: a * d, second: c * b },
    answer: fraction(top, b * d),
    wrong: [fraction(a + c, b + d), fraction(a + c, b * d), ...near],
  };
}

function negatives(dice) {
  const [a, b, c] = [dice.between(5, 40), dice.between(3, 9), dice.between(3, 9)];
  return {
    key: 'negatives',
    values: { a, b, c, product: b * c },
    ...numberOptions(dice, b * c - a, [-a - b * c, a + b * c, a - b * c], { anySign: true }),
  };
}

function upThenDown(dice) {
  const [start, up, down] = [dice.between(2, 30) * 100, dice.between(1, 5) * 10, dice.between(1, 4) * 10];
  const raised = (start * (100 + up)) / 100;
  return {
    key: 'upThenDown',
    values: { start, up, down, raised, upFactor: (100 + up) / 100, downFactor: (100 - down) / 100 },
    ...numberOptions(dice, (raised * (100 - down)) / 100, [(start * (100 + up - down)) / 100], { step: start / 50 }),
  };
}

function powers(dice) {
  const [a, b, c, gap] = [dice.between(4, 13), dice.between(3, 9), dice.between(2, 9), dice.between(2, 8)];
  const [square, product] = [a * a, b * gap];
  return {
    key: 'powers',
    values: { a, b, c, d: c + gap, square, difference: signed(-gap), product },
    ...numberOptions(dice, square + product, [square - product, product - square, -square - product], {
      anySign: true,
    }),
  };
}

/** The makers for difficulty 1 to 5. */
export const ARITHMETIC = [
  [addAndTakeAway, multiply],
  [multiplyFirst, bracketsFirst],
  [percentOf, mixedOperations],
  [addFractions, negatives],
  [upThenDown, powers],
];
