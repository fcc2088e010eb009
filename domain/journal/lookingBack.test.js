import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, timeAt, toInstant } from '../dates.js';
import { entryFingerprint } from '../records/reflection.js';
import { indexSubjects } from '../subjects.js';
import { frequentFeelings, moodByDay, moodByStudyTime, moodBySubject, moodTrend, writtenIn } from './lookingBack.js';

const day = (offset) => addDays('2026-03-01', offset);
const entry = (offset, data) => ({ id: `entry ${offset}`, data: { date: day(offset), ...data } });
const session = (offset, minutes, subjectId) => ({
  data: { startAt: toInstant(timeAt(day(offset), '10:00')), durationSec: minutes * 60, subjectId },
});
const moodsOf = (values) => moodByDay(values.map((mood, offset) => entry(offset, { mood })));

test('a day has the average of its moods, and none when it has only text', () => {
  const entries = [entry(0, { mood: 2 }), entry(0, { mood: 5 }), entry(1, { text: 'Hm' }), entry(31, { mood: 1 })];
  assert.deepEqual(moodByDay(writtenIn(entries, { from: day(0), to: day(30) })), { [day(0)]: 3.5 });
});

test('the trend averages the week up to each day, and stops after a week with no mood and after today', () => {
  const moods = { [day(-1)]: 2, [day(1)]: 4, [day(9)]: 5 };
  const trend = moodTrend(moods, { from: day(0), to: day(10) }, day(9));
  assert.deepEqual(
    trend.map(({ mood }) => mood),
    [2, 3, 3, 3, 3, 3, 4, 4, null, 5, null],
  );
});

test('feelings are those picked, or else those of a reflection that is still current', () => {
  const entries = [entry(0, { feelings: ['tired', 'calm'] }), entry(1, { text: 'Yawn' }), entry(2, { text: 'New' })];
  const reflection = (on, feelings) => ({ data: { feelings, fingerprint: entryFingerprint(on) } });
  const reflectionOf = new Map([
    ['entry 0', reflection(entries[0].data, ['angry'])],
    ['entry 1', reflection(entries[1].data, ['tired'])],
    ['entry 2', reflection({ text: 'Old' }, ['sad'])],
  ]);
  assert.deepEqual(frequentFeelings(entries, reflectionOf), [
    { feeling: 'tired', count: 2 },
    { feeling: 'calm', count: 1 },
  ]);
});

test('mood stands beside study time only with ten days, and only for groups of three', () => {
  const sessions = [0, 1, 2].map((offset) => session(offset, 60)).concat(session(3, 200), session(4, 200));
  const values = [4, 4, 4, 1, 1, 2, 2, 2, 2, 2];
  assert.deepEqual(moodByStudyTime(moodsOf(values), sessions), [
    { key: 'none', days: 5, mood: 2 },
    { key: 'oneToTwoHours', days: 3, mood: 4 },
  ]);
  assert.deepEqual(moodByStudyTime(moodsOf(values.slice(0, 9)), sessions), []);
  assert.deepEqual(moodByStudyTime(moodsOf(values), []), []);
});

test('a subject counts a day once, with its namesakes', () => {
  const names = { a: 'Math', b: 'math', c: 'Art' };
  const subjects = indexSubjects(Object.entries(names).map(([id, name]) => ({ id, data: { name } })));
  const sessions = [
    [0, 'a'],
    [0, 'b'],
    [1, 'b'],
    [2, 'a'],
    [6, 'c'],
    [7, 'c'],
    [8, 'c'],
    [9, 'c'],
  ].map(([offset, id]) => session(offset, 30, id));
  assert.deepEqual(moodBySubject(moodsOf([5, 2, 2, 3, 3, 3, 4, 4, 4, 4]), sessions, subjects), [
    { key: 'c', days: 4, mood: 4 },
    { key: 'a', days: 3, mood: 3 },
  ]);
});
