import { indexShelf } from '../books/shelf.js';
import { indexSubjects } from '../subjects.js';

export const subjectRecord = (id, name, data, updatedAt = '2026-01-01T00:00:00.000Z') => ({
  type: 'subject',
  id,
  updatedAt,
  data: { name, color: '#007AFF', archived: false, ...data },
});

/** Subjects whose ids are their names. */
export const subjectsNamed = (...names) => indexSubjects(names.map((name) => subjectRecord(name, name)));

/** The shelf of these sessions and book records, in January 2027. */
export const shelfOf = (sessions, books = [], subjects = subjectsNamed()) =>
  indexShelf({ books, sessions, subjects, now: Date.parse('2027-01-10T12:00Z') });

/** `start` is anything that `new Date` takes. */
export const sessionRecord = (subjectId, start, minutes, data) => ({
  type: 'session',
  id: `${subjectId} ${new Date(start).toISOString()}`,
  data: {
    subjectId,
    mode: 'direct',
    startAt: new Date(start).toISOString(),
    durationSec: minutes * 60,
    depth: 3,
    ...data,
  },
});
