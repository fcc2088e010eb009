import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dayOf, monthGrid, monthOf, timeAt, weekOf } from './dates.js';

test('weeks start on Monday', () => {
  assert.deepEqual(weekOf('2027-01-03'), { from: '2026-12-28', to: '2027-01-03' });
  assert.deepEqual(weekOf('2027-01-04'), { from: '2027-01-04', to: '2027-01-10' });
});

test('a day holds its own start and a month grid each of its days once, where clocks change at midnight too', () => {
  const zones = fc.constantFrom('America/Santiago', 'America/New_York', 'Asia/Tokyo', 'Australia/Lord_Howe');
  fc.assert(
    fc.property(zones, fc.integer({ min: 0, max: 3650 }), (zone, offset) => {
      process.env.TZ = zone;
      const day = addDays('2024-01-01', offset);
      assert.equal(dayOf(timeAt(day)), day);
      assert.equal(dayOf(timeAt(day) - 1), addDays(day, -1));
      const cells = monthGrid(day).flat().filter(Boolean);
      assert.equal(new Set(cells).size, Number(monthOf(day).to.slice(8)));
      assert.equal(cells[0], monthOf(day).from);
    }),
    { seed: 1, numRuns: 300 },
  );
});
