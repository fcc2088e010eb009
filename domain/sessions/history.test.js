import assert from 'node:assert/strict';
import { test } from 'node:test';
import { weekOf } from '../dates.js';
import { indexSubjects } from '../subjects.js';
import { sessionRecord, subjectRecord, subjectsNamed } from '../testing/sessions.js';
import { filterSessions, mentions, placeInDay } from './history.js';
import { sessionsInRange, totalSeconds } from './range.js';
import { lastChoices, recentTitles, subjectsByUse } from './recent.js';
import { titleTotals } from './titles.js';

process.env.TZ = 'Asia/Tokyo';

const subjects = subjectsNamed('Art', 'Math', 'Reading');
const sessions = [
  sessionRecord('Reading', '2027-01-02T09:00', 30, { content: 'Kokoro', page: 40, depth: 2 }),
  sessionRecord('Reading', '2027-01-02T20:00', 20, { content: 'Botchan' }),
  sessionRecord('Reading', '2027-01-03T23:40', 40, { content: 'kokoro ', page: 95, depth: 1, mode: 'campfire' }),
  sessionRecord('Math', '2027-01-04T08:00', 25, { notes: 'ベクトルを復習', depth: 5, mode: 'pomodoro' }),
];

test('S9: Sunday 23:40 to 00:20 belongs whole to Sunday and to the week that ends', () => {
  assert.equal(totalSeconds(sessionsInRange(sessions, { from: '2027-01-03', to: '2027-01-03' })), 2400);
  assert.deepEqual(sessionsInRange(sessions, weekOf('2027-01-04')), [sessions[3]]);
});

test('filters combine, newest first, and leave the list that they were given alone', () => {
  assert.deepEqual(filterSessions(sessions, {}), sessions.toReversed());
  assert.deepEqual(filterSessions(sessions, { subject: subjects.of('Reading'), mode: 'direct' }), [
    sessions[1],
    sessions[0],
  ]);
  assert.deepEqual(filterSessions(sessions, { from: '2027-01-03' }), [sessions[3], sessions[2]]);
  assert.deepEqual(
    sessions.filter((session) => mentions(session, ['べくとる'])),
    [sessions[3]],
  );
});

test("a day's first row carries its total", () => {
  const list = sessions.toReversed();
  assert.deepEqual(placeInDay(list, 2), { last: false, day: '2027-01-02', daySeconds: 3000 });
  assert.deepEqual(placeInDay(list, 3), { last: true });
});

test('subjects come in order of use, and a new session repeats the last', () => {
  assert.deepEqual(
    subjectsByUse(sessions, subjects).map(({ name }) => name),
    ['Math', 'Reading', 'Art'],
  );
  assert.deepEqual(lastChoices(sessions, subjects), { subjectId: 'Math', mode: 'pomodoro', depth: 5 });
  assert.deepEqual(lastChoices(sessions, subjects, 'Reading'), { subjectId: 'Reading', mode: 'campfire', depth: 1 });
});

test('no subject is guessed for a first session, and an archived one is not repeated', () => {
  assert.deepEqual(lastChoices([], subjects), { subjectId: undefined, mode: 'direct', depth: 3 });
  assert.equal(lastChoices([], subjectsNamed('Math')).subjectId, 'Math');
  const withoutMath = indexSubjects([
    subjectRecord('Math', 'Math', { archived: true }),
    subjectRecord('Reading', 'Reading'),
  ]);
  assert.equal(lastChoices(sessions, withoutMath).subjectId, 'Reading');
});

test('a title is offered once, with its last page, and adds up its time and pages', () => {
  const reading = subjects.of('Reading');
  assert.deepEqual(recentTitles(sessions, reading, 4), [
    { content: 'kokoro ', page: 95 },
    { content: 'Botchan', page: undefined },
  ]);
  const { seconds, pages, lastPage } = titleTotals(sessions, reading, 'KOKORO');
  assert.deepEqual({ seconds, pages, lastPage }, { seconds: 4200, pages: 95, lastPage: 95 });
});
