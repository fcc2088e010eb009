import moment from 'moment';

// A "day" is a date, `YYYY-MM-DD`, in the device's time zone. It runs from the hour at which the student's day starts,
// while a "calendar day" always runs from midnight. An "instant" is ISO 8601 in UTC.
const DAY = 'YYYY-MM-DD';
const pad = (number) => String(number).padStart(2, '0');

export const toInstant = (time) => new Date(time).toISOString();

// Like the time zone, it is set once for the whole app, so that no total can disagree with another.
let dayStartHour = 0;
export const setDayStart = (hour) => void (dayStartHour = hour);

/** The calendar day of a time (milliseconds or an instant). It runs once per record in a list, so it skips moment. */
export function calendarDayOf(time) {
  const date = new Date(time);
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** The day that a time counts for. */
export function dayOf(time) {
  const date = new Date(time);
  if (date.getHours() >= dayStartHour) return calendarDayOf(date);
  return calendarDayOf(new Date(date.getFullYear(), date.getMonth(), date.getDate() - 1, 12));
}

/** The time of day as `HH:mm`. */
export const clockOf = (time) => moment(time).format('HH:mm');

/** Milliseconds at a calendar day's `HH:mm`. */
export const calendarTimeAt = (day, clock) => moment(`${day}T${clock}`).valueOf();

/** Milliseconds at a day's start, or at its `HH:mm`, which may be in the small hours that end it. */
export const timeAt = (day, clock = `${pad(dayStartHour)}:00`) =>
  calendarTimeAt(Number(clock.slice(0, 2)) < dayStartHour ? addDays(day, 1) : day, clock);

export const isDay = (text) => moment(text, DAY, true).isValid();
export const addDays = (day, count) => moment(day).add(count, 'days').format(DAY);
export const addMonths = (day, count) => moment(day).add(count, 'months').format(DAY);
export const daysBetween = (from, to) => moment.utc(to).diff(moment.utc(from), 'days');

const rangeOf = (unit) => (day) => ({
  from: moment(day).startOf(unit).format(DAY),
  to: moment(day).endOf(unit).format(DAY),
});

/** Ranges are `{from, to}` days, both included. Weeks start on Monday. */
export const weekOf = rangeOf('isoWeek');
export const monthOf = rangeOf('month');

/** The weeks of a day's month, seven cells each, with null for a cell outside the month. */
export function monthGrid(day) {
  const { from, to } = monthOf(day);
  const weeks = [];
  for (let monday = weekOf(from).from; monday <= to; monday = addDays(monday, 7)) {
    const days = Array.from({ length: 7 }, (_, offset) => addDays(monday, offset));
    weeks.push(days.map((cell) => (cell < from || cell > to ? null : cell)));
  }
  return weeks;
}
