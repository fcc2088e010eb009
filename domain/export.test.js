import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { exportRecords } from './export.js';
import { RECORD_TYPES } from './records/index.js';
import { validateRecord } from './records/validate.js';
import { AT_ONCE } from './transfer/testing/importFile.js';

// A file as version 1 wrote it. Students keep such files, so a later version may add to it and change nothing.
const fixture = JSON.parse(readFileSync(new URL('testing/export-v1.json', import.meta.url)));

const records = Object.entries(fixture.records).flatMap(([type, rows]) =>
  rows.map(({ id, userId, updatedAt, aiReflection, aiSummary, ...data }) => ({ type, id, updatedAt, data })),
);
const exportOf = async (some, now = Date.parse(fixture.exportedAt)) =>
  JSON.parse((await exportRecords({ user: fixture.user, records: some, now }, AT_ONCE)).text);

test('the records of a version 1 export are valid, and export to the same file in any order', async () => {
  records.forEach(validateRecord);
  const lists = { ...(await exportOf([])).records, ...fixture.records };
  const inAnyOrder = fc.shuffledSubarray(records, { minLength: records.length });
  await fc.assert(
    fc.asyncProperty(inAnyOrder, async (shuffled) =>
      assert.deepEqual(await exportOf(shuffled), { ...fixture, records: lists }),
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('an entry shows its latest reflection, and a review its summary', async () => {
  const { mood, review } = (await exportOf(records)).records;
  assert.match(mood[0].aiReflection, /^summary: The test is on your mind\.\nfeelings: anxious\n/);
  assert.equal(mood[1].aiReflection, null);
  assert.equal(review[0].aiSummary, 'done: Chapter 3\ntomorrow: Question 7');
});

test('an empty account has a list for every type, and a type from a later version is exported too', async () => {
  assert.deepEqual(Object.keys((await exportOf([])).records), Object.keys(RECORD_TYPES));
  const later = { ...records[0], type: 'bookmark', data: { page: 12, id: 'not the id' } };
  assert.deepEqual((await exportOf([later])).records.bookmark, [
    { page: 12, id: later.id, userId: fixture.user.id, updatedAt: later.updatedAt },
  ]);
});

test('a plan past its end date is exported as done', async () => {
  const plans = ['2026-03-01', '2026-04-01'].map((endDate) => ({
    type: 'plan',
    id: endDate,
    data: { endDate, status: 'active' },
  }));
  const exported = await exportOf(plans, Date.parse('2026-03-15T12:00Z'));
  assert.deepEqual(
    exported.records.plan.map(({ status }) => status),
    ['done', 'active'],
  );
});
