import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dayOf, monthGrid, monthOf, setDayStart, timeAt, weekOf } from './dates.js';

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

test('with a later start, every time falls inside its own day, also on the nights when clocks change', (context) => {
  context.after(() => setDayStart(0));
  const zones = fc.constantFrom('America/Santiago', 'America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe');
  const nights = fc.constantFrom(
    '2026-03-08',
    '2026-03-29',
    '2026-04-05',
    '2026-09-06',
    '2026-10-04',
    '2026-10-25',
    '2026-11-01',
  );
  fc.assert(
    fc.property(zones, nights, fc.nat(6), fc.integer({ min: -900, max: 900 }), (zone, night, hour, minutes) => {
      process.env.TZ = zone;
      setDayStart(hour);
      const time = Date.parse(night) + minutes * 60_000;
      assert.ok(timeAt(dayOf(time)) <= time && time < timeAt(addDays(dayOf(time), 1)));
      assert.equal(dayOf(timeAt(night, '01:00')), night);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
