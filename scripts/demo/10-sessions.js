import { COVER_COLORS } from '#domain/books/shelf.js';
import { addDays, dayOf, timeAt, toInstant } from '#domain/dates.js';
import { derivedId } from '#domain/ids.js';
import { SUBJECT_COLORS } from '#domain/subjects.js';
import chunk from 'lodash/chunk.js';

const DAYS = 70;

// Each subject has its weekdays (0 is Sunday), its hour, and a usual length and depth. Its `titles` take turns over the
// weeks. One that is a book has a `pace`, in pages a minute, and one that is `later` has no sessions.
const HABITS = [
  {
    name: 'Math',
    days: [1, 2, 4, 6],
    at: '17:10',
    minutes: 50,
    depth: 4,
    mode: 'pomodoro',
    titles: [
      { title: 'Quadratic Functions', unit: 'problems', pace: 0.2, color: 'indigo', state: 'finished' },
      { title: 'Probability Workbook', unit: 'problems', pace: 0.2, length: 320, color: 'blue' },
    ],
    note: 'Redo question 7 without the answer key',
  },
  {
    name: 'English',
    days: [1, 2, 3, 4, 5],
    at: '07:20',
    minutes: 25,
    depth: 3,
    mode: 'direct',
    titles: [{ title: 'TOEIC Part 7 practice' }, { title: 'Listening drills' }],
    note: 'Look up "in lieu of"',
  },
  {
    name: 'Reading',
    days: [0, 2, 3, 5, 6],
    at: '21:30',
    minutes: 35,
    depth: 2,
    mode: 'campfire',
    titles: [
      { title: 'The Secret Garden', author: 'Frances Hodgson Burnett', pace: 0.5, color: 'green', state: 'finished' },
      { title: 'Middlemarch', author: 'George Eliot', pace: 0.45, length: 880, color: 'pink' },
    ],
    thoughts: [
      '“What do we live for, if it is not to make life less difficult to each other?”',
      'Dorothea wants so badly to be useful.',
    ],
    later: [
      { title: 'こころ', author: '夏目漱石', length: 384, color: 'brown', state: 'want' },
      { title: 'Frankenstein', author: 'Mary Shelley', length: 280, color: 'teal', state: 'want' },
      { title: 'A Christmas Carol', author: 'Charles Dickens', color: 'purple', state: 'finished' },
      { title: 'Moby-Dick', author: 'Herman Melville', length: 720, startPage: 140, color: 'grey', state: 'setAside' },
    ],
  },
  {
    name: 'History',
    days: [0, 3],
    at: '15:00',
    minutes: 40,
    depth: 2,
    mode: 'direct',
    titles: [{ title: 'The Meiji Restoration', pace: 0.3, length: 410, color: 'orange' }],
  },
  {
    name: 'Biology',
    days: [5],
    at: '19:00',
    minutes: 45,
    depth: 5,
    mode: 'pomodoro',
    titles: [{ title: 'Cell division' }, { title: 'Genetics' }],
  },
];

function sessionsOf({ days, at, minutes, depth, mode, note = '', thoughts = [] }, { subjectId, index, now, newId }) {
  return Array.from({ length: DAYS }, (_, step) => timeAt(addDays(dayOf(now), step + 1 - DAYS), at))
    .filter(
      (start, step) =>
        days.includes(new Date(start).getDay()) && (step + index) % 6 !== 0 && start < now - 2 * 3_600_000,
    )
    .map((start, count, all) => ({
      type: 'session',
      id: newId(),
      data: {
        subjectId,
        mode,
        startAt: toInstant(start + ((count * 7) % 40) * 60_000),
        durationSec: (minutes + ((count * 11) % 25) - 10) * 60,
        depth: count % 3 ? depth : depth - 1,
        bookId: false,
        notes: count === all.length - 1 ? note : '',
        thoughts: thoughts[(all.length - 1 - count) / 2] ?? '',
      },
    }));
}

/** Gives the sessions their title and, if it is a book's, their pages. Returns the book's record, if any. */
function readThrough({ pace, color, state = 'reading', ...book }, sessions, { subjectId, now, newId }) {
  const id = newId();
  let page = 0;
  for (const { data } of sessions) {
    data.content = book.title;
    if (pace)
      Object.assign(data, { bookId: id, fromPage: page, page: (page += Math.round((pace * data.durationSec) / 60)) });
  }
  const finish = state === 'finished' && {
    length: page || null,
    finishedOn: dayOf(sessions.at(-1)?.data.startAt ?? now),
  };
  return color
    ? [{ type: 'book', id, data: { ...book, subjectId, state, color: COVER_COLORS[color], ...finish } }]
    : [];
}

export default async function study({ now, newId }) {
  const goal = { type: 'goal', id: derivedId('goal'), data: { title: 'TOEIC', date: addDays(dayOf(now), 38) } };
  const records = HABITS.flatMap((habit, index) => {
    const { name, titles, later = [] } = habit;
    const subject = {
      type: 'subject',
      id: newId(),
      data: { name, color: Object.values(SUBJECT_COLORS)[index], archived: false },
    };
    const context = { subjectId: subject.id, index, now, newId };
    const sessions = sessionsOf(habit, context);
    const turns = chunk(sessions, Math.ceil(sessions.length / titles.length));
    const books = [...titles, ...later].flatMap((book, turn) => readThrough(book, turns[turn] ?? [], context));
    return [subject, ...books, ...sessions];
  });
  return [...records, goal];
}
