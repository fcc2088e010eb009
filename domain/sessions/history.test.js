import assert from 'node:assert/strict';
import { test } from 'node:test';
import { weekOf } from '../dates.js';
import { indexSubjects } from '../subjects.js';
import { sessionRecord, shelfOf, subjectRecord, subjectsNamed } from '../testing/sessions.js';
import { searchTerms } from '../text.js';
import { filterSessions, mentions, placeInDay } from './history.js';
import { sessionsInRange, totalSeconds } from './range.js';
import { isIn, justStudied, lastChoices, recentContents, subjectsByUse, usualBook } from './recent.js';

process.env.TZ = 'Asia/Tokyo';

const subjects = subjectsNamed('Art', 'Math', 'Reading');
const sessions = [
  sessionRecord('Reading', '2027-01-02T09:00', 30, { content: 'Kokoro', page: 40, depth: 2 }),
  sessionRecord('Reading', '2027-01-02T20:00', 20, { content: 'Botchan' }),
  sessionRecord('Reading', '2027-01-03T23:40', 40, { content: 'kokoro ', page: 95, depth: 1, mode: 'campfire' }),
  sessionRecord('Math', '2027-01-04T08:00', 25, { notes: 'ベクトルを復習', depth: 5, mode: 'pomodoro' }),
];

test('Sunday 23:40 to 00:20 belongs whole to Sunday and to the week that ends', () => {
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
});

test('a search finds notes, subjects, accents, curly quotes and authors', () => {
  const titled = (content, day, data) => sessionRecord('Reading', `2027-01-0${day}T09:00`, 30, { content, ...data });
  const all = [
    sessions[3],
    titled('Les Misérables', 5),
    titled('Charlotte’s Web', 6),
    titled('Ch. 2', 7, { bookId: 'emma' }),
  ];
  const shelf = shelfOf(all, [{ id: 'emma', data: { subjectId: 'Reading', title: 'Emma', author: 'Jane Austen' } }]);
  const found = (query) => all.findIndex((session) => mentions(session, searchTerms(query), { subjects, shelf }));
  const queries = ['べくとる', 'math', 'miserables', "charlotte's", 'austen ch', 'math web', 'へくとる'];
  assert.deepEqual(queries.map(found), [0, 0, 1, 2, 3, -1, -1]);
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

test('a content is offered once', () => {
  assert.deepEqual(recentContents(sessions, isIn(subjects.of('Reading')), 4), ['kokoro ', 'Botchan']);
});

test('a new session starts in the last book of its subject, unless the last session had none', () => {
  const usual = (...later) => {
    const all = [...sessions, ...later.map((data) => sessionRecord('Reading', '2027-01-05T09:00', 10, data))];
    return usualBook(all, shelfOf(all), subjects.of('Reading'))?.title;
  };
  assert.deepEqual(
    [usual(), usual({}), usual({ bookId: false }), usual({ content: 'News' })],
    ['Kokoro', 'Kokoro', undefined, undefined],
  );
});

test('a session was just studied until twenty minutes after its last break', () => {
  const pomodoro = sessionRecord('Math', '2027-01-06T13:00', 100, { pausedSec: 24 * 60 });
  const at = (clock) => justStudied([pomodoro], Date.parse(`2027-01-06T${clock}`));
  assert.deepEqual([at('15:05'), at('15:23'), at('15:25')], [pomodoro, pomodoro, undefined]);
});
