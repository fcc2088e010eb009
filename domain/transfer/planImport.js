import intersection from 'lodash/intersection.js';
import sortedIndex from 'lodash/sortedIndex.js';
import { addBookChanges } from '../books/changes.js';
import { toInstant } from '../dates.js';
import { linesOf, tickChange } from '../followUps.js';
import { derivedId } from '../ids.js';
import { toMinutes } from '../numbers.js';
import { isId } from '../records/fields.js';
import { endOf, startOf } from '../sessions/range.js';
import { freshColor } from '../subjects.js';
import { nameKey } from '../text.js';
import { readRow, ROW_FAULTS } from './readRow.js';

/** Why a row adds nothing. */
export const SKIP_REASONS = ['known', 'deleted', 'repeated', ...ROW_FAULTS];

// A file may name thousands of subjects, and comparing each with all the others would take minutes.
const COLOURS_COMPARED = 9;

// A spreadsheet drops the seconds when it saves a file again, so sessions are told apart by the minute.
const minuteOf = (time) => Math.floor(time / 60_000);
const likeness = (subject, time, durationSec) => `${minuteOf(time)} ${toMinutes(durationSec)} ${nameKey(subject)}`;

/** Gives each row the id that it gets in every import of its file, or null when it repeats an earlier row. */
function createNamer() {
  const seen = new Set();
  const sharingStart = new Map();
  return (ownId, { written, subject, durationSec, content }) => {
    const start = `${minuteOf(written)} ${nameKey(subject)}`;
    const identity = ownId ?? `${start} ${written} ${durationSec} ${content}`;
    if (seen.has(identity)) return null;
    seen.add(identity);
    if (ownId) return ownId;
    sharingStart.set(start, (sharingStart.get(start) ?? 0) + 1);
    return derivedId('import', start, sharingStart.get(start));
  };
}

/** Counts from two sorted lists: a span is overlapped when more sessions start before its end than end by its start. */
function countOverlapping(added, sessions) {
  const spanOf = (session) => [startOf(session), endOf(session)];
  const spans = sessions.map(spanOf);
  const [starts, ends] = [0, 1].map((side) => spans.map((span) => span[side]).sort((a, b) => a - b));
  return added.map(spanOf).filter(([from, to]) => sortedIndex(starts, to) > sortedIndex(ends, from + 1)).length;
}

/**
 * What importing the rows of `readTable` would do. Nothing is written: saving `newSubjects`, `newBooks`,
 * `newSessions` and `newTicks` together is the import. `skipped` has a `{row, reason}` for every other row.
 *
 * `sessions` are the student's, `subjects` and `shelf` are their indexes, `knows(id)` is true for deleted records too, and
 * rows with no subject go under `unnamedSubject`.
 */
export function planImport(rows, { order, now, sessions, subjects, shelf, knows, newId, unnamedSubject }) {
  const liveIds = new Set(sessions.map(({ id }) => id));
  const recorded = new Set(
    sessions.map(({ data }) => likeness(subjects.of(data.subjectId).name, Date.parse(data.startAt), data.durationSec)),
  );
  const idFor = createNamer();
  const created = new Map();
  const coloured = [...subjects.all];
  const newSessions = [];
  const newBooks = new Map();
  const newTicks = [];
  const skipped = [];

  function subjectIdOf(name) {
    const known = subjects.named(name) ?? created.get(nameKey(name));
    if (known) return known.id;
    const subject = { id: newId(), name, color: freshColor(coloured.slice(-COLOURS_COMPARED)) };
    coloured.push(subject);
    created.set(nameKey(name), subject);
    return subject.id;
  }

  function bookIdOf(subjectId, title) {
    const known = shelf.named(subjectId, title);
    if (known?.records.length) return known.id;
    const key = `${subjectId} ${nameKey(title)}`;
    if (!newBooks.has(key)) newBooks.set(key, addBookChanges(shelf, { subjectId, title })[0]);
    return newBooks.get(key).id;
  }

  /** Adds a row's session, or says why not. */
  function take(fields) {
    const session = readRow(fields, order, now);
    if (session.reason) return session.reason;
    const { time, written, subject, book, ticked = '', ...data } = session;
    const ownId = isId(fields.id?.trim()) ? fields.id.trim() : null;
    const id = idFor(ownId, session);
    const name = subject || unnamedSubject;
    if (!id) return 'repeated';
    if (knows(id)) return liveIds.has(id) ? 'known' : 'deleted';
    if (!ownId && recorded.has(likeness(name, time, data.durationSec))) return 'known';
    const subjectId = subjectIdOf(name);
    // Our own export names every session's book, so there an empty cell means none.
    if (book || (ownId && fields.book !== undefined)) data.bookId = book ? bookIdOf(subjectId, book) : false;
    newSessions.push({ type: 'session', id, data: { ...data, subjectId, startAt: toInstant(time) } });
    const tickedLines = intersection(linesOf(ticked), linesOf(data.notes));
    newTicks.push(...tickedLines.map((text) => tickChange({ text, session: { id } }, true, now)));
    return null;
  }

  for (const fields of rows) {
    const reason = take(fields);
    if (reason) skipped.push({ row: fields.row, reason });
  }
  const newSubjects = [...created.values()].map(({ id, ...data }) => ({
    type: 'subject',
    id,
    data: { ...data, archived: false },
  }));
  const overlapping = countOverlapping(newSessions, sessions);
  return { newSessions, newSubjects, newBooks: [...newBooks.values()], newTicks, skipped, overlapping };
}
