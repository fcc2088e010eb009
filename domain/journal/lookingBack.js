import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import meanBy from 'lodash/meanBy.js';
import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';
import { addDays, dayOf, daysBetween } from '../dates.js';
import { startOf } from '../sessions/range.js';
import { secondsByDay } from '../stats/totals.js';
import { averageMood, entryDay } from './entries.js';
import { countedFeelings } from './heardFeelings.js';

/** Days with a mood that each view needs. With fewer, it would show chance as if it were a pattern. */
export const ENOUGH_DAYS = { trend: 3, comparison: 10, group: 3 };

/** How far back a comparison with study looks. */
export const COMPARED_DAYS = 90;

/** A point of the trend averages this many days. */
export const TREND_DAYS = 7;

const TOP_FEELINGS = 6;
const HOUR_SEC = 3600;

/** The entries or daily reviews of the days `from` to `to`. */
export const writtenIn = (records, { from, to }) =>
  records.filter((record) => {
    const day = entryDay(record);
    return day >= from && day <= to;
  });

/** `{[day]: average}` for the days on which one of these entries or daily reviews has a mood. */
export const moodByDay = (records) =>
  mapValues(
    groupBy(
      records.filter(({ data }) => data.mood),
      entryDay,
    ),
    averageMood,
  );

/**
 * `{day, mood}` for each day of a range: the average of the week that ends on it, or null if that week has no mood or
 * the day is still to come. Single days jump about and leave holes, and the calendar already shows them.
 */
export function moodTrend(moods, { from, to }, today) {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => {
    const day = addDays(from, offset);
    const weekAgo = addDays(day, -TREND_DAYS);
    const week = Object.keys(moods).filter((other) => other > weekAgo && other <= day);
    return { day, mood: week.length && day <= today ? meanBy(week, (other) => moods[other]) : null };
  });
}

/** `{feeling, count}`, the most frequent first. `reflectionOf` maps an entry's id to its latest reflection. */
export function frequentFeelings(entries, reflectionOf) {
  const named = entries.flatMap(({ id, data }) => countedFeelings(data, reflectionOf.get(id)?.data));
  const counts = Object.entries(countBy(named)).map(([feeling, count]) => ({ feeling, count }));
  return orderBy(counts, ['count', 'feeling'], ['desc', 'asc']).slice(0, TOP_FEELINGS);
}

/** `{key, days, mood}` for each group of enough days, or nothing unless two groups can stand side by side. */
function compare(moods, groups) {
  if (Object.keys(moods).length < ENOUGH_DAYS.comparison) return [];
  const rows = groups
    .map(([key, days]) => [key, days.filter((day) => day in moods)])
    .filter(([, days]) => days.length >= ENOUGH_DAYS.group)
    .map(([key, days]) => ({ key, days: days.length, mood: meanBy(days, (day) => moods[day]) }));
  return rows.length > 1 ? rows : [];
}

const AMOUNTS = ['none', 'underOneHour', 'oneToTwoHours', 'overTwoHours'];

function amountOf(seconds) {
  if (!seconds) return 'none';
  if (seconds < HOUR_SEC) return 'underOneHour';
  return seconds <= 2 * HOUR_SEC ? 'oneToTwoHours' : 'overTwoHours';
}

/** The mood of days by how much was studied on them. `moods` comes from `moodByDay`. */
export function moodByStudyTime(moods, sessions) {
  const seconds = secondsByDay(sessions);
  const days = groupBy(Object.keys(moods), (day) => amountOf(seconds[day]));
  return compare(
    moods,
    AMOUNTS.map((amount) => [amount, days[amount] ?? []]),
  );
}

/** The mood of the days on which each subject was studied. It is ordered by days, so that it ranks no subject. */
export function moodBySubject(moods, sessions, subjects) {
  const bySubject = groupBy(sessions, ({ data }) => subjects.of(data.subjectId).id);
  const groups = Object.entries(bySubject).map(([id, own]) => [id, uniq(own.map((one) => dayOf(startOf(one))))]);
  return orderBy(compare(moods, groups), ['days', 'key'], ['desc', 'asc']);
}
