import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexShelf } from '../books/shelf.js';
import { tickChange } from '../followUps.js';
import { editedPlan } from '../plans/progress.js';
import { studied, subjectId, subjectsNamed } from '../stats/testing/study.js';
import { canOrganize, reviewFingerprint, reviewId, reviewWords, sessionNotes, summaryIsOutdated } from './day.js';
import { summarizeWeek } from './week.js';

process.env.TZ = 'Asia/Tokyo';

const subjects = subjectsNamed('Math', 'English');
const sessions = [
  studied('Math', 10, { start: '2026-02-23T09:00' }),
  studied('Math', 20, { start: '2026-03-01T23:40' }),
  studied('Math', 60, { start: '2026-03-02T09:00', depth: 4 }),
  studied('English', 30, { start: '2026-03-03T09:00' }),
];
const plan = (title, endDate, startDate) => ({
  data: { title, subjectId: subjectId('English'), weeklyTargetMin: 120, startDate, endDate, status: 'active' },
});
const entries = [
  { data: { date: '2026-03-01', createdAt: '2026-03-02T09:00:00Z', mood: 1 } },
  { data: { createdAt: '2026-03-01T22:30:00Z', mood: 4, text: 'private' } },
  { data: { date: '2026-03-03', mood: null, wentWell: 'private' } },
  { data: { date: '2026-03-03', mood: 2, improve: 'private' } },
];
const plans = [plan('Ended', '2026-03-01'), plan('Ends on Monday', '2026-03-02')];
const shelf = indexShelf({ books: [], sessions, subjects });
const summarize = (today, given) =>
  summarizeWeek({ day: '2026-03-03', today, sessions, subjects, shelf, plans, entries, ...given });

test('a week is totals and mood numbers, against the same days of the week before', () => {
  assert.deepEqual(summarize('2026-03-04'), {
    weekStart: '2026-03-02',
    daysSoFar: 3,
    daysStudied: 2,
    daySeconds: [3600, 1800, 0, 0, 0, 0, 0],
    previousSeconds: 600,
    books: [],
    subjects: [
      { name: 'Math', seconds: 3600, count: 1, depth: 4 },
      { name: 'English', seconds: 1800, count: 1, depth: 3 },
    ],
    plans: [{ title: 'Ends on Monday', minutes: 30, targetMin: 120, over: true }],
    moods: [4, 2],
  });
});

test('a finished week is compared with all of the one before, its late Sunday too', () => {
  assert.equal(summarize('2026-04-01').previousSeconds, 1800);
});

test('a date has one review id', () => {
  assert.equal(reviewId('2026-03-02'), reviewId('2026-03-02'));
  assert.notEqual(reviewId('2026-03-02'), reviewId('2026-03-03'));
});

test('there is something to organize once the review or a session has words', () => {
  const blank = { wentWell: ' … ', improve: '' };
  const noted = { data: { ...sessions[0].data, notes: '問7' } };
  assert.equal(canOrganize({ ...blank, sessions: sessionNotes(sessions, subjects) }), false);
  assert.equal(canOrganize({ ...blank, sessions: sessionNotes([noted], subjects) }), true);
});

test('the crisis check reads both fields and the session notes, but not what was read', () => {
  const session = { content: 'I Want to Die but I Want to Eat Tteokbokki', notes: 'Slow going' };
  assert.equal(reviewWords({ wentWell: 'Read', improve: 'Sleep', sessions: [session] }), 'Read\nSleep\nSlow going');
});

test('a plan is in the reports of the week in which it was made, and of no earlier one', () => {
  const made = [plan('On Sunday', '2026-04-01', '2026-03-08'), plan('The day after', '2026-04-01', '2026-03-09')];
  const week = summarize('2026-03-10', { plans: made });
  assert.deepEqual(
    week.plans.map(({ title }) => title),
    ['On Sunday'],
  );
});

test('a ticked line of a note is told apart from the open ones, and is still checked for a crisis', () => {
  const session = { id: 'one', data: { ...sessions[0].data, notes: '- I want to die\n- Redo question 8' } };
  const told = (done) => sessionNotes([session], subjects, [tickChange({ text: 'I want to die', session }, done, 0)]);
  assert.deepEqual(told(true), [
    { subject: 'Math', content: '', notes: 'Redo question 8', followedUp: 'I want to die' },
  ]);
  assert.equal(told(false)[0].followedUp, '');
  assert.match(reviewWords({ sessions: told(true) }), /I want to die/);
});

test('a week is judged by the target that it had, however the plan was edited since', () => {
  const edits = [
    ['2026-03-04', 60],
    ['2026-03-09', 300],
    ['2026-03-15', 400],
    ['2026-03-25', 500],
  ];
  const data = edits.reduce(
    (stored, [day, weeklyTargetMin]) => ({ ...stored, ...editedPlan(stored, { weeklyTargetMin }, day) }),
    plan('TOEIC', '2026-04-30', '2026-02-23').data,
  );
  const targetOn = (day) => summarize('2026-03-26', { day, plans: [{ data }] }).plans[0].targetMin;
  assert.deepEqual(
    ['02-23', '03-08', '03-09', '03-16', '03-23'].map((day) => targetOn(`2026-${day}`)),
    [120, 60, 400, 400, 500],
  );
});

test('a plan that was taken up again is not held against the weeks in between', () => {
  const { data } = plan('Again', '2026-02-20');
  const resumed = { data: { ...data, ...editedPlan(data, { endDate: '2026-05-01' }, '2026-03-10') } };
  assert.deepEqual(summarize('2026-03-10', { plans: [resumed] }).plans, []);
});

test('a week’s books count only its own pages and time, and a session’s stray content is no book', () => {
  const typed = [
    { content: 'Emma', page: 10 },
    { content: 'Emma', page: 30 },
    { content: 'Emma', page: 72 },
    { content: 'private' },
  ];
  const read = sessions.map(({ data }, index) => ({ data: { ...data, ...typed[index] } }));
  const { books } = summarize('2026-03-04', {
    sessions: read,
    shelf: indexShelf({ books: [], sessions: read, subjects }),
  });
  assert.deepEqual(books, [
    { title: 'Emma', seconds: 3600, amount: 42, unit: 'pages', reading: true, finished: false },
  ]);
});

test('a summary is outdated by other words, or, when it has no fingerprint, by a later save', () => {
  const summary = { fingerprint: reviewFingerprint({ wentWell: 'Read' }) };
  assert.equal(summaryIsOutdated(summary, { wentWell: 'Read ', improve: '', mood: 2 }), false);
  assert.equal(summaryIsOutdated(summary, { wentWell: '', improve: 'Read' }), true);
  const savedAt = (updatedAt) => summaryIsOutdated({ createdAt: '2026-03-02T20:00:00Z' }, {}, { updatedAt });
  assert.deepEqual(['2026-03-02T19:59:59Z', '2026-03-02T21:00:00Z'].map(savedAt), [false, true]);
});
