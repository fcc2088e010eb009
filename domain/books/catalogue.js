import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import { nameKey } from '../text.js';

const keysByAccount = new WeakMap();

/** Gives the `nameKey` of a session's content. Each different content is folded once for as long as `subjects` lasts. */
function titleKeysFor(subjects) {
  const keys = keysByAccount.get(subjects) ?? keysByAccount.set(subjects, new Map()).get(subjects);
  return ({ data }) => keys.get(data.content) ?? keys.set(data.content, nameKey(data.content ?? '')).get(data.content);
}

/** For each subject, its books by title and the last one in which a page was noted. */
function createPlaces(subjects) {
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

/**
 * Sorts sessions into `entries`, `{records, data, sessions}`: one for each book that has a record, and one with no
 * `records` for each other title. `add` takes sessions in order of their start.
 */
export function createCatalogue(books, subjects) {
  const titleKeyOf = titleKeysFor(subjects);
  const placeOf = createPlaces(subjects);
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

  function add(session) {
    const { bookId, subjectId, page } = session.data;
    if (bookId === false) return;
    const place = placeOf(subjectId);
    const entry = entryOf(session, place) ?? newEntryOf(session, place);
    entry?.sessions.push(session);
    if (entry && page) [place.lastPaged, place.lastPage] = [entry, page];
  }

  const named = (subjectId, title) => placeOf(subjectId).byTitle.get(nameKey(title));
  return { entries, byId, add, entryOf, named };
}
