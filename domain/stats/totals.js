import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import meanBy from 'lodash/meanBy.js';
import orderBy from 'lodash/orderBy.js';
import { dayOf } from '../dates.js';
import { percentages } from '../numbers.js';
import { startOf, totalSeconds } from '../sessions/range.js';

// A session belongs whole to the day and the hour of its start, in the device's time zone.

/** `{[day]: seconds}` for the days that have a session. */
export const secondsByDay = (sessions) =>
  mapValues(
    groupBy(sessions, (session) => dayOf(startOf(session))),
    totalSeconds,
  );

/** Seconds for each of the 24 hours. */
export function secondsByHour(sessions) {
  const hours = Array(24).fill(0);
  for (const session of sessions) hours[new Date(startOf(session)).getHours()] += session.data.durationSec;
  return hours;
}

/**
 * One row for each subject studied, the most time first: `{subject, seconds, count, depth, percent}`.
 * `subjects` comes from `indexSubjects`. `depth` is the plain average over the sessions, whatever their length.
 */
export function subjectTotals(sessions, subjects) {
  const groups = groupBy(sessions, ({ data }) => subjects.of(data.subjectId).id);
  const rows = Object.entries(groups).map(([id, own]) => ({
    subject: subjects.of(id),
    seconds: totalSeconds(own),
    count: own.length,
    depth: meanBy(own, ({ data }) => data.depth),
  }));
  const sorted = orderBy(rows, ['seconds', 'subject.name'], ['desc', 'asc']);
  const shares = percentages(sorted.map(({ seconds }) => seconds));
  return sorted.map((row, index) => ({ ...row, percent: shares[index] }));
}
