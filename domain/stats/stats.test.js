import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { totalSeconds } from '../sessions/range.js';
import { matrixOf, radarOf, strengths } from './depth.js';
import { periodAt, stepPeriod, withEnd, withStart, withUnit } from './period.js';
import { studied, subjectsNamed } from './testing/study.js';
import { secondsByDay, secondsByHour, subjectTotals } from './totals.js';

process.env.TZ = 'America/New_York';

const NAMES = [...'ABCDEFGHIJ'];
const subjects = subjectsNamed('Math', ' math', 'English', ...NAMES);
const totalsOf = (...sessions) => subjectTotals(sessions, subjects);
const nameOf = (row) => row.subject.name;

const anySessions = fc.array(
  fc
    .tuple(
      fc.constantFrom(...NAMES),
      fc.integer({ min: 60, max: 43200 }),
      fc.integer({ min: 1, max: 5 }),
      fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) }),
    )
    .map(([name, seconds, depth, start]) => studied(name, seconds / 60, { depth, start })),
  { minLength: 1, maxLength: 40 },
);

test('60 min of Math and 30 of English are 67% and 33%', () => {
  const rows = totalsOf(studied('English', 30), studied('Math', 60));
  assert.deepEqual(
    rows.map((row) => [nameOf(row), row.percent]),
    [
      ['Math', 67],
      ['English', 33],
    ],
  );
});

test('subjects of the same name are one row, and depth is not weighted by time', () => {
  const [row, ...others] = totalsOf(studied('Math', 600, { depth: 5 }), studied(' math', 1, { depth: 2 }));
  assert.deepEqual([row.seconds, row.count, row.depth, others], [601 * 60, 2, 3.5, []]);
});

test('Sunday 23:40 to 00:20 counts whole on Sunday, in hour 23', () => {
  const sessions = [studied('Math', 40, { start: '2026-03-01T23:40' })];
  assert.deepEqual(secondsByDay(sessions), { '2026-03-01': 2400 });
  assert.equal(secondsByHour(sessions)[23], 2400);
});

test('days, hours and subjects each add up to the total, and shares to 100', () => {
  const addsUp = (sessions) => {
    const total = totalSeconds(sessions);
    const rows = totalsOf(...sessions);
    assert.equal(sum(Object.values(secondsByDay(sessions))), total);
    assert.equal(sum(secondsByHour(sessions)), total);
    assert.equal(sumBy(rows, 'seconds'), total);
    assert.equal(sumBy(rows, 'percent'), 100);
    for (const row of rows) assert.ok(Math.abs(row.percent - (row.seconds * 100) / total) < 1);
  };
  fc.assert(fc.property(anySessions, addsUp), { seed: 1 });
});

test('the radar takes the eight subjects with most time, and judges only those', () => {
  const radar = radarOf(totalsOf(...NAMES.map((name, at) => studied(name, 10 + at, { depth: at ? 1 + (at % 4) : 5 }))));
  assert.deepEqual(radar.rows.map(nameOf), NAMES.slice(2));
  assert.deepEqual([nameOf(radar.strongest), nameOf(radar.toImprove)], ['H', 'E']);
});

test('one subject is not compared, and at equal depth time decides', () => {
  assert.equal(strengths(totalsOf(studied('A', 10))), null);
  const { strongest, toImprove } = strengths(totalsOf(studied('A', 10), studied('B', 20)));
  assert.deepEqual([nameOf(strongest), nameOf(toImprove)], ['B', 'A']);
});

test('a subject exactly on a median counts as high', () => {
  const { medians, rows } = matrixOf(
    totalsOf(studied('A', 100, { depth: 1 }), studied('B', 20, { depth: 3 }), studied('C', 9, { depth: 5 })),
  );
  assert.deepEqual(medians, { seconds: 1200, depth: 3 });
  assert.deepEqual(
    rows.map(({ quadrant }) => quadrant),
    ['longLight', 'longDeep', 'shortDeep'],
  );
});

test('a subject is high when over half of the subjects are no higher', () => {
  const splits = (sessions) => {
    const { rows } = matrixOf(totalsOf(...sessions));
    const isHigh = (row, field) => rows.filter((other) => other[field] <= row[field]).length > rows.length / 2;
    for (const row of rows) {
      assert.equal(row.quadrant.startsWith('long'), isHigh(row, 'seconds'));
      assert.equal(row.quadrant.endsWith('Deep'), isHigh(row, 'depth'));
    }
  };
  fc.assert(fc.property(anySessions, splits), { seed: 2 });
});

test('periods step by Monday weeks and whole months', () => {
  const range = ({ from, to }) => `${from} ${to}`;
  assert.equal(range(stepPeriod(periodAt('week', '2027-01-03'), 1)), '2027-01-04 2027-01-10');
  assert.equal(range(stepPeriod(periodAt('month', '2028-03-31'), -1)), '2028-02-01 2028-02-29');
  assert.equal(range(withUnit(periodAt('month', '2026-03-15'), 'week', '2026-03-15')), '2026-03-09 2026-03-15');
  assert.equal(range(withUnit(periodAt('week', '2025-06-10'), 'month', '2026-03-15')), '2025-06-01 2025-06-30');
});

test('a custom range is never backwards', () => {
  const period = withUnit(periodAt('month', '2026-03-15'), 'custom', '2026-03-15');
  assert.deepEqual(withStart(period, '2026-05-01'), { unit: 'custom', from: '2026-05-01', to: '2026-05-01' });
  assert.deepEqual(withEnd(period, '2026-01-01'), { unit: 'custom', from: '2026-01-01', to: '2026-01-01' });
  assert.deepEqual(withEnd(period, '2026-03-02'), { unit: 'custom', from: '2026-03-01', to: '2026-03-02' });
});
