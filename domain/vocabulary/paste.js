import Papa from 'papaparse';
import { card } from '../records/vocabulary.js';

export const MAX_PASTED_ROWS = 2000;

const wording = card.schema.pick(['term', 'meaning']);

// Spreadsheets and Quizlet give tabs, and their meanings are full of commas, so a tab anywhere decides.
const separatorOf = (text) => (/\t/.exec(text) ?? /[,，、]/.exec(text) ?? [','])[0];

/**
 * Reads rows of term and meaning: `{cards, badRows, tooMany}`. `badRows` are row numbers, from 1.
 * Whatever follows the term is the meaning, so "run, to jog, to manage" loses nothing.
 */
export function readPastedCards(text) {
  const { data, errors, meta } = Papa.parse(text, { delimiter: separatorOf });
  const joiner = meta.delimiter === '、' ? '、' : ', ';
  const rows = data
    .map((cells, index) => ({ index, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (rows.length > MAX_PASTED_ROWS) return { cards: [], badRows: [], tooMany: true };

  const misquoted = new Set(errors.map(({ row }) => row));
  const cards = [];
  const badRows = [];
  for (const { index, cells } of rows) {
    const fields = { term: cells[0], meaning: cells.slice(1).filter(Boolean).join(joiner) };
    if (!misquoted.has(index) && wording.isValidSync(fields)) cards.push(fields);
    else badRows.push(index + 1);
  }
  return { cards, badRows, tooMany: false };
}
