import { randomUUID } from 'node:crypto';

export const NOON = Date.parse('2026-03-02T12:00:00.000Z');
export const MINUTE = 60_000;
export const at = (minutes) => new Date(NOON + minutes * MINUTE).toISOString();

const SUBJECT_ID = '5d0f1f0e-7a0b-4c58-9c39-2f6f3f7a1b11';

const maker = (type, usual) => (data, envelope) => ({
  type,
  id: randomUUID(),
  updatedAt: at(0),
  data: { ...usual, ...data },
  ...envelope,
});

export const session = maker('session', {
  subjectId: SUBJECT_ID,
  mode: 'direct',
  startAt: at(-60),
  durationSec: 1500,
  depth: 3,
  content: 'Chapter 3',
  notes: '',
});

export const entry = maker('mood', { createdAt: at(0), text: 'A slow morning.', mood: 3 });

/** A record that is made from another when it is given a `sourceId`. */
export const step = maker('followUp', { createdAt: at(0), text: 'Reread page 12' });

export const deck = maker('deck', { name: 'TOEIC', language: 'English' });

export const card = (inDeck, data) =>
  maker('card', { term: 'frugal', meaning: 'cheap', ease: 2.5, intervalDays: 1, dueAt: at(0) })({
    deckId: inDeck.id,
    sourceId: inDeck.id,
    ...data,
  });

export const edited = (record, minutes, data, envelope) => ({
  ...record,
  updatedAt: at(minutes),
  data: { ...record.data, ...data },
  ...envelope,
});

export const deleted = ({ type, id }, minutes) => ({ type, id, updatedAt: at(minutes), deleted: true, data: {} });

/** Every page from `since` on, as an API client gets them. */
export async function pullAll(client, since = '') {
  const { body } = await client.get(`/sync?since=${since}`);
  return body.more ? [...body.changes, ...(await pullAll(client, body.cursor))] : body.changes;
}
