import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { positionOf } from '../books/progress.js';
import { isTitleOf } from '../books/shelf.js';
import { calendarDayOf, calendarTimeAt, clockOf, toInstant } from '../dates.js';
import { optionalNumber, parseMinutes, toMinutes, typedNumber } from '../numbers.js';
import { MAX_PAUSED_SEC, MAX_SESSION_SEC, MIN_SESSION_SEC } from '../records/session.js';
import { endOf, indexAt, startOf } from './range.js';

const MINUTE = 60_000;

/** In minutes. */
export const DURATION_LIMITS = { min: MIN_SESSION_SEC / 60, max: MAX_SESSION_SEC / 60 };

/**
 * A session's data and its `book` as the form shows them. Without a `startAt`, the day and clock stay null until one is
 * chosen. `fromPage` stays null, and follows the book, until one is typed.
 */
export const toFormValues = (data, book) => ({
  subjectId: data.subjectId,
  bookId: book?.id ?? null,
  mode: data.mode,
  depth: data.depth,
  day: data.startAt ? calendarDayOf(data.startAt) : null,
  clock: data.startAt ? clockOf(data.startAt) : null,
  duration: String(toMinutes(data.durationSec)),
  content: book && isTitleOf(book, data.content) ? '' : (data.content ?? ''),
  notes: data.notes ?? '',
  thoughts: data.thoughts ?? '',
  fromPage: data.fromPage == null ? null : String(data.fromPage),
  page: typedNumber(data.page),
});

/**
 * When the session was. A start or a duration that was left alone stays exact, seconds and repeated daylight-saving hour
 * included. More minutes come out of the breaks first. The rest move the start back if the end is fixed, because the
 * session was `timed` or would otherwise end in the future. A session with no start chosen ends `now`.
 */
function timesOf(values, original, { now, timed }) {
  const shown = toFormValues(original);
  const durationSec = values.duration === shown.duration ? original.durationSec : parseMinutes(values.duration) * 60;
  const ownSec = durationSec > 0 && durationSec <= MAX_SESSION_SEC ? durationSec : 0;
  const addedSec = Math.max(0, ownSec - original.durationSec);
  const pausedSec = original.pausedSec && Math.max(0, original.pausedSec - addedSec);
  const spanMs = (ownSec + (pausedSec ?? 0)) * 1000;

  function start() {
    if (values.day !== shown.day || values.clock !== shown.clock) return calendarTimeAt(values.day, values.clock);
    if (!original.startAt) return now - spanMs;
    const [first, end] = [startOf({ data: original }), endOf({ data: original })];
    return addedSec && (timed || first + spanMs > now) ? end - spanMs : first;
  }
  return { startAt: toInstant(start()), durationSec, pausedSec };
}

/** The page from which a sitting that starts at `startAt` carries on, as the form shows it. */
export const shownFromPage = (values, book, startAt) =>
  values.fromPage ?? typedNumber(book && positionOf(book, Date.parse(startAt)));

/**
 * The session that the form's values describe. With a book and no content of its own it carries the book's title, so
 * that it reads well wherever the shelf is not at hand. With no book chosen, a content that is a book's title or comes with
 * a page is left to find its book.
 */
export function toSessionData(values, original, { now, shelf, timed }) {
  const times = timesOf(values, original, { now, timed });
  const book = shelf.get(values.bookId);
  const [content, page] = [values.content.trim(), optionalNumber(values.page)];
  const namesBook = content && (page || shelf.named(values.subjectId, content));
  return {
    subjectId: values.subjectId,
    mode: values.mode,
    depth: values.depth,
    ...times,
    bookId: book?.id ?? (namesBook ? undefined : false),
    content: content || (book?.title ?? ''),
    notes: values.notes.trim(),
    thoughts: values.thoughts.trim(),
    fromPage: book && page !== null ? optionalNumber(shownFromPage(values, book, times.startAt)) : null,
    page,
  };
}

/**
 * Only what the student changed, so that saving leaves alone what another device changed meanwhile. `untouched` is what
 * the form would have saved as it opened.
 */
export function changedFields(data, untouched) {
  const changed = pickBy(data, (value, field) => !isEqual(value, untouched[field]));
  // Taken out of its book, a session must not be drawn back in by its title.
  if (untouched.bookId && !data.bookId) return { ...changed, bookId: false };
  // A session that was in its book by title alone stays in it under other words.
  return data.bookId && ('content' in changed || 'subjectId' in changed)
    ? { ...changed, bookId: data.bookId }
    : changed;
}

/** A start that was set by hand must let the session end by now. The form has no seconds, hence the minute's grace. */
export const endsInFuture = (data, original, now) =>
  data.startAt !== original.startAt && endOf({ data }) >= now + MINUTE;

/** The typed duration with minutes added or taken away, kept within the limits. */
export const nudgeDuration = (text, minutes, { min, max } = DURATION_LIMITS) =>
  String(Math.min(max, Math.max(min, (parseMinutes(text) || 0) + minutes)));

/** The first other session that shares a minute or more with this one. */
export function findOverlap(sorted, session) {
  const [start, end] = [startOf(session), endOf(session)];
  return sorted
    .slice(indexAt(sorted, start - (MAX_SESSION_SEC + MAX_PAUSED_SEC) * 1000), indexAt(sorted, end))
    .find(
      (other) => other.id !== session.id && Math.min(end, endOf(other)) - Math.max(start, startOf(other)) >= MINUTE,
    );
}
