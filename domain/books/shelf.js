import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import { derivedId } from '../ids.js';
import { startOf } from '../sessions/range.js';
import { nameKey } from '../text.js';
import { createCatalogue } from './catalogue.js';

/** A book whose state was never chosen is being read if it was opened this recently, and is otherwise set aside. */
const STILL_READING_MS = 30 * 24 * 3_600_000;

/** Each keeps a contrast of 4.5 against the white letters on a cover. */
export const COVER_COLORS = {
  blue: '#1F5FA8',
  orange: '#B4530A',
  green: '#2B6E45',
  purple: '#74479C',
  pink: '#B5304F',
  teal: '#15707F',
  indigo: '#41449B',
  brown: '#7A5A3A',
  olive: '#66691A',
  grey: '#55555C',
};
const COLORS = Object.values(COVER_COLORS);

/** The colour of a cover for which none was chosen. */
export const colorFor = (title) =>
  COLORS[[...title].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % COLORS.length];

/** The same on every device, so that two which shelve one title offline make one book. */
export const bookIdFor = (subjectId, title) => derivedId('book', subjectId, nameKey(title));

/** One session about "Vectors" makes no book. A page number or a second sitting does. */
const looksLikeBook = ({ sessions }) =>
  sessions.length > 1 || Boolean(sessions[0].data.page || sessions[0].data.bookId);

function toBook({ records, data, editedAt, sessions }, now) {
  const [first, last] = [sessions[0], sessions.at(-1)];
  const fields = data ?? { title: first.data.content.trim(), subjectId: first.data.subjectId };
  // Hashing a thousand titles would hold up Home, which shows a few.
  const id = once(() => records?.[0].id ?? bookIdFor(fields.subjectId, fields.title));
  return {
    author: '',
    unit: 'pages',
    length: null,
    formerly: [],
    state: !last || now - startOf(last) < STILL_READING_MS ? 'reading' : 'setAside',
    ...fields,
    color: COLORS.includes(fields.color) ? fields.color : colorFor(fields.title),
    records: records ?? [],
    sessions: [...sessions],
    usedAt: last?.data.startAt ?? editedAt,
    get id() {
      return id();
    },
  };
}

/**
 * The books that a student sees, from book records and from the titles in sessions. Nothing is rewritten to make a title
 * a book, so every device finds the same ones, whichever version of the app wrote the sessions.
 *
 * A book is its record's fields with `id`, its `records` (none, until a title is first edited) and its `sessions`, the
 * oldest first. `all` has the last used first. `named` also finds a book that was `removed`.
 *
 * Given the `previous` shelf, which is then no longer to be used, a new session costs little.
 */
export function indexShelf({ books, sessions, subjects, now = 0 }, previous) {
  const before = previous?.source;
  const carriesOn =
    before?.books === books &&
    before.subjects === subjects &&
    before.sessions.every((each, at) => each === sessions[at]);
  const catalogue = carriesOn ? before.catalogue : createCatalogue(books, subjects);
  sessions.slice(carriesOn ? before.sessions.length : 0).forEach(catalogue.add);

  const { entries, byId, entryOf } = catalogue;
  const shelved = entries.filter((entry) => entry.records || looksLikeBook(entry));
  for (const entry of shelved) {
    if (entry.book?.sessions.length !== entry.sessions.length) entry.book = toBook(entry, now);
  }
  const all = shelved
    .map(({ book }) => book)
    .filter(({ removed }) => !removed)
    .sort((a, b) => (a.usedAt < b.usedAt) - (a.usedAt > b.usedAt));
  const unlessRemoved = (book) => (book?.removed ? undefined : book);

  return {
    all,
    get: (id) => (id ? unlessRemoved(byId.get(id)?.book ?? all.find((book) => book.id === id)) : undefined),
    of: (session) => unlessRemoved(session && entryOf(session)?.book),
    hasRecord: (id) => byId.has(id),
    named: (subjectId, title) => catalogue.named(subjectId, title)?.book,
    source: { books, sessions, subjects, catalogue },
  };
}

/** Whether a session's content says no more than the title that its book has, or once had. */
export const isTitleOf = (book, content = '') =>
  [book, ...book.formerly].some(({ title }) => nameKey(title) === nameKey(content));

/** The books of a subject that can be picked for a session: those being read, and then the others. */
export const booksIn = (shelf, subject) =>
  sortBy(
    shelf.all.filter(({ subjectId }) => subject.ids.includes(subjectId)),
    ({ state }) => state !== 'reading',
  );
