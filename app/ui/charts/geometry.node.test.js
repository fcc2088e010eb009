import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { roundTop, slicePath, spread } from './geometry.js';

test('the top of an axis is even, holds the value and is less than twice it', () => {
  const holds = (value) => {
    const top = roundTop(value);
    return top % 2 === 0 && top >= value && top < value * 2;
  };
  fc.assert(fc.property(fc.double({ min: 1.01, max: 1e7, noNaN: true }), holds), { seed: 1 });
});

test('a whole pie is a circle with no cut to its centre', () => {
  assert.match(slicePath(0, 1, 10), /^M0 -10 A/);
  assert.match(slicePath(0, 0.25, 10), /^M0 0 L0 -10 A/);
});

test('equal points get spots of their own, and a crowd still all gets placed', () => {
  const crowd = spread(Array(40).fill({ x: 0, y: 0 }));
  assert.equal(new Set(crowd.slice(0, 16).map(({ x, y }) => `${x} ${y}`)).size, 16);
  assert.ok(crowd.every(({ x, y }) => x > 0 && x < 1 && y > 0 && y < 1));
});
