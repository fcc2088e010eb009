import { boolean, object } from 'yup';
import { choice, id, instant, requiredText, text, whole } from './fields.js';

export const MODES = ['direct', 'pomodoro', 'campfire'];
export const MIN_SESSION_SEC = 60;
export const MAX_SESSION_SEC = 720 * 60;
export const SESSION_LIMITS = { name: 30, content: 500, notes: 1000, page: 99999 };

export const subject = {
  schema: object({
    name: requiredText(SESSION_LIMITS.name),
    color: text(30),
    archived: boolean(),
  }),
};

export const session = {
  orderBy: 'startAt',
  keptFields: ['content', 'notes'],
  schema: object({
    subjectId: id().required(),
    mode: choice(MODES).required(),
    startAt: instant().required(),
    durationSec: whole(MIN_SESSION_SEC, MAX_SESSION_SEC).required(),
    depth: whole(1, 5).required(),
    content: text(SESSION_LIMITS.content),
    notes: text(SESSION_LIMITS.notes),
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
