import { derivedId } from '#domain/ids.js';
import { historyOf, marksOf, textFieldsOf, withSeen } from '#domain/sync/history.js';
import { allPartsOf, isSame } from '#domain/sync/parts.js';

// A change with no `history` does not say what it changed, and overwrites every field. Version 1.0 of the app sends
// such changes with its `device` and, for these types, a hash of the texts that its edit started from, as `base`.
const BASE_FIELDS = { mood: ['text'], session: ['content', 'notes'], review: ['wentWell', 'improve'] };

// The fields that it knows. It carries any others along unread, so its edit of a record is no edit of those.
const KNOWN_FIELDS = {
  subject: ['name', 'color', 'archived'],
  session: ['subjectId', 'mode', 'startAt', 'durationSec', 'depth', 'content', 'notes', 'page'],
  followUp: ['text', 'createdAt', 'sourceId', 'done', 'fromJournal'],
  plan: ['title', 'subjectId', 'weeklyTargetMin', 'startDate', 'endDate', 'status'],
  review: ['date', 'wentWell', 'improve', 'mood'],
  mood: ['createdAt', 'date', 'clock', 'text', 'mood', 'feelings', 'replyTo', 'sessionId'],
  deck: ['name', 'language'],
  card: [
    'deckId',
    'sourceId',
    'term',
    'reading',
    'meaning',
    'examples',
    'collocations',
    'ease',
    'intervalDays',
    'dueAt',
  ],
};
const LONG_AGO = '1970-01-01T00:00:00.000Z';

/** Whether the sender can have read or written a field. */
export const knowsField = ({ type, device, history }, field) =>
  Boolean(history || !device || (KNOWN_FIELDS[type]?.includes(field) ?? true));

const baseOf = ({ type, deleted, data }) =>
  deleted ? null : derivedId(...BASE_FIELDS[type].map((field) => data[field] ?? ''));

/** Whether the sender is taken to have seen a stored text. With no evidence, only a newer app's edit is unseen. */
function hadSeen(change, stored, field) {
  if (!change.device || change.device === stored.device) return true;
  if (BASE_FIELDS[change.type]?.includes(field)) return change.base === baseOf(stored);
  return !stored.history?.edited?.[field];
}

/** The parts with a field that the sender does not know, and in which it has changed none that it does. */
function partsLeftAlone(change, stored) {
  const knows = (field) => knowsField(change, field);
  const isAsStored = (field) => !knows(field) || isSame(change.data[field], stored.data[field]);
  return allPartsOf(change).filter(({ fields }) => !fields.every(knows) && fields.every(isAsStored));
}

/** A change with the history that it is merged by. */
export function withHistory(change, stored) {
  if (change.history) return change;
  const seen = textFieldsOf(stored).filter((field) => hadSeen(change, stored, field));
  const untouched = change.deleted ? [] : partsLeftAlone(change, stored);
  const edited = untouched.length ? Object.fromEntries(untouched.map(({ name }) => [name, LONG_AGO])) : undefined;
  return { ...change, history: withSeen({ ...historyOf(change), edited }, marksOf(stored, seen)) };
}

/** Whether a change's text may be its sender's own writing, which is kept if it loses. */
export function bringsText(change, stored) {
  if (change.history) return true;
  if (!change.device || change.device === stored?.device) return false;
  return BASE_FIELDS[change.type] ? change.base !== baseOf(change) : !stored?.deleted;
}
