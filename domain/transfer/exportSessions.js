import Papa from 'papaparse';
import { calendarDayOf, clockOf, dayOf } from '../dates.js';
import { linesByTick } from '../followUps.js';
import { toMinutes } from '../numbers.js';
import { FORMULA } from './formulas.js';

// Without the mark, Excel reads the file in the system's old code page and garbles Japanese.
const BYTE_ORDER_MARK = '\uFEFF';

// "Started at", "Seconds" and what follows are for reading the file back. New columns go last, where they move no
// spreadsheet's formulas.
const COLUMNS = {
  Date: ({ data }) => calendarDayOf(data.startAt),
  Time: ({ data }) => clockOf(data.startAt),
  Subject: ({ data }, { subjects }) => subjects.of(data.subjectId).name,
  Minutes: ({ data }) => toMinutes(data.durationSec),
  Depth: ({ data }) => data.depth,
  Mode: ({ data }) => data.mode,
  Content: ({ data }) => data.content,
  Notes: ({ data }) => data.notes,
  Page: ({ data }) => data.page,
  'Started at': ({ data }) => data.startAt,
  Seconds: ({ data }) => data.durationSec,
  'Session ID': ({ id }) => id,
  'Break seconds': ({ data }) => data.pausedSec,
  Book: (session, { shelf }) => shelf.of(session)?.title,
  'From page': ({ data }) => data.fromPage,
  'Quotes and thoughts': ({ data }) => data.thoughts,
  'Checked off': (session, { byTick }) => byTick(session)[0].join('\n'),
};

/** Session records as a CSV file. `subjects` is from `indexSubjects`, and `shelf` from `indexShelf`. */
export function exportSessions(sessions, { subjects, shelf, followUps }, now) {
  const byTick = linesByTick(followUps);
  const cells = Object.values(COLUMNS);
  const rows = sessions.map((session) => cells.map((cell) => cell(session, { subjects, shelf, byTick })));
  return {
    name: `study-sessions-${dayOf(now)}.csv`,
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA })}\r\n`,
  };
}
