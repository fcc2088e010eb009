import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fitsIn, roundTop, slicePath, withinHalf } from './geometry.js';

test('the top of an axis is even, holds the value and is less than twice it', () => {
  const isRound = (value) => {
    const top = roundTop(value);
    return top % 2 === 0 && top >= value && top < value * 2;
  };
  fc.assert(fc.property(fc.double({ min: 1.01, max: 1e7, noNaN: true }), isRound), { seed: 1 });
});

test('a whole pie is a circle with no cut to its centre', () => {
  assert.match(slicePath(0, 1, 10), /^M0 -10 A/);
  assert.match(slicePath(0, 0.25, 10), /^M0 0 L0 -10 A/);
});

test('each half of a cut axis runs from 0 to 1', () => {
  const values = [10, 15, 20, 40, 60];
  assert.deepEqual(
    values.map((value) => withinHalf(value, 20, values)),
    [0, 0.5, 0, 0.5, 1],
  );
  assert.equal(withinHalf(3, 3, [3, 3]), 0.5);
});

test('a label fits on one line or broken at its spaces, and never inside a word', () => {
  const fits = (label) => fitsIn(label, 3, 2);
  assert.deepEqual(['March', 'New York', '図書館'].filter(fits).length, 3);
  assert.deepEqual(['Photosynthesis', 'Out of town', '市立図書館'].filter(fits), []);
});
