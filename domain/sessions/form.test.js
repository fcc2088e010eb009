import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sessionRecord, shelfOf } from '../testing/sessions.js';
import { changedFields, endsInFuture, findOverlap, nudgeDuration, toFormValues, toSessionData } from './form.js';
import { endOf, startOf } from './range.js';

process.env.TZ = 'America/New_York';
const NOW = Date.parse('2027-01-06T15:00:30Z');
const edited = (original, values, { shelf = shelfOf([]), timed } = {}) =>
  toSessionData({ ...toFormValues(original, shelf.get(original.bookId)), ...values }, original, {
    now: NOW,
    shelf,
    timed,
  });

test('editing only the notes keeps a start in the repeated hour, and its length', () => {
  for (const startAt of ['2026-11-01T05:30:00.000Z', '2026-11-01T06:30:00.000Z']) {
    const { data } = sessionRecord('Math', startAt, 60);
    assert.equal(toFormValues(data).clock, '01:30');
    const after = edited(data, { notes: 'Redo 7' });
    assert.deepEqual([after.startAt, after.durationSec], [startAt, 3600]);
    assert.deepEqual(changedFields(after, edited(data)), { notes: 'Redo 7' });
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

test('more minutes move the start of a timed session back, after its breaks are used up', () => {
  const { data } = sessionRecord('Math', '2027-01-06T12:35Z', 10);
  const times = (original, duration) => {
    const { startAt, pausedSec } = edited(original, { duration }, { timed: true });
    return [startAt.slice(11, 16), pausedSec];
  };
  assert.deepEqual(times(data, '120'), ['10:45', undefined]);
  assert.deepEqual(times(data, '5'), ['12:35', undefined]);
  assert.deepEqual(times({ ...data, pausedSec: 600 }, '15'), ['12:35', 300]);
  assert.deepEqual(times({ ...data, pausedSec: 600 }, '30'), ['12:25', 0]);
});

test('no duration makes a saved session end in the future', () => {
  fc.assert(
    fc.property(fc.nat(900), fc.nat(60), fc.integer({ min: 1, max: 720 }), (endedAgo, paused, minutes) => {
      const { data } = sessionRecord('Math', NOW - (endedAgo + paused + 10) * 60_000, 10, { pausedSec: paused * 60 });
      assert.ok(endOf({ data: edited(data, { duration: String(minutes) }) }) <= NOW);
    }),
    { seed: 1 },
  );
});

test('a session in a book carries its title, and carries on from the page reached by its start', () => {
  const read = (day, page) => sessionRecord('Reading', `2027-01-0${day}T10:00Z`, 30, { content: 'Middlemarch', page });
  const shelf = shelfOf([read(1, 280), read(3, 300)]);
  const saved = (day, values) => {
    const original = { ...sessionRecord('Reading', `2027-01-0${day}T10:00Z`, 30).data, bookId: shelf.all[0].id };
    const { content, fromPage, page } = edited(original, values, { shelf });
    return [content, fromPage, page];
  };
  assert.deepEqual(saved(5, {}), ['Middlemarch', null, null]);
  assert.deepEqual(saved(5, { page: '310' }), ['Middlemarch', 300, 310]);
  assert.deepEqual(saved(2, { page: '290', content: 'Book III' }), ['Book III', 280, 290]);
  assert.deepEqual(saved(5, { fromPage: '10', page: '20' }), ['Middlemarch', 10, 20]);
});

test('an edit keeps a session in its book under other words, and out of it once it is taken out', () => {
  const untouched = { bookId: 'book', content: 'Emma', page: 5 };
  assert.deepEqual(changedFields({ ...untouched, content: 'Ch. 2' }, untouched), { bookId: 'book', content: 'Ch. 2' });
  assert.deepEqual(changedFields({ ...untouched, bookId: undefined }, untouched), { bookId: false });
});

test('breaks count towards an overlap', () => {
  const pomodoro = sessionRecord('Math', '2027-01-06T13:00Z', 100, { pausedSec: 24 * 60 });
  assert.equal(findOverlap([pomodoro], sessionRecord('Art', '2027-01-06T14:50Z', 10)), pomodoro);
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
