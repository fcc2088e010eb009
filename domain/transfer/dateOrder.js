import countBy from 'lodash/countBy.js';
import sum from 'lodash/sum.js';
import uniqBy from 'lodash/uniqBy.js';
import { DATE_ORDERS, nextDate, readDate, splitCell } from './writtenTimes.js';

const startDateOf = ({ start, startDate }) => splitCell(start).date || splitCell(startDate).date;

const toDay = (midnight) => new Date(midnight).toISOString().slice(0, 10);

/**
 * How a file's dates can be read: the orders under which the most rows have a real date that is not in the future.
 * With more than one the student must say. `example` is a date that they disagree on, and `day` each one's reading.
 */
export function dateReadings(rows, now) {
  const counts = Object.entries(countBy(rows, startDateOf));
  const readings = DATE_ORDERS.map((order) => {
    const dates = counts.map(([text]) => readDate(text, order));
    const fitting = sum(dates.map((date, index) => (date <= nextDate(now) ? counts[index][1] : 0)));
    return { order, dates, fitting };
  });
  const most = Math.max(...readings.map(({ fitting }) => fitting));
  const best = uniqBy(
    readings.filter(({ fitting }) => fitting === most),
    ({ dates }) => dates.join(),
  );
  const disputed = counts.findIndex(
    (_, index) =>
      best.every(({ dates }) => dates[index] >= 0) && best.some(({ dates }) => dates[index] !== best[0].dates[index]),
  );
  if (disputed < 0) return { choices: [{ order: best[0].order }] };
  return {
    example: counts[disputed][0],
    choices: best.map(({ order, dates }) => ({ order, day: toDay(dates[disputed]) })),
  };
}
