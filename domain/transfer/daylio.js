import maxBy from 'lodash/maxBy.js';
import once from 'lodash/once.js';
import range from 'lodash/range.js';
import { clockOf, dayOf, toInstant } from '../dates.js';
import { derivedId } from '../ids.js';
import { FEELINGS } from '../journal/feelings.js';
import { ENTRY_LIMIT } from '../records/journal.js';
import { nameKey } from '../text.js';
import { findDateOrder } from './dateOrder.js';
import { hasMarkup, loadMarkupReader } from './markup.js';
import { addChange, emptyPlan, reasonKnown, takeRows } from './plan.js';
import { columnFinder, fieldsOf } from './table.js';
import { nextDate, placeInTime, readDate, splitCell } from './writtenTimes.js';

const findColumns = columnFinder({
  fullDate: ['full_date'],
  year: ['year'],
  date: ['date'],
  time: ['time'],
  mood: ['mood'],
  activities: ['activities'],
  scales: ['scales'],
  title: ['note_title'],
  note: ['note'],
});

const DAYLIO_MOODS = ['awful', 'bad', 'meh', 'good', 'rad'];
// Where Daylio has been translated with names for the months. Chinese, Japanese and Korean number them.
const DAYLIO_LOCALES = 'en de fr es pt it nl sv da nb fi pl cs sk hu ro hr sl sr bg ru uk el tr id ca lt lv et'.split(
  ' ',
);
const NOON = { ms: 43_200_000, offsetMin: null };
// As much as fits in an entry, ending at a line or a word where one is near.
const PART = new RegExp(
  `[^]{1,${ENTRY_LIMIT}}$|[^]{${ENTRY_LIMIT - 400},${ENTRY_LIMIT - 1}}[\\s。]|[^]{${ENTRY_LIMIT}}`,
  'gu',
);

export function isDaylioHeader(cells) {
  const columns = findColumns(cells);
  return 'mood' in columns && ('fullDate' in columns || ('year' in columns && 'date' in columns));
}

const lettersOf = (text) => nameKey(text).replace(/\P{L}/gu, '');

/** For each locale, its twelve months as each is written beside a day, in full and in short. */
const monthNames = once(() =>
  DAYLIO_LOCALES.map((locale) => {
    const formats = ['long', 'short'].map((month) => new Intl.DateTimeFormat(locale, { day: 'numeric', month }));
    return range(12).map((month) => formats.map((format) => lettersOf(format.format(new Date(2020, month, 15)))));
  }),
);

/** The oldest files have a year, and a date such as "30 Mai" in the phone's language. Gives a row's date in numbers. */
function oldDateReader(dates) {
  const monthIn = (months, letters) => months.findIndex((names) => letters && names.includes(letters)) + 1;
  const written = [...new Set(dates.map(lettersOf))];
  const months = maxBy(monthNames(), (names) => written.filter((letters) => monthIn(names, letters)).length);
  return ({ year, date }) => {
    const numbers = date.normalize('NFKC').match(/\d+/g) ?? [];
    if (numbers.length === 1) return `${year.trim()}-${monthIn(months, lettersOf(date))}-${numbers[0]}`;
    return /[月월]/.test(date) ? `${year.trim()}-${numbers.join('-')}` : `${numbers.join('/')}/${year.trim()}`;
  };
}

/** The title and the note, then one line of what else Daylio knew. */
function textOf({ title = '', note = '', activities = '', scales = '' }, moodName, readMarkup) {
  const plain = (text) => (hasMarkup(text) ? readMarkup(text) : text.trim()).replace(/\r\n?/g, '\n');
  const tags = [moodName, ...activities.split('|'), ...scales.split('|')].map((tag) => tag.trim()).filter(Boolean);
  return [[plain(title), plain(note)].filter(Boolean).join('\n'), tags.join(' · ')].filter(Boolean).join('\n\n');
}

/**
 * Daylio's entries. `choices.matches` gives each of the student's own moods a level, or null to keep it as a word.
 * The plan also has the `matches` that it used, `{name, count, value}`, and its `first` and `last` times.
 */
export async function planDaylio({ header, rows }, choices, account, pacer) {
  const columns = findColumns(header);
  const oldDate =
    !('fullDate' in columns) && oldDateReader(rows.slice(0, 2000).map(({ cells }) => cells[columns.date] ?? ''));
  const dateOf = ({ cells }) => (oldDate ? oldDate(fieldsOf(cells, columns)) : splitCell(cells[columns.fullDate]).date);
  const { order, question } = await findDateOrder(rows, dateOf, { chosen: choices.order, now: account.now, ...pacer });
  const plan = { ...emptyPlan(), questions: question ? [question] : [], first: Infinity, last: -Infinity };
  if (!order) return { ...plan, isReady: false };

  const readMarkup = await loadMarkupReader();
  const [matches, seen, sharingMinute] = [new Map(), new Set(), new Map()];

  function levelOf(name) {
    const key = nameKey(name);
    if (!key) return null;
    const usual = DAYLIO_MOODS.indexOf(key) + 1 || undefined;
    const value = choices.matches?.has(key) ? choices.matches.get(key) : usual;
    matches.set(key, { key, name: name.trim(), value, count: (matches.get(key)?.count ?? 0) + 1 });
    return value;
  }

  function take(row) {
    const fields = fieldsOf(row.cells, columns);
    const [date, { clock, date: notTime }] = [readDate(dateOf(row), order), splitCell(fields.time)];
    if (Number.isNaN(date) || (!clock && notTime)) return { reason: 'noDate' };
    if (date > nextDate(account.now)) return { reason: 'futureDate' };
    const { time, written } = placeInTime(date, clock || NOON);
    const minute = Math.floor(written / 60_000);
    const identity = JSON.stringify([minute, nameKey(fields.mood), fields.activities, fields.title, fields.note]);
    if (seen.has(identity)) return { reason: 'repeated' };
    seen.add(identity);
    sharingMinute.set(minute, (sharingMinute.get(minute) ?? 0) + 1);
    const id = derivedId('daylio', minute, sharingMinute.get(minute));
    const reason = reasonKnown(id, plan, choices, account);
    if (reason) return { reason };

    const mood = levelOf(fields.mood) ?? null;
    const text = textOf(fields, mood ? '' : fields.mood, readMarkup);
    if (!mood && !text) return { reason: 'blank' };
    const feelings = FEELINGS.filter((feeling) => feeling === nameKey(fields.mood));
    const when = { date: dayOf(time), clock: clock ? clockOf(time) : null };
    // A note that is too long for one entry goes on in the next.
    (text.match(PART) ?? ['']).forEach((part, at) => {
      const data = {
        ...when,
        createdAt: toInstant(time + at),
        text: part.trim(),
        ...(at ? { mood: null } : { mood, feelings }),
      };
      if (data.text || !at) addChange(plan, { type: 'mood', id: at ? derivedId('daylio part', id, at) : id, data });
    });
    [plan.first, plan.last] = [Math.min(plan.first, time), Math.max(plan.last, time)];
    return undefined;
  }

  await takeRows(rows, plan, take, pacer);
  plan.matches = [...matches.values()].sort((a, b) => b.count - a.count);
  return { ...plan, isReady: plan.matches.every(({ value }) => value !== undefined) };
}
