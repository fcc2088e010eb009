import { randomUUID } from 'node:crypto';
import { indexSubjects } from '../../subjects.js';
import { dateReadings } from '../dateOrder.js';
import { planImport } from '../planImport.js';
import { readTable } from '../readTable.js';

export const NOW = Date.parse('2026-12-01T00:00:00Z');

/** Takes a file, as text or bytes, through the steps that the import screen takes, for an account with `records`. */
export function importFile(file, { records = [], deleted = [], order, now = NOW } = {}) {
  const table = readTable(typeof file === 'string' ? Buffer.from(file) : file);
  if (table.problem) return table;
  const readings = dateReadings(table.rows, now);
  if (!order && readings.choices.length > 1) return { question: readings };
  const ofType = (wanted) => records.filter(({ type }) => type === wanted);
  const ids = new Set([...records, ...deleted].map(({ id }) => id));
  const plan = planImport(table.rows, {
    order: order ?? readings.choices[0].order,
    now,
    sessions: ofType('session'),
    subjects: indexSubjects(ofType('subject')),
    knows: (id) => ids.has(id),
    newId: randomUUID,
    unnamedSubject: 'Imported',
  });
  const after = [...records, ...plan.newSubjects, ...plan.newSessions];
  const subjects = indexSubjects(after.filter(({ type }) => type === 'subject'));
  const added = plan.newSessions.map(({ data: { subjectId, ...data } }) => ({
    subject: subjects.of(subjectId).name,
    ...data,
  }));
  return { ...plan, rows: table.rows, records: after, added };
}
