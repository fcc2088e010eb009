import { indexShelf } from '#domain/books/shelf.js';
import { addDays, dayOf } from '#domain/dates.js';
import { reviewId, sessionNotes } from '#domain/reviews/day.js';
import { summarizeWeek } from '#domain/reviews/week.js';
import { sessionsInRange, startOf } from '#domain/sessions/range.js';
import { indexSubjects } from '#domain/subjects.js';

const REVIEWS = [
  {
    daysAgo: 1,
    mood: 4,
    wentWell: 'Finished the quadratics worksheet. Read on the train, but I still mix up the past perfect.',
    improve: 'Started later than I meant to. Tomorrow I will do the listening drill before dinner.',
  },
  { daysAgo: 3, mood: 3, wentWell: 'Kept going for a second round.', improve: 'Phone in the other room next time.' },
  { daysAgo: 8, mood: 5, wentWell: 'Explained cell division to a friend without my notes.', improve: '' },
];

export default async function reviews({ now, newId, records, post }) {
  const today = dayOf(now);
  const ofType = (type) => records.filter((record) => record.type === type);
  const sessions = ofType('session').sort((a, b) => startOf(a) - startOf(b));
  const subjects = indexSubjects(ofType('subject'));
  const written = REVIEWS.map(({ daysAgo, ...data }) => {
    const date = addDays(today, -daysAgo);
    return { type: 'review', id: reviewId(date), data: { date, ...data } };
  });

  const [{ id, data }] = written;
  const notes = sessionNotes(sessionsInRange(sessions, { from: data.date, to: data.date }), subjects);
  await post('/ai/organize', { requestId: newId(), reviewId: id, ...data, sessions: notes });

  const entries = [...ofType('mood'), ...written];
  const shelf = indexShelf({ books: ofType('book'), sessions, subjects, now });
  for (const day of [addDays(today, -14), addDays(today, -7)]) {
    const week = summarizeWeek({ day, today, sessions, subjects, shelf, plans: ofType('plan'), entries });
    if (week.subjects.length) await post('/ai/weekly-report', { requestId: newId(), ...week });
  }
  return written;
}
