import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { adsNeeded, costOf, creditsOf, spend } from './quota.js';

test('an essay and a set of more than five questions cost 2, and all else 1', () => {
  const costs = [
    costOf('essay'),
    costOf('questions', { count: 6 }),
    costOf('questions', { count: 5 }),
    costOf('reflect'),
  ];
  assert.deepEqual(costs, [2, 2, 1, 1]);
  assert.deepEqual([adsNeeded(0, 2), adsNeeded(1, 2), adsNeeded(5, 2)], [2, 1, 0]);
});

test('whatever the tier does, an ad adds exactly 1 and a charge takes exactly its cost', () => {
  const step = fc.record({ limit: fc.constantFrom(0, 5, 200), cost: fc.constantFrom(0, 1, 2) });
  const holds = (steps) => {
    let month = { used: 0, adBonus: 0, adUsed: 0 };
    for (const { limit, cost } of steps) {
      const before = creditsOf(month, limit);
      if (cost > before) continue;
      month = cost ? spend(month, limit, cost) : { ...month, adBonus: month.adBonus + 1 };
      assert.equal(creditsOf(month, limit), cost ? before - cost : before + 1);
    }
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 60, size: 'max' }), holds), { seed: 1 });
});

test('a task with no price is an error, not one credit', () => assert.throws(() => costOf('poem'), /no price/));
