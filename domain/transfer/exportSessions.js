import Papa from 'papaparse';
import { clockOf, dayOf } from '../dates.js';
import { toMinutes } from '../numbers.js';
import { FORMULA } from './formulas.js';

// Without the mark, Excel reads the file in the system's old code page and garbles Japanese.
const BYTE_ORDER_MARK = '\uFEFF';

// The last three are exact, for reading the file back. The rest are for people.
const COLUMNS = {
  Date: ({ data }) => dayOf(data.startAt),
  Time: ({ data }) => clockOf(data.startAt),
  Subject: ({ data }, subjects) => subjects.of(data.subjectId).name,
  Minutes: ({ data }) => toMinutes(data.durationSec),
  Depth: ({ data }) => data.depth,
  Mode: ({ data }) => data.mode,
  Content: ({ data }) => data.content,
  Notes: ({ data }) => data.notes,
  Page: ({ data }) => data.page,
  'Started at': ({ data }) => data.startAt,
  Seconds: ({ data }) => data.durationSec,
  'Session ID': ({ id }) => id,
};

/** Session records as a CSV file. `subjects` is what `indexSubjects` gives. */
export function exportSessions(sessions, subjects, now) {
  const cells = Object.values(COLUMNS);
  const rows = sessions.map((session) => cells.map((cell) => cell(session, subjects)));
  return {
    name: `study-sessions-${dayOf(now)}.csv`,
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA })}\r\n`,
  };
}
