import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import times from 'lodash/times.js';
import { derivedId } from '#domain/ids.js';
import { RECORD_TYPES } from '#domain/records/index.js';
import { validateRecord } from '#domain/records/validate.js';
import { createTestServer } from '../testing/index.js';
import { at, entry, pullAll, session, step } from './testing/records.js';

const server = await createTestServer();
const user = await server.signUp();
after(() => server.close());

const SETTINGS = { seed: Number(process.env.SEED ?? 2026), numRuns: Number(process.env.RUNS ?? 300) };
const someId = fc.constantFrom(...times(12, (index) => derivedId(index)));
const awkward = fc.constantFrom(
  '\0',
  '\ud800',
  '"',
  "'; drop table records; --",
  'constructor',
  '${path}',
  '2026-02-30T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999999Z',
  '2026-03-02',
  at(1),
  1e308,
  -1,
  3,
  true,
  null,
  { toString: 1, trim: 1, length: 1 },
  [null],
  [[]],
  [{}],
);
const anything = fc.oneof(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), awkward, someId);
const someOf = (keys, maxKeys) => fc.dictionary(fc.constantFrom(...keys), anything, { maxKeys });

const ofAnyType = fc.constantFrom(...Object.keys(RECORD_TYPES)).chain((type) =>
  fc.record({
    type: fc.constant(type),
    id: fc.uuid(),
    updatedAt: fc.constant(at(0)),
    data: someOf(Object.keys(RECORD_TYPES[type].schema.fields), 30),
  }),
);
const stamp = fc.nat(9).map(at);
const history = fc.oneof(
  fc.constant(undefined),
  fc.record(
    { since: stamp, whole: stamp, edited: fc.dictionary(fc.constantFrom('text', 'mood', 'constructor'), stamp) },
    { requiredKeys: [] },
  ),
  someOf(['since', 'whole', 'edited', 'seen'], 1),
);
const nearlyValid = fc
  .tuple(
    fc.constantFrom(session, entry, step),
    someOf(['sourceId', 'text', 'notes', 'depth', 'mood', 'startAt', 'prototype', 'toJSON', 'other'], 2),
    fc.record({ id: someId, device: someId, updatedAt: fc.nat(5).map(at), history }),
    someOf(['type', 'id', 'updatedAt', 'deleted', 'data', 'device', 'base', 'history', 'json', 'digest'], 1),
  )
  .map(([make, data, envelope, damage]) => make(data, { ...envelope, ...damage }));

test('any list of changes is answered record by record, and only valid ones are stored', async () => {
  const changes = fc.array(fc.oneof(nearlyValid, nearlyValid, ofAnyType, anything), { maxLength: 12 });
  const property = fc.asyncProperty(changes, async (list) => {
    const { status, body } = await user.post('/sync', { changes: list });
    // The JSON parser refuses a whole body that holds "__proto__".
    assert.equal(status, JSON.stringify(list).includes('"__proto__":') ? 400 : 200, JSON.stringify(body));
  });
  await fc.assert(property, SETTINGS);
  const stored = await pullAll(user);
  stored.forEach(validateRecord);
  const head = await server.db.selectFrom('sync_heads').select('live').executeTakeFirst();
  assert.ok(stored.length >= 12);
  assert.equal(head.live, stored.filter((record) => !record.deleted).length);
});

test('any body and any cursor get a 200 or a 400', () => {
  const since = fc.oneof(anything, fc.stringMatching(/^\d{1,18}\.\d{1,18}\.\w{0,4}$/));
  const body = fc.oneof(anything, fc.record({ changes: fc.oneof(anything, fc.constant([])), since }));
  const property = fc.asyncProperty(body, since, async (sent, cursor) => {
    const query = new URLSearchParams({ since: typeof cursor === 'string' ? cursor : JSON.stringify(cursor) });
    const replies = [
      await user.post('/sync', JSON.stringify(sent), { 'content-type': 'application/json' }),
      await user.get(`/sync?${query}`),
    ];
    for (const { status } of replies) assert.ok([200, 400].includes(status), String(status));
  });
  return fc.assert(property, SETTINGS);
});
