import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sum from 'lodash/sum.js';
import { parseMinutes, parseNumber, percentages } from './numbers.js';

test('a number may have full-width digits and stray spaces', () => {
  assert.deepEqual([' 12 ', '１２', '1 2', '1.5'].map(parseNumber), [12, 12, 12, 1.5]);
  assert.deepEqual(['', 'x', '1e3', '0x10', '1,5'].map(parseNumber), Array(5).fill(NaN));
});

test('a duration is read however it is typed', () => {
  for (const typed of ['90', '９０', '1:30', '１：３０', '1h30', '1 H 30 min', '90m', '1.5h', '1時間30分', '90分']) {
    assert.equal(parseMinutes(typed), 90, typed);
  }
  for (const typed of ['', ' ', 'h', '1:75', '-5', 'soon', '1:30:00']) assert.equal(parseMinutes(typed), NaN, typed);
});

test('percentages add up to 100 and each is within a point of its share', () => {
  assert.deepEqual(percentages([60, 30]), [67, 33]);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 1e7 }), { minLength: 1, maxLength: 30 }), (amounts) => {
      const shares = percentages(amounts);
      assert.equal(sum(shares), 100);
      shares.forEach((share, index) => assert.ok(Math.abs(share - (amounts[index] * 100) / sum(amounts)) < 1));
    }),
    { seed: 1 },
  );
});
