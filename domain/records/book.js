import { boolean, object } from 'yup';
import { choice, day, id, instant, list, requiredText, text, whole } from './fields.js';
import { SESSION_LIMITS } from './session.js';

export const BOOK_STATES = ['reading', 'want', 'finished', 'setAside'];
export const BOOK_UNITS = ['pages', 'problems', 'words', 'percent'];
export const BOOK_LIMITS = { title: SESSION_LIMITS.content, author: 200, formerly: 20 };

const name = { subjectId: id().required(), title: requiredText(BOOK_LIMITS.title) };

/** A "page", here and in a session, is one of the book's `unit`s. `domain/books/shelf.js` fills in what is left out. */
export const book = {
  keptFields: ['title', 'author'],
  together: [['state', 'finishedOn', 'restartedAt']],
  schema: object({
    ...name,
    author: text(BOOK_LIMITS.author),
    color: text(30),
    unit: choice(BOOK_UNITS),
    length: whole(1, SESSION_LIMITS.page).nullable(),
    // Where the reader was before any session was recorded.
    startPage: whole(0, SESSION_LIMITS.page).nullable(),
    state: choice(BOOK_STATES),
    // The last time that it was finished. It stays during a second reading, which begins at `restartedAt`.
    finishedOn: day().nullable(),
    restartedAt: instant().nullable(),
    // Earlier titles and subjects, by which sessions that have no `bookId` still find it.
    formerly: list(object(name), BOOK_LIMITS.formerly),
    // Off the shelf. Were it deleted, the title in its sessions would put it back.
    removed: boolean(),
  }),
};
