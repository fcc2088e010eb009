import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { parseNumber } from '../numbers.js';
import { nameKey } from '../text.js';

const DELIMITERS = [',', ';', '\t', '|'];
// How far down a file the headings may be, below a title or a report's summary.
const HEAD = { rows: 30, characters: 20_000 };
const CHUNK_CHARACTERS = 400_000;

export const isBlank = (cell = '') => cell.trim() === '';

/** A count, whichever mark groups its thousands. */
export const parseCount = (cell = '') => parseNumber(cell.replace(/[.,'’](?=\d{3}\b)/g, '').replace(',', '.'));

export const headingKey = (heading) => nameKey(heading).replace(/[^\p{L}\p{N}]/gu, '');

/** From `{field: [its headings, the best first]}`, a function that gives `{field: position}` for a row of headings. */
export function columnFinder(headings) {
  const wanted = Object.entries(headings).map(([field, names]) => [field, names.map(headingKey)]);
  return (cells) => {
    const free = cells.map(headingKey);
    const columns = {};
    for (const [field, keys] of wanted) {
      const position = keys.map((key) => free.indexOf(key)).find((at) => at >= 0);
      if (position === undefined) continue;
      columns[field] = position;
      free[position] = null;
    }
    return columns;
  };
}

/** A row's text by field. A field that has no column is left out. */
export function fieldsOf(cells, columns) {
  const fields = {};
  for (const field in columns) fields[field] = cells[columns[field]] ?? '';
  return fields;
}

/** What the student chooses columns from: each one's `heading`, if it has one, and a `sample` of its text. */
export function describeColumns(header, rows) {
  const first = rows.slice(0, HEAD.rows);
  const width = Math.max(header.length, ...first.map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(width, 100) }, (_, position) => ({
    position,
    heading: header[position]?.trim(),
    sample: first.map(({ cells }) => cells[position]?.trim()).find(Boolean),
  })).filter(({ heading, sample }) => heading || sample);
}

/** The first rows of a file under each delimiter, as `{format, rows}`. */
export function readHeads(text) {
  const head = text.slice(0, HEAD.characters);
  return DELIMITERS.map((delimiter) => {
    // Splitting at the line feed alone also reads a file whose line endings are mixed.
    const { linebreak } = Papa.parse(head, { delimiter, preview: 1 }).meta;
    const format = { delimiter, newline: linebreak.at(-1) };
    return { format, rows: Papa.parse(head, { ...format, preview: HEAD.rows }).data };
  });
}

/** The delimiter is the one under which some row reads as headings. A title row would mislead a guess. */
export function findLayout(heads, isHeader) {
  const layouts = heads.map(({ format, rows }) => ({ format, headerAt: rows.findIndex(isHeader) }));
  return layouts.find(({ headerAt }) => headerAt >= 0);
}

/** With no known headings, the delimiter that fills the most cells. `isData(cells)` tells the rows from their headings. */
export function guessLayout(heads, isData) {
  const filled = (cells) => cells.filter((cell) => !isBlank(cell)).length;
  const { format, rows } = maxBy(heads, (head) => filled(head.rows.flat()));
  const firstData = rows.findIndex(isData);
  const above = firstData < 0 ? rows.slice(0, 1) : rows.slice(0, firstData);
  return { format, headerAt: above.findLastIndex((cells) => filled(cells) > 1), hasData: firstData >= 0 };
}

/**
 * A file's `header` and its `rows`, or `{problem, row?}` when none of it can be trusted. A row is its `cells`, its `row`
 * number as a spreadsheet shows it, and `overflows` when it has more cells than there are headings.
 */
export function readTable(text, { format, headerAt }, { pause }) {
  const rows = [];
  let header = [];
  let row = 0;

  function take(cells) {
    row += 1;
    if (row === headerAt + 1) header = cells;
    if (row <= headerAt + 1 || cells.every(isBlank)) return;
    rows.push({ row, cells, overflows: headerAt >= 0 && !cells.slice(header.length).every(isBlank) });
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      ...format,
      chunkSize: CHUNK_CHARACTERS,
      chunk({ data, errors, meta }, parser) {
        parser.pause();
        // A broken quote swallows the rows after it. An error past the chunk's rows is only about where it was cut.
        const broken = errors.find((error) => error.row < data.length);
        if (broken) return resolve({ problem: 'quotes', row: row + broken.row + 1 });
        data.forEach(take);
        pause({ stage: 'reading', fraction: meta.cursor / text.length }).then(parser.resume, reject);
      },
      complete: () => resolve(rows.length ? { header, rows } : { problem: 'empty' }),
    });
  });
}
