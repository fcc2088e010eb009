import mean from 'lodash/mean.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';

// Everything here takes the rows of `subjectTotals`.

export const RADAR_SUBJECTS = 8;

/** The deepest and the shallowest subject, with time as the tie-break. Null with fewer than two to compare. */
export function strengths(totals) {
  if (totals.length < 2) return null;
  const ranked = orderBy(totals, ['depth', 'seconds'], ['desc', 'desc']);
  return { strongest: ranked[0], toImprove: ranked[ranked.length - 1] };
}

/** The subjects with most time, in name order so that an axis keeps its place from one week to the next. */
export function radarOf(totals) {
  const rows = totals.slice(0, RADAR_SUBJECTS);
  return { rows: sortBy(rows, 'subject.name'), ...strengths(rows) };
}

function median(numbers) {
  const middle = (numbers.length - 1) / 2;
  return mean(sortBy(numbers).slice(Math.floor(middle), Math.ceil(middle) + 1));
}

export const QUADRANTS = ['shortDeep', 'longDeep', 'shortLight', 'longLight'];

/** Places each subject by time against depth. A subject exactly on a median counts as high. */
export function matrixOf(totals) {
  const seconds = median(totals.map((row) => row.seconds));
  const depth = median(totals.map((row) => row.depth));
  const quadrantOf = (row) => `${row.seconds >= seconds ? 'long' : 'short'}${row.depth >= depth ? 'Deep' : 'Light'}`;
  return { medians: { seconds, depth }, rows: totals.map((row) => ({ ...row, quadrant: quadrantOf(row) })) };
}
