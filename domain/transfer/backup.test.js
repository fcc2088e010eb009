import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import sortBy from 'lodash/sortBy.js';
import { exportRecords } from '../export.js';
import { derivedId } from '../ids.js';
import { AT_ONCE, importFile, NOW, reasons } from './testing/importFile.js';

const VERSION_1 = readFileSync(new URL('../testing/export-v1.json', import.meta.url), 'utf8');
const fixture = JSON.parse(VERSION_1);
const records = Object.entries(fixture.records).flatMap(([type, rows]) =>
  rows.map(({ id, userId, updatedAt, aiReflection, aiSummary, ...data }) => ({ type, id, updatedAt, data })),
);
const contents = (list) => sortBy(list, 'id').map(({ type, id, data }) => ({ type, id, data }));
const first = (wanted) => records.find(({ type }) => type === wanted);
const exportOf = async (list) => (await exportRecords({ user: { id: 'user' }, records: list, now: NOW }, AT_ONCE)).text;

test('a version 1 file restores every record as it was, and adds nothing the second time', async () => {
  const restored = await importFile(VERSION_1);
  assert.deepEqual(contents(restored.records), contents(records));
  assert.deepEqual((await importFile(VERSION_1, { records: restored.records })).changes, []);
});

test('an export adds nothing to its own account, though it calls an ended plan done', async () => {
  const { skipped } = await importFile(await exportOf(records), { records });
  assert.deepEqual(new Set(skipped.map(({ reason }) => reason)), new Set(['known']));
});

test('what was deleted comes back after its source, or stays deleted with all that was made from it', async () => {
  const entry = first('mood');
  const others = records.filter(({ id, type }) => id !== entry.id && type !== 'reflection');
  const reversed = JSON.stringify({
    ...fixture,
    records: Object.fromEntries(Object.entries(fixture.records).reverse()),
  });
  const { changes } = await importFile(reversed, { records: others, deleted: [entry] });
  assert.deepEqual(
    changes.map(({ type }) => type),
    ['mood', 'reflection', 'reflection'],
  );
  assert.deepEqual((await importFile(reversed, { records: others, deleted: [entry], withDeleted: false })).changes, []);
});

test('of two versions the later wins, unless the student asks for the file’s', async () => {
  const session = first('session');
  const accountAt = (updatedAt) =>
    records.map((each) => (each === session ? { ...each, updatedAt, data: { ...each.data, notes: 'Edited' } } : each));
  const restore = async (updatedAt, withOlder) =>
    (await importFile(VERSION_1, { records: accountAt(updatedAt), withOlder })).changes;
  const replacing = [{ type: 'session', id: session.id, data: session.data, opened: null }];
  assert.deepEqual(await restore('2026-04-01T00:00:00.000Z'), []);
  assert.deepEqual(await restore('2026-04-01T00:00:00.000Z', true), replacing);
  assert.deepEqual(await restore('2026-01-01T00:00:00.000Z'), replacing);
});

test('damaged and unknown records are named, and the rest is restored with its unknown fields', async () => {
  const deck = { id: derivedId('deck'), name: 'Words', language: 'English', later: [1] };
  const lists = { deck: [deck, null, { ...deck, name: '' }, deck], bookmark: [{ id: derivedId('bookmark') }] };
  const result = await importFile(JSON.stringify({ ...fixture, records: lists }));
  assert.deepEqual(reasons(result), ['deck invalid', 'deck invalid', 'deck repeated', 'bookmark unknownType']);
  assert.deepEqual(result.added('deck'), [{ name: 'Words', language: 'English', later: [1] }]);
});
