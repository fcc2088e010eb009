import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import Papa from 'papaparse';
import { findColumns } from './columns.js';

export const IMPORT_LIMIT_MB = 20;

const DELIMITERS = [',', ';', '\t', '|'];
// How far down a file the headings may be, below a title or a report's summary.
const HEAD = { rows: 30, characters: 20_000 };

export const isTooLarge = (size) => size > IMPORT_LIMIT_MB * 1024 * 1024;

const isBlank = (cell) => cell.trim() === '';

/** The delimiter is the one under which some row reads as headings. A title row would mislead a guess. */
function findLayout(text) {
  const head = text.slice(0, HEAD.characters);
  for (const delimiter of DELIMITERS) {
    // Splitting at the line feed alone also reads a file whose line endings are mixed.
    const { linebreak } = Papa.parse(head, { delimiter, preview: 1 }).meta;
    const format = { delimiter, newline: linebreak.at(-1) };
    const { data } = Papa.parse(head, { ...format, preview: HEAD.rows });
    const headerAt = data.findIndex(findColumns);
    if (headerAt >= 0) return { format, headerAt, header: data[headerAt] };
  }
  return null;
}

/**
 * A file's bytes as `{rows}`, or `{problem, row?}` when none of it can be trusted. A row holds the text of each field
 * that the file has, its `row` number as a spreadsheet shows it, and `overflows` when it has more cells than headings.
 */
export function readTable(bytes) {
  if (isTooLarge(bytes.length)) return { problem: 'tooLarge' };
  // UTF-8 is the one encoding that the phones' TextDecoder has.
  const text = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (isError(text)) return { problem: 'encoding' };
  if (isBlank(text)) return { problem: 'empty' };
  const layout = findLayout(text);
  if (!layout) return { problem: 'columns' };

  const { format, headerAt, header } = layout;
  const { data, errors } = Papa.parse(text, format);
  // A broken quote swallows the rows after it, so there is no telling what would be left out.
  if (errors.length) return { problem: 'quotes', row: errors[0].row + 1 };

  const columns = findColumns(header);
  const rows = [];
  data.forEach((cells, index) => {
    if (index <= headerAt || cells.every(isBlank)) return;
    const fields = { row: index + 1, overflows: !cells.slice(header.length).every(isBlank) };
    for (const [field, position] of columns) fields[field] = cells[position] ?? '';
    rows.push(fields);
  });
  return rows.length ? { rows } : { problem: 'empty' };
}
