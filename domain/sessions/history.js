import { dayOf } from '../dates.js';
import { searchKeysBy } from '../text.js';
import { sessionsInRange, totalSeconds } from './range.js';
import { isIn } from './recent.js';

const keyOf = searchKeysBy(({ data }) => `${data.content ?? ''}\n${data.notes ?? ''}\n${data.thoughts ?? ''}`);
const subjectKeyOf = searchKeysBy(({ name }) => name);

/** What a search for a book compares. */
export const bookKeyOf = searchKeysBy(({ title, author }) => `${title}\n${author}`);

/** The sessions that pass `{subject, mode, from, to}`, each of which may be left out, the newest first. */
export function filterSessions(sorted, { subject, mode, from, to }) {
  let found = sessionsInRange(sorted, { from, to });
  if (subject) found = found.filter(isIn(subject));
  if (mode) found = found.filter(({ data }) => data.mode === mode);
  return found.reverse();
}

/** Whether each of the `searchTerms` is in a session's own words, its subject's name, or its book's title or author. */
export function mentions(session, terms, { subjects, shelf }) {
  const book = shelf.of(session);
  const keys = [keyOf(session), subjectKeyOf(subjects.of(session.data.subjectId)), book ? bookKeyOf(book) : ''];
  return terms.every((term) => keys.some((key) => key.includes(term)));
}

/**
 * How the session at `index` stands among its day's in a list: whether it is the `last`, and, if it is the first,
 * the day's `heading` with its total. Only rows on screen ask, so a long list is never grouped as a whole.
 */
export function placeInDay(sessions, index) {
  const dayAt = (at) => sessions[at] && dayOf(sessions[at].data.startAt);
  const day = dayAt(index);
  const last = dayAt(index + 1) !== day;
  if (dayAt(index - 1) === day) return { last };
  let end = index + 1;
  while (dayAt(end) === day) end += 1;
  return { last, day, daySeconds: totalSeconds(sessions.slice(index, end)) };
}
