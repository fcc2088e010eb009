import findLast from 'lodash/findLast.js';
import sumBy from 'lodash/sumBy.js';
import { addDays, dayOf, daysBetween } from '../dates.js';
import { isQuotation, linesOf } from '../followUps.js';
import { endOf, totalSeconds } from '../sessions/range.js';

/** Faster than this, a first page number says where the reader already was, and not what one sitting covered. */
const MOST_IN_A_MINUTE = { pages: 2, problems: 5, words: 400, percent: 0.5 };
const RECENT_DAYS = 28;
const FURTHEST_FORECAST_DAYS = 730;

export const lengthOf = ({ unit, length }) => (unit === 'percent' ? 100 : length);

/** The page that the reader had reached `before` a time, or has now. Null when none was ever noted. */
export function positionOf({ sessions, startPage, restartedAt }, before = Infinity) {
  const restart = Date.parse(restartedAt) < before ? Date.parse(restartedAt) : null;
  const last = findLast(sessions, (session) => session.data.page && Date.parse(session.data.startAt) < before);
  if (restart && !(last && endOf(last) > restart)) return 0;
  return last?.data.page ?? startPage ?? null;
}

/** How much of the book is read, from 0 to 1. Null when that cannot be told. */
export function shareRead(book) {
  if (book.state === 'finished') return 1;
  return lengthOf(book) ? Math.min(1, (positionOf(book) ?? 0) / lengthOf(book)) : null;
}

/**
 * A book's sessions as `{session, pages, seconds}`. Going back covers no pages and takes none away. `seconds` is the time
 * that the pages took, which includes the sittings just before in which no page was noted.
 */
export function sittingsOf({ sessions, startPage, unit }) {
  let mark = startPage ?? null;
  let unmarkedSec = 0;
  return sessions.map((session) => {
    const { page, fromPage, durationSec } = session.data;
    if (!page) {
      unmarkedSec += durationSec;
      return { session, pages: 0, seconds: 0 };
    }
    const seconds = durationSec + ((fromPage ?? mark) === mark ? unmarkedSec : 0);
    const from = fromPage ?? mark ?? (page <= (MOST_IN_A_MINUTE[unit] * seconds) / 60 ? 0 : page);
    [mark, unmarkedSec] = [page, 0];
    return { session, pages: Math.max(0, page - from), seconds: page > from ? seconds : 0 };
  });
}

/** The day on which `left` pages would be read at the last four weeks' rate. One day of reading is no rate. */
function forecast(sittings, left, today) {
  const since = addDays(today, -RECENT_DAYS);
  const dayOfSitting = ({ session }) => dayOf(session.data.startAt);
  const recent = sittings.filter((sitting) => sitting.pages && dayOfSitting(sitting) > since);
  if (new Set(recent.map(dayOfSitting)).size < 2) return null;
  const days = Math.ceil((left * (daysBetween(dayOfSitting(recent[0]), today) + 1)) / sumBy(recent, 'pages'));
  return days <= FURTHEST_FORECAST_DAYS ? addDays(today, days) : null;
}

/** `{sittings, seconds, pages, perHour, secondsLeft, finishDay}`. Each of the last three is null until it can be told. */
export function bookProgress(book, today) {
  const sittings = sittingsOf(book);
  const pages = sumBy(sittings, 'pages');
  const perHour = pages ? (pages * 3600) / sumBy(sittings, 'seconds') : null;
  const left = book.state === 'reading' && perHour ? lengthOf(book) - positionOf(book) : 0;
  return {
    sittings,
    seconds: totalSeconds(book.sessions),
    pages,
    perHour,
    secondsLeft: left > 0 ? (left / perHour) * 3600 : null,
    finishDay: left > 0 ? forecast(sittings, left, today) : null,
  };
}

/** The quotes and thoughts in a book's sessions, the newest first, as `{key, text, session}`. */
export const thoughtsOf = ({ sessions }) =>
  [...sessions].reverse().flatMap((session) => {
    const { notes = '', thoughts } = session.data;
    const texts = [thoughts, ...linesOf(notes).filter(isQuotation)].filter(Boolean);
    return texts.map((text, index) => ({ key: `${session.id} ${index}`, text, session }));
  });

export const finishedIn = (books, year) => books.filter(({ finishedOn }) => finishedOn?.startsWith(year));
