import { indexSubjects } from '../subjects.js';

export const subjectRecord = (id, name, data, updatedAt = '2026-01-01T00:00:00.000Z') => ({
  type: 'subject',
  id,
  updatedAt,
  data: { name, color: '#007AFF', archived: false, ...data },
});

/** Subjects whose ids are their names. */
export const subjectsNamed = (...names) => indexSubjects(names.map((name) => subjectRecord(name, name)));

/** `start` is anything that `new Date` takes. */
export const sessionRecord = (subjectId, start, minutes, data) => ({
  type: 'session',
  id: `${subjectId} ${new Date(start).toISOString()}`,
  data: {
    subjectId,
    mode: 'direct',
    startAt: new Date(start).toISOString(),
    durationSec: minutes * 60,
    depth: 3,
    ...data,
  },
});
