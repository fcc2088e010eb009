import { boolean, mixed, object } from 'yup';
import { choice, id, instant, isId, requiredText, text, whole } from './fields.js';

export const MODES = ['direct', 'pomodoro', 'campfire'];
export const MIN_SESSION_SEC = 60;
export const MAX_SESSION_SEC = 720 * 60;
export const MAX_PAUSED_SEC = 24 * 3600;
export const SESSION_LIMITS = { name: 30, content: 500, notes: 1000, thoughts: 2000, page: 9_999_999 };

export const subject = {
  keptFields: ['name'],
  schema: object({
    name: requiredText(SESSION_LIMITS.name),
    color: text(30),
    archived: boolean(),
    // The subject that it is now part of, whatever that is renamed to.
    mergedInto: id().nullable(),
  }),
};

export const session = {
  orderBy: 'startAt',
  keptFields: ['content', 'notes', 'thoughts'],
  together: [
    ['startAt', 'durationSec', 'pausedSec'],
    ['fromPage', 'page'],
  ],
  schema: object({
    subjectId: id().required(),
    mode: choice(MODES).required(),
    startAt: instant().required(),
    durationSec: whole(MIN_SESSION_SEC, MAX_SESSION_SEC).required(),
    // Pauses and breaks between its start and its end. They are not study time.
    pausedSec: whole(0, MAX_PAUSED_SEC),
    depth: whole(1, 5).required(),
    content: text(SESSION_LIMITS.content),
    // Each line of `notes` is a follow-up. `thoughts` are quotes and remarks, which ask for nothing.
    notes: text(SESSION_LIMITS.notes),
    thoughts: text(SESSION_LIMITS.thoughts),
    // Left out, the session belongs to the book whose title is its `content`, if there is one. False means no book: to
    // sync, null is the same as left out.
    bookId: mixed()
      .nullable()
      .test('id', '${path} must be a UUID or false', (value) => value == null || value === false || isId(value)),
    fromPage: whole(0, SESSION_LIMITS.page).nullable(),
    page: whole(1, SESSION_LIMITS.page).nullable(),
  }),
};

/** A reflection's step (`fromJournal`), or the tick on one line of a session's notes. */
export const followUp = {
  orderBy: 'createdAt',
  schema: object({
    text: requiredText(SESSION_LIMITS.notes),
    createdAt: instant().required(),
    sourceId: id(),
    done: boolean(),
    fromJournal: boolean(),
  }),
};
