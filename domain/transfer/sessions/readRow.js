import { MAX_PAUSED_SEC, MAX_SESSION_SEC, MIN_SESSION_SEC, MODES, SESSION_LIMITS } from '../../records/session.js';
import { textLength } from '../../text.js';
import { parseCount } from '../table.js';
import { unescapeFormula } from './formulas.js';
import { readSpan } from './readSpan.js';

/** Other apps record no depth, so their sessions take the middle one. */
export const IMPORTED_DEPTH = 3;

// Toggl writes a dash, or a remark in brackets, where there is nothing.
const NOTHING = /^(?:[-–—]|\((?:no|without) (?:project|description)\))$/i;

/** Our own export's text comes back exactly. Other apps' text loses its outer spaces. */
function readTexts(fields) {
  const read = fields.id === undefined ? (cell) => cell.trim().replace(NOTHING, '') : unescapeFormula;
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
    depth: depth.trim() ? parseCount(depth) : IMPORTED_DEPTH,
    ...(page.trim() && { page: parseCount(page) }),
    ...(fromPage.trim() && { fromPage: parseCount(fromPage) }),
    ...(pausedSec.trim() && { pausedSec: parseCount(pausedSec) }),
  };
}

const isWholeUpTo = (max, value) => Number.isInteger(value) && value >= 1 && value <= max;
const isNoneOrUpTo = (max, value = 0) => value === 0 || isWholeUpTo(max, value);

/** The first of these that is true is why a row is skipped. */
const FAULTS = {
  noLength: ({ durationSec, pausedSec }) => Number.isNaN(durationSec) || !isNoneOrUpTo(MAX_PAUSED_SEC, pausedSec),
  endsBeforeStart: ({ durationSec }) => durationSec < 0,
  tooShort: ({ durationSec }) => durationSec < MIN_SESSION_SEC,
  tooLong: ({ durationSec }) => durationSec > MAX_SESSION_SEC,
  future: ({ time, durationSec, untimed }, now) => time + (untimed ? 0 : durationSec - MIN_SESSION_SEC) * 1000 > now,
  longContent: ({ content, book = '' }) => Math.max(textLength(content), textLength(book)) > SESSION_LIMITS.content,
  longNotes: ({ notes, thoughts = '' }) =>
    textLength(notes) > SESSION_LIMITS.notes || textLength(thoughts) > SESSION_LIMITS.thoughts,
  badDepth: ({ depth }) => !isWholeUpTo(5, depth),
  badMode: ({ mode }) => !MODES.includes(mode),
  badPage: ({ page = 1, fromPage }) =>
    !isWholeUpTo(SESSION_LIMITS.page, page) || !isNoneOrUpTo(SESSION_LIMITS.page, fromPage),
};

/** A row's fields as a session's, with its `subject` and `book` by name and its `ticked` lines, or as `{reason}`. */
export function readRow(fields, reading) {
  const span = readSpan(fields, reading);
  if (!span) return { reason: 'noStart' };
  const session = { ...span, ...readTexts(fields), ...readDetails(fields) };
  const reason = Object.keys(FAULTS).find((name) => FAULTS[name](session, reading.now));
  return reason ? { reason } : session;
}
