import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timeAt, toInstant } from '../dates.js';
import { chooseGreeting, ofTheDay } from './greeting.js';

const TODAY = '2026-03-10';
const session = (day, clock, minutes) => ({
  data: { subjectId: 'math', startAt: toInstant(timeAt(day, clock)), durationSec: minutes * 60 },
});
const greet = (clock, ...sessions) => chooseGreeting(sessions, timeAt(TODAY, clock));

test('the greeting follows the time of day', () => {
  const parts = ['03:59', '04:00', '12:00', '18:00', '23:00'].map((clock) => greet(clock).part);
  assert.deepEqual(parts, ['night', 'morning', 'afternoon', 'evening', 'night']);
});

test('the greeting follows recent study', () => {
  const morning = session(TODAY, '09:00', 30);
  assert.equal(greet('10:00').topic, 'first');
  assert.deepEqual(greet('09:35', morning), { part: 'morning', topic: 'justStudied', pose: 'glad', subjectId: 'math' });
  assert.equal(greet('15:00', morning).topic, 'studiedToday');
  assert.equal(greet('15:00', morning, session(TODAY, '10:00', 150)).topic, 'longDay');
  assert.equal(greet('15:00', session('2026-03-09', '20:00', 30)).topic, 'recent');
  assert.equal(greet('23:30', morning).topic, 'late');
});

test('three days away and three years away get the same welcome', () => {
  assert.deepEqual(
    greet('10:00', session('2026-03-07', '10:00', 30)),
    greet('10:00', session('2023-03-07', '10:00', 30)),
  );
});

test('the wording changes from one day to the next', () => {
  assert.notEqual(ofTheDay(['a', 'b', 'c'], TODAY), ofTheDay(['a', 'b', 'c'], '2026-03-11'));
});
