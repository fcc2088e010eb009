import meanBy from 'lodash/meanBy.js';
import { clockOf, dayOf, toInstant } from '../dates.js';
import { hasTerms, searchKeysBy, searchTerms } from '../text.js';

export const MOODS = [1, 2, 3, 4, 5];

/** The date on which an entry was written, wherever it is read. One that came without it falls on the local day. */
export const entryDay = ({ data }) => data.date ?? dayOf(data.createdAt);

/** The `HH:mm` at which it was written, or null when it is about another day. */
export const entryClock = ({ data }) => (data.date ? (data.clock ?? null) : clockOf(data.createdAt));

/** The `data` of a new entry. It is about today unless `date` names another day. */
export function newEntry({ text = '', date, ...fields }, now) {
  const today = dayOf(now);
  const about = date ?? today;
  return {
    ...fields,
    text: text.trim(),
    createdAt: toInstant(now),
    date: about,
    clock: about === today ? clockOf(now) : null,
  };
}

/** An entry shows its time only on the day of its writing, and keeps that time while it stands under another. */
function placeOn(date, entry) {
  const clock = entryClock(entry);
  if (date === entryDay(entry)) return { date, clock };
  const written = clock ? { date: entryDay(entry), clock } : (entry.data.movedFrom ?? null);
  return date === written?.date ? { ...written, movedFrom: null } : { date, clock: null, movedFrom: written };
}

/** What an edit changes of an entry's `data`. */
export const editedEntry = (entry, { text, mood, feelings, date }) => ({
  text: text.trim(),
  mood,
  feelings,
  ...placeOn(date, entry),
});

/** The average over those records that have a mood, or null when none has. */
export function averageMood(records) {
  const rated = records.filter(({ data }) => data.mood);
  return rated.length ? meanBy(rated, ({ data }) => data.mood) : null;
}

/** `{day, entries}` for each day, the latest day first. `entries` come and stay in the order of writing. */
export function journalDays(entries) {
  const byDay = new Map();
  for (const entry of entries) {
    const day = entryDay(entry);
    if (byDay.has(day)) byDay.get(day).push(entry);
    else byDay.set(day, [entry]);
  }
  return [...byDay.keys()]
    .sort()
    .reverse()
    .map((day) => ({ day, entries: byDay.get(day) }));
}

/** A search over entries. `wordsOf(entry)` is all that an entry can be found by. */
export function entrySearch(wordsOf) {
  const keyOf = searchKeysBy(wordsOf);
  return (entries, query) => {
    const terms = searchTerms(query);
    return terms.length ? entries.filter((entry) => hasTerms(keyOf(entry), terms)) : entries;
  };
}
