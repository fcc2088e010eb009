import { randomUUID } from 'node:crypto';
import { indexShelf } from '../../books/shelf.js';
import { indexSubjects } from '../../subjects.js';
import { dateReadings } from '../dateOrder.js';
import { planImport } from '../planImport.js';
import { readTable } from '../readTable.js';

export const NOW = Date.parse('2026-12-01T00:00:00Z');

/** An account's records as the export and the import take them. */
export function indexRecords(records) {
  const ofType = (wanted) => records.filter(({ type }) => type === wanted);
  const [sessions, subjects] = [ofType('session'), indexSubjects(ofType('subject'))];
  const shelf = indexShelf({ books: ofType('book'), sessions, subjects });
  return { sessions, subjects, shelf, followUps: ofType('followUp') };
}

/** Takes a file, as text or bytes, through the steps that the import screen takes, for an account with `records`. */
export function importFile(file, { records = [], deleted = [], order, now = NOW } = {}) {
  const table = readTable(typeof file === 'string' ? Buffer.from(file) : file);
  if (table.problem) return table;
  const readings = dateReadings(table.rows, now);
  if (!order && readings.choices.length > 1) return { question: readings };
  const ids = new Set([...records, ...deleted].map(({ id }) => id));
  const plan = planImport(table.rows, {
    order: order ?? readings.choices[0].order,
    now,
    ...indexRecords(records),
    knows: (id) => ids.has(id),
    newId: randomUUID,
    unnamedSubject: 'Imported',
  });
  const after = [...records, ...plan.newSubjects, ...plan.newBooks, ...plan.newSessions, ...plan.newTicks];
  const subjects = indexSubjects(after.filter(({ type }) => type === 'subject'));
  const added = plan.newSessions.map(({ data: { subjectId, ...data } }) => ({
    subject: subjects.of(subjectId).name,
    ...data,
  }));
  return { ...plan, rows: table.rows, records: after, added };
}
