import { dayOf } from '../dates.js';
import { holdsTerms, searchKeysBy } from '../text.js';
import { sessionsInRange, totalSeconds } from './range.js';
import { isIn } from './recent.js';

const keyOf = searchKeysBy(({ data }) => `${data.content ?? ''}\n${data.notes ?? ''}`);

/** The sessions that pass `{subject, mode, from, to}`, each of which may be left out, the newest first. */
export function filterSessions(sorted, { subject, mode, from, to }) {
  let found = sessionsInRange(sorted, { from, to });
  if (subject) found = found.filter(isIn(subject));
  if (mode) found = found.filter(({ data }) => data.mode === mode);
  return found.reverse();
}

/** Whether a session's content or notes hold all of the `searchTerms`. */
export const mentions = (session, terms) => holdsTerms(keyOf(session), terms);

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
