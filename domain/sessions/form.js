import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { clockOf, dayOf, timeAt, toInstant } from '../dates.js';
import { parseMinutes, parseNumber, toMinutes } from '../numbers.js';
import { MAX_SESSION_SEC, MIN_SESSION_SEC } from '../records/session.js';
import { endOf, indexAt, startOf } from './range.js';

const MINUTE = 60_000;

/** In minutes. */
export const DURATION_LIMITS = { min: MIN_SESSION_SEC / 60, max: MAX_SESSION_SEC / 60 };

/** A session's data as the form shows it. Without a `startAt`, the day and clock stay null until one is chosen. */
export const toFormValues = ({ subjectId, mode, depth, startAt, durationSec, content, notes, page }) => ({
  subjectId,
  mode,
  depth,
  day: startAt ? dayOf(startAt) : null,
  clock: startAt ? clockOf(startAt) : null,
  duration: String(toMinutes(durationSec)),
  content: content ?? '',
  notes: notes ?? '',
  page: page == null ? '' : String(page),
});

/**
 * The session that the form's values describe. A start or a duration that was left alone stays exact, seconds and
 * repeated daylight-saving hour included. A session with no start chosen ends `now`.
 */
export function toSessionData(values, original, now) {
  const shown = toFormValues(original);
  const durationSec = values.duration === shown.duration ? original.durationSec : parseMinutes(values.duration) * 60;
  const ownSpan = durationSec > 0 && durationSec <= MAX_SESSION_SEC ? durationSec * 1000 : 0;
  const moved = values.day !== shown.day || values.clock !== shown.clock;
  return {
    subjectId: values.subjectId,
    mode: values.mode,
    depth: values.depth,
    startAt: moved ? toInstant(timeAt(values.day, values.clock)) : (original.startAt ?? toInstant(now - ownSpan)),
    durationSec,
    content: values.content.trim(),
    notes: values.notes.trim(),
    page: values.page.trim() === '' ? null : parseNumber(values.page),
  };
}

/** Only what the student changed, so that saving leaves alone what another device changed meanwhile. */
export function changedFields(data, original) {
  const untouched = toSessionData(toFormValues(original), original);
  return pickBy(data, (value, field) => !isEqual(value, untouched[field]));
}

/** A start that was set by hand must let the session end by now. The form has no seconds, hence the minute's grace. */
export const endsInFuture = (data, original, now) =>
  data.startAt !== original.startAt && endOf({ data }) >= now + MINUTE;

/** The typed duration with minutes added or taken away, kept within the limits. */
export const nudgeDuration = (typed, minutes, { min, max } = DURATION_LIMITS) =>
  String(Math.min(max, Math.max(min, (parseMinutes(typed) || 0) + minutes)));

/** The first other session that shares a minute or more with this one. */
export function findOverlap(sorted, session) {
  const [start, end] = [startOf(session), endOf(session)];
  return sorted
    .slice(indexAt(sorted, start - MAX_SESSION_SEC * 1000), indexAt(sorted, end))
    .find(
      (other) => other.id !== session.id && Math.min(end, endOf(other)) - Math.max(start, startOf(other)) >= MINUTE,
    );
}
