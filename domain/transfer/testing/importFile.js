import { randomUUID } from 'node:crypto';
import { indexShelf } from '../../books/shelf.js';
import { toInstant } from '../../dates.js';
import { validateRecord } from '../../records/validate.js';
import { indexSubjects } from '../../subjects.js';
import { openFile, planImport } from '../openFile.js';

export const NOW = Date.parse('2026-12-01T00:00:00Z');

/** A pacer that never pauses. */
export const AT_ONCE = {
  each: async (items, work) => items.forEach((item, at) => work(item, at)),
  pause: async () => {},
};

/** An account that has these records and has deleted those, as imports and exports take it. */
export function accountOf(records, { deleted = [], now = NOW } = {}) {
  const byId = new Map(records.map((record) => [record.id, record]));
  const list = (wanted) => records.filter(({ type }) => type === wanted);
  const [sessions, subjects] = [list('session'), indexSubjects(list('subject'))];
  return {
    list,
    get: (id) => byId.get(id),
    knows: (id) => byId.has(id) || deleted.some((record) => record.id === id),
    subjects,
    shelf: indexShelf({ books: list('book'), sessions, subjects }),
    now,
    newId: randomUUID,
    words: { subject: 'Imported', library: 'Reading', language: 'English' },
  };
}

export const pickedFile = (content, name = 'file.csv') => {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: async () => bytes };
};

/**
 * Takes text or bytes through the import screen's steps. Gives the plan, with the account's `records` after saving it,
 * each checked as the store would, and the `added` data by type, a subject's name in place of its id.
 */
export async function importFile(content, { records = [], deleted, now = NOW, name, as, ...choices } = {}) {
  const file = await openFile(pickedFile(content, name), AT_ONCE, as);
  if (file.problem) return { problem: file.problem, ...(file.row && { row: file.row }) };
  const plan = await planImport(file, choices, accountOf(records, { deleted, now }), AT_ONCE);

  const after = new Map(records.map((record) => [record.id, record]));
  for (const { type, id, data } of plan.changes) {
    const merged = JSON.parse(JSON.stringify({ ...after.get(id)?.data, ...data }));
    after.set(id, { type, id, updatedAt: toInstant(now), data: merged });
    validateRecord(after.get(id));
  }
  const named = ({ subjectId, ...data }) => ({
    ...(subjectId && { subject: after.get(subjectId).data.name }),
    ...data,
  });
  const added = (type) => plan.changes.filter((change) => change.type === type).map(({ data }) => named(data));
  return { ...plan, file, records: [...after.values()], added };
}

export const reasons = ({ skipped }) => skipped.map(({ row, type, reason }) => `${row ?? type} ${reason}`);
