import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildExport } from './export.js';
import { RECORD_TYPES } from './records/index.js';
import { validateRecord } from './records/validate.js';

// A file as version 1 wrote it. Students keep such files, so a later version may add to it and change nothing.
const fixture = JSON.parse(readFileSync(new URL('testing/export-v1.json', import.meta.url)));

const records = Object.entries(fixture.records).flatMap(([type, rows]) =>
  rows.map(({ id, userId, updatedAt, aiReflection, aiSummary, ...data }) => ({ type, id, updatedAt, data })),
);
const exportOf = (some) => buildExport({ user: fixture.user, records: some, now: Date.parse(fixture.exportedAt) });

test('the records of a version 1 export are valid, and export to the same file in any order', () => {
  records.forEach(validateRecord);
  const lists = { ...exportOf([]).records, ...fixture.records };
  const inAnyOrder = fc.shuffledSubarray(records, { minLength: records.length });
  fc.assert(
    fc.property(inAnyOrder, (shuffled) => assert.deepEqual(exportOf(shuffled), { ...fixture, records: lists })),
    { seed: 1, numRuns: 20 },
  );
});

test('an entry shows its latest reflection, and a review its summary', () => {
  const { mood, review } = exportOf(records).records;
  assert.match(mood[0].aiReflection, /^summary: The test is on your mind\.\nfeelings: anxious\n/);
  assert.equal(mood[1].aiReflection, null);
  assert.equal(review[0].aiSummary, 'done: Chapter 3\ntomorrow: Question 7');
});

test('an empty account has a list for every type, and a type from a later version is exported too', () => {
  assert.deepEqual(Object.keys(exportOf([]).records), Object.keys(RECORD_TYPES));
  const later = { ...records[0], type: 'bookmark', data: { page: 12, id: 'not the id' } };
  assert.deepEqual(exportOf([later]).records.bookmark, [
    { page: 12, id: later.id, userId: fixture.user.id, updatedAt: later.updatedAt },
  ]);
});

test('a plan past its end date is exported as done', () => {
  const plans = ['2026-03-01', '2026-04-01'].map((endDate) => ({
    type: 'plan',
    id: endDate,
    data: { endDate, status: 'active' },
  }));
  const exported = buildExport({ user: { id: 'user' }, records: plans, now: Date.parse('2026-03-15T12:00Z') });
  assert.deepEqual(
    exported.records.plan.map(({ status }) => status),
    ['done', 'active'],
  );
});
