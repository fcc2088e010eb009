import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { loadMarkupReader } from '../transfer/markup.js';
import { columnFinder, isBlank } from '../transfer/table.js';
import { plainField, readAnkiHeader } from './anki.js';

export const MAX_PASTED_ROWS = 2000;

// The comma in "1,000" divides nothing, and nor does the hyphen in "well-known".
const DASH = /\s[-–—=]\s|[—→]/;
const SEPARATOR = /\s[-–—=]\s|[—→，、：＝;|]|:\s|(?<!\d),|,(?!\d{3}\b)/;
// A blank line, a remark, or the fence that a chat puts around a list.
const PASSED_OVER = /^(?:[\s,;]*$|# +\p{L}|```\w*$)/u;
const LONGEST_CELL_LINES = 200;

const findColumns = columnFinder({
  term: [
    'Term',
    'Word',
    'Front',
    'Question',
    'Expression',
    'Vocabulary',
    'English',
    '単語',
    '英単語',
    '語句',
    '用語',
    '表',
    '表面',
    '問題',
    '英語',
  ],
  meaning: [
    'Meaning',
    'Definition',
    'Back',
    'Answer',
    'Translation',
    'Japanese',
    '意味',
    '定義',
    '訳',
    '和訳',
    '日本語訳',
    '裏',
    '裏面',
    '答え',
    '日本語',
  ],
  reading: ['Reading', 'Pronunciation', '読み', 'よみ', '読み方', 'ふりがな', '発音'],
  examples: ['Example', 'Examples', 'Sentence', '例', '例文'],
});

export function isCardHeader(cells) {
  const columns = findColumns(cells);
  return 'term' in columns && 'meaning' in columns;
}

/** Quizlet can put a whole set on one line, with semicolons between its cards. */
function linesOf(text) {
  const lines = text.replace(/^\uFEFF/, '').split(/\r\n?|\n/);
  if (text.trim().search(/[\r\n]/) >= 0) return lines;
  const pieces = text.split(';').filter((piece) => !isBlank(piece));
  const isSet =
    pieces.every((piece) => /\S\t/.test(piece)) || (pieces.length > 2 && pieces.every((piece) => piece.includes(',')));
  return isSet && pieces.length > 1 ? pieces : lines;
}

/** How most of the first lines are divided. A tab at the end of a line divides nothing. */
function findStyle(lines) {
  const first = lines
    .slice(0, 200)
    .map((line) => line.trimEnd())
    .filter(Boolean);
  const share = (pattern) => first.filter((line) => pattern.test(line)).length / first.length;
  const opensWith = (mark) => share(new RegExp(`^(?:"[^"]*"|[^,;|]*)[${mark}]`));
  const hasTabs = share(/\t/) > 0.5 || first.some((line) => /\t"|"\t/.test(line));
  return { delimiter: hasTabs ? '\t' : maxBy([',', ';', '|'], opensWith), hasTabs, hasDashes: share(DASH) > 0.5 };
}

/** The one that the header names, unless a spreadsheet has saved the notes again with its own. */
function ankiDelimiter({ delimiter = '\t', lines: from }, lines) {
  const notes = lines.slice(from, from + 50);
  const isUsed = notes.some((line) => line.includes(delimiter));
  return isUsed ? delimiter : maxBy([',', ';', '|'], (mark) => notes.join('').split(mark).length);
}

/** The cells of a row with quoted cells, which may span lines. A quotation mark that is not one of a pair is just text. */
function quotedCells(lines, at, delimiter) {
  if (!lines[at].startsWith('"') && !lines[at].includes(`${delimiter}"`)) return null;
  const parse = (count) =>
    Papa.parse(`${lines.slice(at, at + count).join('\n')}\n`, { delimiter, newline: '\n', preview: 1 });
  const alone = parse(1);
  const { data, errors } = alone.errors[0]?.code === 'MissingQuotes' ? parse(LONGEST_CELL_LINES) : alone;
  return errors.length ? null : data[0];
}

/** A typed line as its term and all that follows it. */
function splitTyped(line, { hasTabs, hasDashes }) {
  if (hasTabs || line.trim().includes('\t')) return line.split('\t');
  const mark = (hasDashes && DASH.exec(line)) || SEPARATOR.exec(line);
  return mark ? [line.slice(0, mark.index), line.slice(mark.index + mark[0].length).replace(/[\s,;]+$/, '')] : [line];
}

/**
 * Reads typed lines, a spreadsheet's rows, or Quizlet's or Anki's text. Gives the `rows`, `{row, cells}`, by the number
 * of their first line, and `anki`'s header if there is one. Where headings or that header say what the cells are, it
 * also gives the `columns`; elsewhere the first cell is the term, and all the others are its meaning.
 */
export async function readCardList(text, { each }) {
  const lines = linesOf(text);
  const anki = readAnkiHeader(lines);
  const style = findStyle(lines.slice(anki?.lines ?? 0));
  const delimiter = anki ? ankiDelimiter(anki, lines) : style.delimiter;
  const readMarkup = /[<&]/.test(text) && (await loadMarkupReader());
  const list = { anki, header: anki?.headings?.split(delimiter) ?? [], rows: [] };
  let next = anki?.lines ?? 0;
  let isTable = Boolean(anki);

  function read(line, at) {
    if (at < next || PASSED_OVER.test(line)) return;
    const quoted = quotedCells(lines, at, delimiter);
    const inTable = quoted ?? line.split(delimiter);
    next = at + inTable.join('').split('\n').length;
    const cells = isTable || quoted ? inTable : splitTyped(line, style);
    // Headings come before any card, though a title may stand above them.
    const mayHead = !isTable && list.rows.length < 5 && list.rows.every((above) => above.cells.slice(1).every(isBlank));
    const header = mayHead && [inTable, cells].find(isCardHeader);
    if (!header)
      return void list.rows.push({ row: at + 1, cells: cells.map((cell) => plainField(cell, anki?.html, readMarkup)) });
    const columns = findColumns(header);
    // Under two headings a line is still a term and all that follows it.
    isTable = header.filter((cell) => !isBlank(cell)).length > 2 || columns.term > 0;
    Object.assign(list, { rows: [], header }, isTable && { columns });
  }

  await each(lines, read, 'reading');
  if (anki) list.columns = isCardHeader(list.header) ? findColumns(list.header) : firstFields(anki);
  return list;
}

function firstFields({ reserved }) {
  const [term, meaning] = [0, 1, 2, 3, 4, 5].filter((position) => !reserved.includes(position));
  return { term, meaning };
}
