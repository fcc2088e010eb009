import sum from 'lodash/sum.js';
import uniqBy from 'lodash/uniqBy.js';
import { DATE_ORDERS, nextDate, readDate, toDay } from './writtenTimes.js';

/**
 * How the dates that `dateOf` finds in rows are to be read: in the `order` under which the most are real and not in the
 * future. When several orders are as good there is also a `question`, and the `order` is the one `chosen`, if any.
 */
export async function findDateOrder(rows, dateOf, { chosen, now, latest, each }) {
  const counts = new Map();
  await each(
    rows,
    (row) => {
      const text = dateOf(row);
      counts.set(text, (counts.get(text) ?? 0) + 1);
    },
    'dates',
  );
  const texts = [...counts.keys()];
  const readings = DATE_ORDERS.map((order) => ({ order, dates: [] }));
  await each(texts, (text) => readings.forEach(({ order, dates }) => dates.push(readDate(text, order, latest))));

  const fitting = readings.map(({ dates }) =>
    sum(dates.map((date, at) => (date <= nextDate(now) ? counts.get(texts[at]) : 0))),
  );
  const best = uniqBy(
    readings.filter((_, at) => fitting[at] === Math.max(...fitting)),
    ({ dates }) => dates.join(),
  );
  const disputed = texts.findIndex(
    (_, at) => best.every(({ dates }) => dates[at] >= 0) && best.some(({ dates }) => dates[at] !== best[0].dates[at]),
  );
  if (disputed < 0) return { order: best[0].order };
  const options = best.map(({ order, dates }) => ({ value: order, day: toDay(dates[disputed]) }));
  return { order: chosen, question: { name: 'order', example: texts[disputed], options } };
}
