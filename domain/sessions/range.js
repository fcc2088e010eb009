import sortedIndexBy from 'lodash/sortedIndexBy.js';
import sumBy from 'lodash/sumBy.js';
import { addDays, timeAt } from '../dates.js';

export const startOf = ({ data }) => Date.parse(data.startAt);
export const endOf = ({ data }) => startOf({ data }) + (data.durationSec + (data.pausedSec ?? 0)) * 1000;
export const totalSeconds = (sessions) => sumBy(sessions, ({ data }) => data.durationSec);

/** Where the first session that starts at or after `time` stands, in a list sorted by start. */
export const indexAt = (sorted, time) =>
  sortedIndexBy(sorted, time, (entry) => (typeof entry === 'number' ? entry : startOf(entry)));

/** The sessions that start on the days `from` to `to`, both included. Either may be left out. */
export const sessionsInRange = (sorted, { from, to }) =>
  sorted.slice(from ? indexAt(sorted, timeAt(from)) : 0, to ? indexAt(sorted, timeAt(addDays(to, 1))) : undefined);
