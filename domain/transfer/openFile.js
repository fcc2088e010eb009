import { isAnkiHeader } from '../vocabulary/anki.js';
import { isCardHeader, readCardList } from '../vocabulary/paste.js';
import { planBackup, readBackup } from './backup.js';
import { planCards } from './cards.js';
import { isDaylioHeader, planDaylio } from './daylio.js';
import { libraryApp, planLibrary } from './library.js';
import { missingColumn, sessionColumns, sourceApp } from './sessions/columns.js';
import { planSessions } from './sessions/plan.js';
import { findLayout, guessLayout, isBlank, readHeads, readTable } from './table.js';
import { DATE_ORDERS, readDate, splitCell } from './writtenTimes.js';

const isJson = (name) => /\.json$/i.test(name);

/** Our own export holds essays and reflections too, and ten years of them can pass the limit on other files. */
const limitMbOf = (name) => (isJson(name) ? 60 : 20);

const IMPORTERS = {
  backup: planBackup,
  sessions: planSessions,
  daylio: planDaylio,
  library: planLibrary,
  cards: planCards,
};

const TABLES = {
  daylio: isDaylioHeader,
  library: (cells) => Boolean(libraryApp(cells)),
  sessions: (cells) => !missingColumn(sessionColumns(cells)),
};

// eslint-disable-next-line no-control-regex -- A workbook, an archive or a picture is full of these.
const NOT_TEXT = /(?:[\0-\x08\x0E-\x19][^]{0,40}){4}/;

async function decode(bytes) {
  const { default: Encoding } = await import('encoding-japanese');
  // In the library's own order, one control character in a note would make a UTF-8 file "binary".
  Encoding.orders = ['UTF8', 'UTF16', 'SJIS'];
  return Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' }).replace(/^\uFEFF/, '');
}

/** Text copied from a chat comes between two lines of backticks. */
const withoutFence = (text) => (text.startsWith('```') ? text.replace(/^```\w*$/gm, '') : text);

const isDate = (cell) => DATE_ORDERS.some((order) => readDate(splitCell(cell).date, order) >= 0);
const hasDate = (cells) => cells.length > 1 && cells.some((cell) => /\D/.test(cell.trim()) && isDate(cell));

/** Headings of subjects and their totals, as in a summary report. The preview then says that the dates are missing. */
const isSummaryHeader = (cells) =>
  'subject' in sessionColumns(cells) && !missingColumn({ ...sessionColumns(cells), startDate: 0 });

/** What a text holds: its `kind`, the `layout` of a table, and whether that is only a guess. */
function recognise(name, text) {
  if (isJson(name) || /^\s*(?:\{\s*["}]|\[\s*[{\]])/.test(text)) return { kind: 'backup' };
  const heads = readHeads(text);
  if (isAnkiHeader(text.trimStart().split(/[\r\n]/, 1)[0])) return { kind: 'cards' };
  for (const [kind, isHeader] of Object.entries(TABLES)) {
    const layout = findLayout(heads, isHeader);
    if (layout) return { kind, layout, isGuess: kind === 'sessions' && !/\d/.test(text) };
  }
  const undated = findLayout(heads, isSummaryHeader);
  if (undated) return { kind: 'sessions', layout: undated, isGuess: true };
  const layout = guessLayout(heads, hasDate);
  return { kind: layout.hasData && !findLayout(heads, isCardHeader) ? 'sessions' : 'cards', layout, isGuess: true };
}

/**
 * Reads a picked file, `{name, size, bytes()}`, as `{kind, app?, isGuess?, ...}` for `planImport`, or as `{problem}`.
 * Where the kind is only a guess, the student may ask for it to be read `as` "sessions" or "cards".
 */
export async function openFile({ name, size, bytes }, pacer, as) {
  if (size > limitMbOf(name) * 2 ** 20) return { problem: 'tooLarge', limit: limitMbOf(name) };
  await pacer.pause({ stage: 'reading', fraction: 0 });
  const text = withoutFence(await decode(await bytes()));
  await pacer.pause({ stage: 'reading', fraction: 0 });
  if (isBlank(text)) return { problem: 'empty' };
  if (NOT_TEXT.test(text.slice(0, 2000))) return { problem: 'notText' };

  const { layout, isGuess, kind: recognised } = recognise(name, text);
  const kind = as ?? recognised;
  if (kind === 'backup') return { name, kind, ...readBackup(text) };
  if (kind === 'cards') {
    const list = await readCardList(text, pacer);
    return list.rows.length ? { name, kind, isGuess, app: list.anki && 'anki', ...list } : { problem: 'empty' };
  }
  const table = await readTable(text, layout, pacer);
  const app = table.header && { sessions: sourceApp, library: libraryApp }[kind]?.(table.header);
  return { name, kind, isGuess, app, ...table };
}

/** What importing an opened file would do. `plan.js` describes the arguments and the plan. */
export const planImport = (file, choices, account, pacer) => IMPORTERS[file.kind](file, choices, account, pacer);
