import moment from 'moment';

// Files hold up to 200,000 times, and moment's parser, tried once per format, would take minutes over them.

/** The ways to read a date whose year is not plainly first, such as 03/04/26. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

const MONTHS = moment
  .localeData('en')
  .months()
  .map((name) => name.toLowerCase());
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\(.\)$/;
const CLOCK =
  /(?:^|t|\s)(?:(午前|午後)\s?)?(\d{1,2})[:時](\d\d)分?(?::?(\d\d)秒?(?:[.,](\d+))?)?\s?(?:([ap])\.?m\.?)?\s?(?:(z|utc|gmt)?(?:([+-])(\d\d)(?::?(\d\d))?)?)(?=\s|$)/;
// Other ways to write a time, and what makes each the usual one. Three numbers between dots are a time only after a date.
const OTHER_CLOCKS = [
  [/(^|\d\s+)(\d{1,2})[.h](\d\d)(?=\s?(?:[ap]\.?m\.?)?$)/, '$1$2:$3'],
  [/(\d\s+)(\d{1,2})\.(\d\d)\.(\d\d)$/, '$1$2:$3:$4'],
  [/(^|\s)(\d{1,2})\s?([ap]\.?m\.?)$/, '$1$2:00$3'],
  [/(\d)時(\d)分/, '$1時0$2分'],
  [/時半$/, '時30分'],
  [/(\d)時$/, '$1時00分'],
];
const ORDINAL = /(\d)(?:st|nd|rd|th)/;
const YEARLESS = /^(?:\d\d?月\d\d?日|\d\d?\/\d\d?|\d\d?[ -][a-z]{3,9}|[a-z]{3,9}\.?[ -]\d\d?)$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
// A spreadsheet that has lost a cell's format shows days since 30 December 1899.
// Of the parts of a day that two decimals can write, only 0.25 and 0.75 are likely, so 0.30 is half past midnight.
const SERIAL = /^(?!0\.(?!25)[0-5]\d$)(0|\d{5})(?:[.,](\d+))?$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const LONGEST = 80;

/** The `YYYY-MM-DD` of a date from `readDate`. */
export const toDay = (midnight) => new Date(midnight).toISOString().slice(0, 10);

function readSerial([, days, fraction]) {
  const date = toDay(SERIAL_ZERO + days * DAY_MS);
  const clock = fraction && { ms: Math.round(Number(`0.${fraction}`) * 86_400) * 1000, offsetMin: null };
  return { date: Number(days) ? date : '', clock };
}

function readClock([
  ,
  half,
  hours,
  minutes,
  seconds = 0,
  fraction = '',
  letter,
  utc,
  sign,
  zoneHours,
  zoneMinutes = 0,
]) {
  const twelveHour = half ?? letter;
  if (hours > (twelveHour ? 12 : 24) || minutes > 59 || seconds > 59) return null;
  const hour = twelveHour ? (hours % 12) + (['p', '午後'].includes(twelveHour) ? 12 : 0) : Number(hours);
  const zone = sign ? Number(`${sign}1`) * (zoneHours * 60 + Number(zoneMinutes)) : utc && 0;
  return {
    ms: ((hour * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, '0').slice(0, 3)),
    offsetMin: zone ?? null,
  };
}

/** A cell as the text of its `date` ('' for none) and its `clock`, `{ms, offsetMin}` (falsy for none). */
export function splitCell(cell = '') {
  const text = cell.normalize('NFKC').trim().toLowerCase().replace(/^'/, '').slice(0, LONGEST);
  const serial = SERIAL.exec(text);
  if (serial) return readSerial(serial);
  const usual = CLOCK.test(text) ? text : OTHER_CLOCKS.reduce((written, [form, as]) => written.replace(form, as), text);
  const clock = CLOCK.exec(usual);
  // A time that cannot be, such as 25:70, stays in the date, so that the cell is unreadable rather than without a time.
  const read = clock && readClock(clock);
  return { date: read ? usual.replace(CLOCK, ' ').trim() : text, clock: read };
}

/** Whether a date is only a month and a day, as a spreadsheet shows "3月4日", "3/4" or "4-Mar". */
export const lacksYear = (text) => YEARLESS.test(text.replace(WEEKDAY, '').replace(ORDINAL, '$1').trim());

function dateParts(text, order) {
  const words = text.replace(WEEKDAY, '').replace(ORDINAL, '$1');
  const parts = COMPACT_DATE.exec(words)?.slice(1) ?? words.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return null;
  const named = parts.findIndex((part) => part.length > 2 && MONTHS.some((month) => month.startsWith(part)));
  const yearFirst = parts[0].length === 4 && named !== 0;
  const layout = yearFirst ? 'ymd' : (['mdy', 'dmy'][named] ?? order);
  const [year, month, day] = [...'ymd'].map((letter) => parts[layout.indexOf(letter)]);
  return {
    year: { 2: 2000 + Number(year), 4: Number(year) }[year.length],
    month: named < 0 ? month - 1 : MONTHS.findIndex((name) => name.startsWith(month)),
    day: Number(day),
  };
}

/** The last such date up to `latest`. Going back four years also finds a 29 February. */
function readYearless(text, order, latest) {
  const year = new Date(latest).getUTCFullYear();
  const [monthAndDay, isDayFirst] = [text.replace(WEEKDAY, ''), order === 'dmy' && !text.includes('月')];
  const dates = [0, 1, 2, 3, 4].map((back) => readDate(`${monthAndDay} ${year - back}`, isDayFirst ? 'dmy' : 'mdy'));
  return dates.find((date) => date <= latest) ?? NaN;
}

/**
 * A written date as the milliseconds of its midnight in UTC, or NaN when no such date exists in that order. One without
 * a year is read only when the `latest` that it can be is given.
 */
export function readDate(text, order, latest) {
  if (latest && lacksYear(text)) return readYearless(text, order, latest);
  const { year, month, day } = dateParts(text, order) ?? {};
  const date = new Date(Date.UTC(year, month, day));
  return year >= 1970 && date.getUTCMonth() === month && date.getUTCDate() === day ? date.getTime() : NaN;
}

/**
 * A date and a clock as `time`, in milliseconds; a clock with no offset is in the device's time zone.
 * `written` is the same number in every time zone.
 */
export function placeInTime(midnight, { ms, offsetMin }) {
  const written = midnight + ms - (offsetMin ?? 0) * 60_000;
  if (offsetMin !== null) return { time: written, written };
  const date = new Date(midnight);
  return {
    time: new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 0, 0, 0, ms).getTime(),
    written,
  };
}

export const nextDate = (midnight) => midnight + DAY_MS;
