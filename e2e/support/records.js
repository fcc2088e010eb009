import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk.js';

export const record = (type, data, id = randomUUID()) => ({ type, id, data });

export const subject = (name, data) => record('subject', { name, color: '#007AFF', archived: false, ...data });

/** `start` is anything that `new Date` takes. */
export const session = ({ id }, start, minutes, data) =>
  record('session', {
    subjectId: id,
    mode: 'direct',
    startAt: new Date(start).toISOString(),
    durationSec: minutes * 60,
    depth: 3,
    ...data,
  });

/** Sends records through the API, as another device would. */
export async function push(student, records) {
  const updatedAt = new Date().toISOString();
  for (const batch of chunk(records, 1000)) {
    const { body } = await student.post('/sync', { changes: batch.map((change) => ({ updatedAt, ...change })) });
    assert.deepEqual(body.rejected, []);
  }
}

/** The live records of one type that the server holds. */
export async function pull(student, type) {
  const all = [];
  for (let page = { cursor: '', more: true }; page.more; all.push(...page.changes)) {
    page = (await student.get(`/sync?since=${encodeURIComponent(page.cursor)}`)).body;
  }
  return all.filter((change) => change.type === type && !change.deleted);
}
