import chunk from 'lodash/chunk.js';
import Papa from 'papaparse';
import { calendarDayOf, clockOf, dayOf } from '../../dates.js';
import { linesByTick } from '../../followUps.js';
import { toMinutes } from '../../numbers.js';
import { FORMULA } from './formulas.js';

// Without the mark, Excel reads the file in the system's old code page and garbles Japanese.
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_AT_A_TIME = 50;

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

/** An account's sessions as a CSV file. */
export async function exportSessions({ list, subjects, shelf, now }, { each }) {
  const byTick = linesByTick(list('followUp'));
  const cells = Object.values(COLUMNS);
  const lines = [Papa.unparse([Object.keys(COLUMNS)])];
  const rowOf = (session) => cells.map((cell) => cell(session, { subjects, shelf, byTick }));
  const write = (some) => lines.push(Papa.unparse(some.map(rowOf), { escapeFormulae: FORMULA }));
  await each(chunk(list('session'), ROWS_AT_A_TIME), write, 'writing');
  return {
    name: `study-sessions-${dayOf(now)}.csv`,
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`,
  };
}
