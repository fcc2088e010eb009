import { parseMinutes, parseNumber } from '../../numbers.js';
import { isBlank, parseCount } from '../table.js';
import { nextDate, placeInTime, readDate, splitCell } from '../writtenTimes.js';

export const UNIT_SECONDS = { minutes: 60, hours: 3600, seconds: 1 };
const ELAPSED = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
// Without a date before it, "9:00-10:00" is a start and an end, not a time and its offset from UTC.
const RANGE = /^\s*(\d{1,2}[:：.時]\d\d分?(?:\s?[ap]m)?)\s*[-–~〜～]\s*(\d{1,2}[:：.時]\d\d分?(?:\s?[ap]m)?)\s*$/i;
const MIDNIGHT = { ms: 0, offsetMin: null };
const TWO_HOURS_MS = 7_200_000;

const decimalIn = (cell = '') => parseNumber(cell.replace(',', '.'));

/** A length in seconds, from "1:30", "1h30m" or a bare number of `unit`s. */
function secondsIn(cell, unit) {
  if (isBlank(cell)) return NaN;
  const [elapsed, hours, minutes, seconds = 0] = ELAPSED.exec(cell.trim()) ?? [];
  if (elapsed) return hours * 3600 + minutes * 60 + Number(seconds);
  const bare = decimalIn(cell);
  return Math.round(Number.isNaN(bare) ? parseMinutes(cell.replace(',', '.')) * 60 : bare * UNIT_SECONDS[unit]);
}

const statedSeconds = ({ duration, minutes, hours }, unit) =>
  [secondsIn(duration, unit), secondsIn(minutes, 'minutes'), secondsIn(hours, 'hours')].find(
    (length) => !Number.isNaN(length),
  ) ?? NaN;

/** The number under "Duration" in a row that gives its length in no other way. */
export function bareLength(fields) {
  const isOnlyLength = ['seconds', 'minutes', 'hours'].every((field) => isBlank(fields[field]));
  const hasSpan = !isBlank(fields.end) && !isBlank(fields.start);
  return isOnlyLength && !hasSpan ? decimalIn(fields.duration) : NaN;
}

function timeCells({ exactStart, start = '', end = '' }) {
  const [range, from, to] = RANGE.exec(start) ?? [];
  if (!isBlank(exactStart)) return [exactStart, end];
  return range && isBlank(end) ? [from, to] : [start, end];
}

export const hasRange = ({ start = '' }) => RANGE.test(start);

/** The text of the date on which a row starts or, if it has only an end, ends. */
export function writtenDate(fields) {
  const [start, end] = timeCells(fields);
  return (
    splitCell(start).date || splitCell(fields.startDate).date || splitCell(end).date || splitCell(fields.endDate).date
  );
}

const clocksChange = (from, to) =>
  new Date(from - TWO_HOURS_MS).getTimezoneOffset() !== new Date(to + TWO_HOURS_MS).getTimezoneOffset();

/**
 * When a row starts and how long it lasts: `{time, written, durationSec}`, or null when it cannot be placed. A row with
 * no time of day is `untimed`, and starts at midnight.
 *
 * End minus start is trusted over the stated length, which a spreadsheet turns into a time of day. The exception is
 * the night on which clocks change, when a time with no offset does not say which 01:30 it is.
 */
export function readSpan(fields, { order, unit, latest }) {
  const [start, end] = timeCells(fields).map((cell) => splitCell(cell));
  const dateCell = start.date && start.clock ? start : splitCell(fields.startDate);
  const startClock = start.clock || (!start.date && dateCell.clock);
  const endDateText = end.date || splitCell(fields.endDate).date;
  const date = readDate(start.date || dateCell.date || (startClock ? '' : endDateText), order, latest);
  if (Number.isNaN(date)) return null;

  const exact = Math.round(parseCount(fields.seconds));
  const stated = Number.isNaN(exact) ? statedSeconds(fields, unit) : exact;
  const impliedEndDate = end.clock?.ms < startClock?.ms ? nextDate(date) : date;
  const ending =
    end.clock &&
    placeInTime(endDateText ? readDate(endDateText, order, latest && nextDate(latest)) : impliedEndDate, end.clock);

  if (startClock) {
    const { time, written } = placeInTime(date, startClock);
    const trustsEnd =
      Number.isNaN(exact) &&
      ending?.time >= 0 &&
      !(startClock.offsetMin === null && stated >= 0 && clocksChange(time, ending.time));
    return { time, written, durationSec: trustsEnd ? Math.round((ending.time - time) / 1000) : stated };
  }
  if (!ending) return { ...placeInTime(date, MIDNIGHT), durationSec: stated, untimed: true };
  if (Number.isNaN(ending.time)) return null;
  return { time: ending.time - stated * 1000, written: ending.written - stated * 1000, durationSec: stated };
}
