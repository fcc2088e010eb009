import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { dayOf, toInstant } from '../dates.js';
import { derivedId } from '../ids.js';
import { BOOK_LIMITS } from '../records/book.js';
import { nameKey } from '../text.js';
import { haveOtherAuthors } from './catalogue.js';
import { bookIdFor, isTitleOf } from './shelf.js';

/** The changes that give a book these fields. A book that was only a title gets its record here. */
export function bookChanges(book, fields) {
  const { title, subjectId, formerly, records } = book;
  const changed = pickBy(fields, (value, name) => !isEqual(value, book[name]) || name === 'state');
  if ('title' in changed || 'subjectId' in changed) {
    changed.formerly = [...formerly, { subjectId, title }].slice(-BOOK_LIMITS.formerly);
  }
  if (!records.length) return [{ type: 'book', id: book.id, data: { title, subjectId, ...changed } }];
  return records.map(({ id }) => ({ type: 'book', id, data: changed }));
}

/** The book on the shelf, or taken off it, that these fields describe. */
export function findSameBook(shelf, fields) {
  const namesake = shelf.named(fields.subjectId, fields.title);
  if (!namesake) return undefined;
  const isSame = (book) =>
    shelf.named(book.subjectId, book.title) === namesake &&
    nameKey(book.title) === nameKey(fields.title) &&
    !haveOtherAuthors(book, fields);
  return isSame(namesake) ? namesake : shelf.all.find(isSame);
}

/** The changes that put a book on the shelf. One that is there already takes the fields that are filled in. */
export function addBookChanges(shelf, fields) {
  const same = findSameBook(shelf, fields);
  if (same) return bookChanges(same, { ...pickBy(fields), ...(same.removed && { removed: false }) });
  // A book that has been renamed keeps the id of its first title.
  let id = bookIdFor(fields.subjectId, fields.title);
  while (shelf.hasRecord(id)) id = derivedId('book after', id);
  return [{ type: 'book', id, data: fields }];
}

/** The fields that put a book in a state. Leaving "finished" takes the finish back; `readingAgain` does not. */
export function inState(book, state, now) {
  if (state === 'finished') return { state, finishedOn: dayOf(now) };
  return book.state === 'finished' ? { state, finishedOn: null } : { state };
}

export const readingAgain = (now) => ({ state: 'reading', restartedAt: toInstant(now) });

/** A book that is only a title needs a record once a session of it says something else. */
export const recordIfNeeded = (book, { content, subjectId }) =>
  book.records.length || (isTitleOf(book, content) && subjectId === book.subjectId) ? [] : bookChanges(book, {});

/** What recording a new session does to its book: it is `finished`, or else being read. */
export function changesAfterSession(book, session, finished) {
  const state = finished || book.state === 'finished' ? 'finished' : 'reading';

  if (state !== book.state) return bookChanges(book, inState(book, state, session.startAt));
  return recordIfNeeded(book, session);
}
