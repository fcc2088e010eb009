import { parseMinutes, parseNumber } from '../numbers.js';
import { MAX_PAUSED_SEC, MAX_SESSION_SEC, MIN_SESSION_SEC, MODES, SESSION_LIMITS } from '../records/session.js';
import { textLength } from '../text.js';
import { unescapeFormula } from './formulas.js';
import { nextDate, placeInTime, readDate, splitCell } from './writtenTimes.js';

/** Other apps record no depth, so their sessions take the middle one. */
export const IMPORTED_DEPTH = 3;

const ELAPSED = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
const TWO_HOURS_MS = 7_200_000;

/** A count, whichever mark groups its thousands. */
const numberIn = (cell = '') => parseNumber(cell.replace(/[.,'](?=\d{3}\b)/g, '').replace(',', '.'));

/** The length that a row states, in seconds. A bare number under "Duration" could be in any unit, so it is none. */
function statedSeconds({ duration = '', minutes = '' }) {
  const [elapsed, hours, mins, seconds = 0] = ELAPSED.exec(duration.trim()) ?? [];
  if (elapsed) return hours * 3600 + mins * 60 + Number(seconds);
  const withUnit = /[hm時分]$|min/i.test(duration) ? duration : '';
  return Math.round(parseMinutes(minutes.replace(',', '.') || withUnit) * 60);
}

const clocksChange = (from, to) =>
  new Date(from - TWO_HOURS_MS).getTimezoneOffset() !== new Date(to + TWO_HOURS_MS).getTimezoneOffset();

function readEnd(fields, startDate, startClock, order) {
  const { date, clock } = splitCell(fields.end);
  if (!clock) return NaN;
  const dateText = date || splitCell(fields.endDate).date;
  const impliedDate = clock.ms < startClock.ms ? nextDate(startDate) : startDate;
  return placeInTime(dateText ? readDate(dateText, order) : impliedDate, clock).time;
}

/**
 * End minus start is trusted over the stated length, which a spreadsheet turns into a time of day. The exception is
 * the night on which clocks change, when a time with no offset does not say which 01:30 it is.
 */
function readSeconds(fields, start, end, hasOffset) {
  const exact = numberIn(fields.seconds);
  if (!Number.isNaN(exact)) return Math.round(exact);
  const stated = statedSeconds(fields);
  if (Number.isNaN(end) || (!hasOffset && stated >= 0 && clocksChange(start, end))) return stated;
  return Math.round((end - start) / 1000);
}

/** Our own export's text comes back exactly. Other apps' text loses its outer spaces. */
function readTexts(fields) {
  const read = fields.id === undefined ? (cell) => cell.trim() : unescapeFormula;
  const { subject = '', content = '', notes = '', thoughts, book, ticked } = fields;
  return {
    subject: read(subject).trim(),
    content: read(content),
    notes: read(notes),
    ...(thoughts && { thoughts: read(thoughts) }),
    ...(book?.trim() && { book: read(book).trim() }),
    ...(ticked && { ticked: read(ticked) }),
  };
}

function readDetails({ depth = '', mode = '', page = '', fromPage = '', pausedSec = '' }) {
  return {
    mode: mode.trim().toLowerCase() || MODES[0],
    depth: depth.trim() ? numberIn(depth) : IMPORTED_DEPTH,
    ...(page.trim() && { page: numberIn(page) }),
    ...(fromPage.trim() && { fromPage: numberIn(fromPage) }),
    ...(pausedSec.trim() && { pausedSec: numberIn(pausedSec) }),
  };
}

const isWholeUpTo = (max, value) => Number.isInteger(value) && value >= 1 && value <= max;
const isNoneOrUpTo = (max, value = 0) => value === 0 || isWholeUpTo(max, value);

/** The first of these that holds is why a row is skipped. */
const FAULTS = {
  noLength: ({ durationSec, pausedSec }) => Number.isNaN(durationSec) || !isNoneOrUpTo(MAX_PAUSED_SEC, pausedSec),
  endsBeforeStart: ({ durationSec }) => durationSec < 0,
  tooShort: ({ durationSec }) => durationSec < MIN_SESSION_SEC,
  tooLong: ({ durationSec }) => durationSec > MAX_SESSION_SEC,
  future: ({ time, durationSec }, now) => time + (durationSec - MIN_SESSION_SEC) * 1000 > now,
  longSubject: ({ subject }) => textLength(subject) > SESSION_LIMITS.name,
  longContent: ({ content, book = '' }) => Math.max(textLength(content), textLength(book)) > SESSION_LIMITS.content,
  longNotes: ({ notes, thoughts = '' }) =>
    textLength(notes) > SESSION_LIMITS.notes || textLength(thoughts) > SESSION_LIMITS.thoughts,
  badDepth: ({ depth }) => !isWholeUpTo(5, depth),
  badMode: ({ mode }) => !MODES.includes(mode),
  badPage: ({ page = 1, fromPage }) =>
    !isWholeUpTo(SESSION_LIMITS.page, page) || !isNoneOrUpTo(SESSION_LIMITS.page, fromPage),
};

/** Every reason that `readRow` can give. */
export const ROW_FAULTS = ['extraCells', 'noStart', ...Object.keys(FAULTS)];

/** One row of `readTable` as a session's fields with its `subject` and `book` by name and its `ticked` lines, or as `{reason}`. */
export function readRow(fields, order, now) {
  if (fields.overflows) return { reason: 'extraCells' };
  const { date, clock } = splitCell(fields.start);
  const midnight = readDate(date || splitCell(fields.startDate).date, order);
  if (!clock || Number.isNaN(midnight)) return { reason: 'noStart' };

  const start = placeInTime(midnight, clock);
  const end = readEnd(fields, midnight, clock, order);
  const durationSec = readSeconds(fields, start.time, end, clock.offsetMin !== null);
  const session = { ...start, durationSec, ...readTexts(fields), ...readDetails(fields) };
  const reason = Object.keys(FAULTS).find((name) => FAULTS[name](session, now));
  return reason ? { reason } : session;
}
