import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sessionRecord } from '../testing/sessions.js';
import { changedFields, endsInFuture, findOverlap, nudgeDuration, toFormValues, toSessionData } from './form.js';
import { endOf, startOf } from './range.js';

process.env.TZ = 'America/New_York';
const NOW = Date.parse('2027-01-06T15:00:30Z');
const edited = (original, values) => toSessionData({ ...toFormValues(original), ...values }, original, NOW);

test('S8: editing only the notes keeps a start in the repeated hour, and its length', () => {
  for (const startAt of ['2026-11-01T05:30:00.000Z', '2026-11-01T06:30:00.000Z']) {
    const { data } = sessionRecord('Math', startAt, 60);
    assert.equal(toFormValues(data).clock, '01:30');
    const after = edited(data, { notes: 'Redo 7' });
    assert.deepEqual([after.startAt, after.durationSec], [startAt, 3600]);
    assert.deepEqual(changedFields(after, data), { notes: 'Redo 7' });
  }
});

test('a duration that was left alone keeps its seconds, and a typed one is whole minutes', () => {
  const { data } = sessionRecord('Math', '2027-01-05T10:00:17Z', 1, { durationSec: 629 });
  assert.equal(edited(data, { depth: 5 }).durationSec, 629);
  assert.equal(edited(data, { duration: '１:３０' }).durationSec, 5400);
  assert.equal(edited(data, { page: ' １２ ' }).page, 12);
});

test('a session by hand ends now until a start is chosen, and cannot end in the future', () => {
  const original = { subjectId: 'Math', mode: 'direct', depth: 3, durationSec: 1800 };
  assert.equal(endOf({ data: edited(original, { duration: '45' }) }), NOW);
  assert.equal(edited(original, { duration: 'soon' }).startAt, '2027-01-06T15:00:30.000Z');
  const future = (clock) => endsInFuture(edited(original, { day: '2027-01-06', clock }), original, NOW);
  assert.deepEqual(['09:30', '09:32', '23:00'].map(future), [false, true, true]);
});

test('five minutes more or less stays within the limits', () => {
  const nudged = [nudgeDuration('1:30', 5), nudgeDuration('3', -5), nudgeDuration('718', 5), nudgeDuration('', 5)];
  assert.deepEqual(nudged, ['95', '1', '720', '5']);
});

test('an overlap is found whenever another session shares a minute', () => {
  const span = fc.tuple(fc.nat(3000), fc.integer({ min: 1, max: 720 }));
  const made = ([start, minutes], index) => sessionRecord(`s${index}`, start * 60_000, minutes);
  fc.assert(
    fc.property(fc.array(span, { minLength: 1 }), (spans) => {
      const all = spans.map(made);
      const sorted = all.toSorted((a, b) => startOf(a) - startOf(b));
      const expected = sorted.find(
        (other) => other !== all[0] && startOf(other) < endOf(all[0]) && startOf(all[0]) < endOf(other),
      );
      assert.equal(findOverlap(sorted, all[0]), expected);
    }),
    { seed: 1 },
  );
});
