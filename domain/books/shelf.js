import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import { derivedId } from '../ids.js';
import { startOf } from '../sessions/range.js';
import { nameKey } from '../text.js';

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

const titleKeys = new WeakMap();

function titleKeyOf(session) {
  return titleKeys.get(session) ?? titleKeys.set(session, nameKey(session.data.content ?? '')).get(session);
}

/** For each subject, its books by title and the last one in which a page was noted. */
function createCatalogue(subjects) {
  const placeFor = memoize(() => ({ byTitle: new Map(), lastPaged: null, lastPage: 0 }));
  return memoize((subjectId) => placeFor(subjects.of(subjectId).id));
}

export const haveOtherAuthors = (a, b) => Boolean(a.author && b.author) && nameKey(a.author) !== nameKey(b.author);

/** Records with one subject and title are one book, unless their authors differ. The later record's fields win. */
function entriesOf(books, subjects) {
  const keyOf = ({ data }) => `${subjects.of(data.subjectId).id} ${nameKey(data.title)}`;
  return Object.values(groupBy(books, keyOf)).flatMap((namesakes) => {
    const entries = [];
    for (const record of namesakes.length > 1 ? sortBy(namesakes, 'updatedAt') : namesakes) {
      let entry = entries.find(({ data }) => !haveOtherAuthors(data, record.data));
      if (!entry) entries.push((entry = { records: [], data: { formerly: [] }, sessions: [] }));
      const formerly = [...entry.data.formerly, ...(record.data.formerly ?? [])];
      Object.assign(entry, { data: { ...entry.data, ...record.data, formerly }, editedAt: record.updatedAt });
      entry.records.push(record);
    }
    return entries;
  });
}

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
    sessions,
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
 */
export function indexShelf({ books, sessions, subjects, now = 0 }) {
  const placeOf = createCatalogue(subjects);
  const entries = entriesOf(books, subjects);
  const byId = new Map(entries.flatMap((entry) => entry.records.map(({ id }) => [id, entry])));
  const list = (entry, { subjectId, title }) => placeOf(subjectId).byTitle.set(nameKey(title), entry);
  for (const entry of entries) entry.data.formerly.forEach((name) => list(entry, name));
  for (const entry of entries) list(entry, entry.data);

  const carriedOn = new Map();

  function entryOf(session, place = placeOf(session.data.subjectId)) {
    const { bookId, content } = session.data;
    if (bookId === false) return undefined;
    return byId.get(bookId) ?? (content ? place.byTitle.get(titleKeyOf(session)) : carriedOn.get(session));
  }

  /** A title that is met for the first time gets an entry. A page typed alone carries on its subject's last book. */
  function newEntryOf(session, place) {
    if (titleKeyOf(session)) {
      entries.push({ records: null, sessions: [] });
      place.byTitle.set(titleKeyOf(session), entries.at(-1));
    } else if (place.lastPaged && session.data.page >= place.lastPage) carriedOn.set(session, place.lastPaged);
    return entryOf(session, place);
  }

  for (const session of sessions) {
    const { bookId, subjectId, page } = session.data;
    if (bookId === false) continue;
    const place = placeOf(subjectId);
    const entry = entryOf(session, place) ?? newEntryOf(session, place);
    entry?.sessions.push(session);
    if (entry && page) [place.lastPaged, place.lastPage] = [entry, page];
  }

  const shelved = entries.filter((entry) => entry.records || looksLikeBook(entry));
  for (const entry of shelved) entry.book = toBook(entry, now);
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
    named: (subjectId, title) => placeOf(subjectId).byTitle.get(nameKey(title))?.book,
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
