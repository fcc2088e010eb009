import { calendarDayOf } from '../../dates.js';
import { MAX_SESSION_SEC, MIN_SESSION_SEC } from '../../records/session.js';
import { findDateOrder } from '../dateOrder.js';
import { fieldsOf } from '../table.js';
import { lacksYear, readDate, toDay } from '../writtenTimes.js';
import { bareLength, UNIT_SECONDS, writtenDate } from './readSpan.js';

const YEARS_BACK = { last: 0, before: 1, earlier: 2 };

/** The unit in which bare lengths make sessions. When several units could, there is a `question`. */
function findUnit(lengths, chosen) {
  const isSession = (seconds) => seconds >= MIN_SESSION_SEC && seconds <= MAX_SESSION_SEC;
  const units = Object.entries(UNIT_SECONDS).map(([value, seconds]) => ({
    value,
    fitting: lengths.filter((length) => isSession(length * seconds)),
  }));
  const most = Math.max(...units.map(({ fitting }) => fitting.length));
  const likely = units.filter(({ fitting }) => fitting.length * 2 >= most);
  if (!most || likely.length === 1) return { unit: lengths.length ? likely[0].value : undefined };
  const [example] = likely.at(-1).fitting;
  const options = likely.map(({ value }) => ({ value }));
  return { unit: chosen, question: { name: 'unit', example: String(example), options } };
}

/** The end of the twelve months in which dates with no year fall. */
function latestDate(now, year = 'last') {
  const today = new Date(calendarDayOf(now));
  return today.setUTCFullYear(today.getUTCFullYear() - YEARS_BACK[year]);
}

function yearQuestion(texts, order, now) {
  const example = order && [...texts].find((text) => readDate(text, order, latestDate(now)) >= 0);
  const optionFor = (value) => ({ value, day: toDay(readDate(example, order, latestDate(now, value))) });
  return example && { name: 'year', example, options: Object.keys(YEARS_BACK).map(optionFor) };
}

/** How a sheet writes its dates and bare lengths, for `readRow`, and the `questions` about them that it leaves open. */
export async function findReading(rows, columns, choices, now, { each }) {
  const [lengths, yearless] = [[], new Set()];
  function dateOf({ cells }) {
    const fields = fieldsOf(cells, columns);
    const [length, date] = [bareLength(fields), writtenDate(fields)];
    if (length >= 0) lengths.push(length);
    if (lacksYear(date)) yearless.add(date);
    return date;
  }

  const latest = latestDate(now, choices.year);
  const { order, question } = await findDateOrder(rows, dateOf, { chosen: choices.order, now, latest, each });
  const units = findUnit(lengths, choices.unit);
  const questions = [question, yearQuestion(yearless, order, now), units.question].filter(Boolean);
  return { order, latest, unit: units.unit, now, questions };
}
