import { nameKey } from '../text.js';

/** The headings under which each field is found, the best first: ours, Toggl's, Forest's, Simple Time Tracker's. */
const HEADINGS = {
  id: ['Session ID'],
  subject: ['Subject', 'Project', 'Activity name', 'Tag'],
  startDate: ['Start date', 'Date'],
  start: ['Started at', 'Start time', 'Time started', 'Start', 'Time'],
  endDate: ['End date', 'Stop date'],
  end: ['End time', 'Stop time', 'Time ended', 'End', 'Stop'],
  seconds: ['Seconds'],
  duration: ['Duration'],
  minutes: ['Minutes', 'Duration minutes'],
  content: ['Content', 'Description', 'Note', 'Comment'],
  notes: ['Notes'],
  depth: ['Depth'],
  mode: ['Mode'],
  page: ['Page'],
  fromPage: ['From page'],
  book: ['Book'],
  thoughts: ['Quotes and thoughts'],
  ticked: ['Checked off'],
  pausedSec: ['Break seconds'],
};

const headingKey = (heading) => nameKey(heading).replace(/[^\p{L}\p{N}]/gu, '');

/** Where each field is in a row of headings, as `[field, position]` pairs. Null when the row cannot head sessions. */
export function findColumns(cells) {
  const keys = cells.map(headingKey);
  const columns = Object.entries(HEADINGS)
    .map(([field, headings]) => [field, headings.map((name) => keys.indexOf(headingKey(name))).find((at) => at >= 0)])
    .filter(([, position]) => position !== undefined);
  const has = (field) => columns.some(([name]) => name === field);
  return has('start') && ['end', 'seconds', 'duration', 'minutes'].some(has) ? columns : null;
}
