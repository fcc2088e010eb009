import { indexShelf } from '#domain/books/shelf.js';
import { useSyncExternalStore } from 'react';
import { records } from '../../stores/records';
import { currentSubjects } from '../subjects';

let shelf;

/** The account's `indexShelf`. It is the same object until a book, a session or a subject changes. */
export function currentShelf() {
  const [books, sessions, subjects] = [records.list('book'), records.list('session'), currentSubjects()];
  const last = shelf?.source;
  if (books !== last?.books || sessions !== last.sessions || subjects !== last.subjects) {
    shelf = indexShelf({ books, sessions, subjects, now: Date.now() }, shelf);
  }
  return shelf;
}

/** Redraws only when what `select` picks has changed. */
export const useShelf = (select = (whole) => whole) =>
  useSyncExternalStore(records.subscribe, () => select(currentShelf()));
