import groupBy from 'lodash/groupBy.js';
import { derivedId } from '../ids.js';
import { BOOK_LIMITS } from '../records/book.js';
import { SESSION_LIMITS } from '../records/session.js';
import { nameKey, searchKey } from '../text.js';
import { findDateOrder } from './dateOrder.js';
import { addChange, emptyPlan, reasonKnown, shorten, subjectFinder, takeRows } from './plan.js';
import { columnFinder, fieldsOf, headingKey, parseCount } from './table.js';
import { readDate, splitCell, toDay } from './writtenTimes.js';

const findColumns = columnFinder({
  title: ['Title'],
  author: ['Author', 'Authors'],
  goodreads: ['Exclusive Shelf'],
  storyGraph: ['Read Status'],
  length: ['Number of Pages'],
  dateRead: ['Date Read', 'Last Date Read'],
  datesRead: ['Dates Read'],
});

const STATES = new Map(
  Object.entries({
    finished: ['read'],
    reading: ['currently-reading'],
    setAside: ['did-not-finish', 'dnf', 'abandoned', 'paused', 'on-hold'],
  }).flatMap(([state, shelves]) => shelves.map((shelf) => [headingKey(shelf), state])),
);

// Goodreads ends a title with its series, and StoryGraph does not.
const SERIES = /\s?\([^()]*#[\d.–-]+\)$/;
const DATE_IN_RANGE = /\d{4}[/-]\d\d?[/-]\d\d?(?=\s*$)/;

/** The app whose library has these headings, if any. */
export function libraryApp(cells) {
  const columns = findColumns(cells);
  return 'title' in columns ? ['goodreads', 'storyGraph'].find((app) => app in columns) : undefined;
}

const tidy = (cell = '') => cell.replace(/\s+/g, ' ').trim();
const titleKey = (title) => searchKey(tidy(title).replace(SERIES, ''));
const authorKey = (authors = '') => headingKey(searchKey(authors.split(',')[0]));
const finishText = ({ dateRead, datesRead = '' }) =>
  splitCell(dateRead).date || (DATE_IN_RANGE.exec(datesRead)?.[0] ?? '');

/** Gives a test of whether a book is one of these, in whichever subject. One with no author is any book of its title. */
function shelvedAmong(books) {
  const byTitle = new Map(Object.entries(groupBy(books, ({ title }) => titleKey(title))));
  const agree = (a, b) => !a || !b || a === b;
  const seriesOf = ({ title }) => SERIES.exec(title)?.[0];
  const isSame = (a, b) => agree(authorKey(a.author), authorKey(b.author)) && agree(seriesOf(a), seriesOf(b));
  return (book) => byTitle.get(titleKey(book.title))?.some((other) => isSame(book, other));
}

/**
 * A Goodreads or StoryGraph library. `choices` may hold the name of the books' `subject`, and `matches` from a shelf to a
 * state. The plan also has the `subject` and the `matches` that it used.
 */
export async function planLibrary({ header, rows }, choices, account, pacer) {
  const columns = findColumns(header);
  const dateOf = ({ cells }) => finishText(fieldsOf(cells, columns));
  const { order, question } = await findDateOrder(rows, dateOf, { chosen: choices.order, now: account.now, ...pacer });
  const plan = {
    ...emptyPlan(),
    questions: question ? [question] : [],
    subject: choices.subject ?? account.words.library,
  };
  if (!order) return { ...plan, isReady: false };

  const [isShelved, listed, matches] = [shelvedAmong(account.shelf.all), new Set(), new Map()];
  const subjectIdOf = subjectFinder(plan, account);

  // A book that was taken off the shelf keeps its record.
  const onShelf = { knows: account.knows, get: (id) => account.get(id) && !account.get(id).data.removed };

  function stateOf(shelf) {
    const key = headingKey(shelf);
    const value = choices.matches?.get(key) ?? STATES.get(key) ?? 'want';
    matches.set(key, { key, name: tidy(shelf) || '–', value, count: (matches.get(key)?.count ?? 0) + 1 });
    return value;
  }

  function take({ cells }) {
    const fields = fieldsOf(cells, columns);
    const book = {
      title: shorten(tidy(fields.title), BOOK_LIMITS.title),
      author: shorten(tidy(fields.author), BOOK_LIMITS.author),
    };
    const name = book.title;
    const shelf = fields.goodreads ?? fields.storyGraph;
    // A sheet's total has a first cell and nothing else.
    if (!name || !(book.author || tidy(shelf))) return { reason: 'noTitle' };
    const id = derivedId('library', nameKey(name), authorKey(book.author));
    if (listed.has(id)) return { reason: 'repeated', name };
    listed.add(id);
    const reason = isShelved(book) ? 'known' : reasonKnown(id, plan, choices, onShelf);
    if (reason) return { reason, name };

    const state = stateOf(shelf);
    const [length, finished] = [parseCount(fields.length), readDate(finishText(fields), order)];
    const data = { ...book, subjectId: subjectIdOf(plan.subject), state, ...(account.knows(id) && { removed: false }) };
    if (Number.isInteger(length) && length > 0 && length <= SESSION_LIMITS.page) data.length = length;
    if (finished >= 0 && ['finished', 'reading'].includes(state)) data.finishedOn = toDay(finished);
    return addChange(plan, { type: 'book', id, data });
  }

  await takeRows(rows, plan, take, pacer);
  return { ...plan, matches: [...matches.values()].sort((a, b) => b.count - a.count) };
}
