import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as nextTask } from 'node:timers/promises';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { derivedId } from '#domain/ids.js';
import { at, deleted, edited, entry, NOON, session, step } from '../../../server/sync/testing/records.js';
import { openRecordStore } from './store.js';
import { memoryDevice, memoryStorage } from './testing/memoryStorage.js';

const open = (disk = memoryDevice()) =>
  openRecordStore({ storage: memoryStorage(disk), now: () => NOON, newId: randomUUID });

test('a save merges over what is stored, and gives the record back', async () => {
  const store = await open();
  const first = await store.save({ type: 'session', data: session({ page: 12, later: true }).data });
  const second = await store.save({ type: 'session', id: first.id, data: { depth: 5, page: undefined } });
  assert.deepEqual(second, { ...first, data: session({ depth: 5, later: true }).data });
  assert.equal(store.get(first.id), second);
});

test('one invalid record stops the whole of a save', async () => {
  const store = await open();
  await assert.rejects(store.save([session(), session({ depth: 6 })]), { name: 'ValidationError', path: 'depth' });
  await assert.rejects(store.save(session({ extra: 'あ'.repeat(90_000) })), /at most 256 KB/);
  const saved = await store.save(session());
  await assert.rejects(store.save(entry({}, { id: saved.id })), /another type/);
  assert.deepEqual(store.all(), [saved]);
});

test('a list is the same array until its own type changes', async () => {
  const store = await open();
  await store.save(session());
  const list = store.list('session');
  await store.save(entry());
  await store.table.commit(() => ({ rows: [{ record: structuredClone(list[0]) }] }));
  assert.equal(store.list('session'), list);
  await store.save(session());
  assert.deepEqual([list.length, store.list('session').length], [1, 2]);
});

test('a delete takes what was made from the record, and undo brings all of it back', async () => {
  const store = await open();
  const [source, bystander] = [entry(), step()];
  const child = step({ sourceId: source.id });
  const saved = await store.save([source, child, step({ sourceId: child.id }), bystander]);
  const undo = await store.remove(source.id);
  assert.deepEqual([store.all(), store.knows(child.id)], [[bystander], true]);
  await undo();
  assert.deepEqual(store.all(), saved);
});

test('deleted text leaves the storage', async () => {
  const disk = memoryDevice();
  const store = await open(disk);
  const { id } = await store.save(entry({ text: 'A secret' }));
  await store.remove(id);
  assert.doesNotMatch([...disk.values.values()].join(), /secret/);
});

test('a result from the server does not revive itself, outlive its source or replace an edit', async () => {
  const store = await open();
  const [gone, mine] = await store.save([step(), step()]);
  await store.remove(gone.id);
  const fresh = step();
  await store.receive([
    edited(gone, 9),
    step({ sourceId: gone.id }),
    edited(mine, 9, { done: true }),
    fresh,
    deleted(step(), 0),
  ]);
  assert.deepEqual(store.all(), [mine, fresh]);
});

test('wherever the disk fills, the save fails, and memory and a restart show what was there before', async () => {
  const disk = memoryDevice();
  let store = await open(disk);
  const before = await store.save(times(400, () => session()));
  const edits = before.map(({ type, id }) => ({ type, id, data: { depth: 5 } }));
  const bucketCount = disk.values.size - 1;
  for (let writes = 0; writes <= bucketCount; writes++) {
    disk.writesLeft = writes;
    await assert.rejects(store.save(edits), /disk is full/);
    assert.deepEqual(store.all(), before);
    store = await open(disk);
    assert.deepEqual([store.all(), disk.values.size], [before, bucketCount + 1]);
  }
  disk.writesLeft = Infinity;
  await store.save(edits);
  assert.ok((await open(disk)).all().every(({ data }) => data.depth === 5));
});

test('a save rewrites a bucket or two, however many records there are', async () => {
  const disk = memoryDevice();
  const store = await open(disk);
  const [first] = await store.save(times(3000, () => session()));
  disk.writesLeft = 4;
  await store.save(edited(first, 1, { notes: 'x'.repeat(1000) }));
  assert.equal((await open(disk)).get(first.id).data.notes.length, 1000);
});

test('a closed store writes nothing', async () => {
  const disk = memoryDevice();
  const store = await open(disk);
  await store.table.close();
  await assert.rejects(store.save(session()), /closed/);
  assert.equal(disk.values.size, 0);
});

test('two tabs and a restart show the same sorted list as a plain map would, after any edits', () => {
  const edit = fc.record({ slot: fc.nat(80), minute: fc.nat(9), size: fc.nat(9000) });
  const batch = fc.record({
    tab: fc.nat(1),
    remove: fc.boolean(),
    edits: fc.array(edit, { maxLength: 60, size: 'max' }),
  });
  const property = fc.asyncProperty(fc.array(batch, { maxLength: 12 }), async (batches) => {
    const disk = memoryDevice();
    const tabs = [await open(disk), await open(disk)];
    const model = new Map();
    const expected = () => sortBy([...model.values()], ['data.startAt', 'id']);
    for (const { tab, remove, edits } of batches) {
      const records = edits.map(({ slot, minute, size }) =>
        session({ startAt: at(minute), extra: 'x'.repeat(size) }, { id: derivedId(slot) }),
      );
      await (remove ? tabs[tab].remove(records.map(({ id }) => id)) : tabs[tab].save(records));
      for (const record of records) remove ? model.delete(record.id) : model.set(record.id, record);
      assert.deepEqual(tabs[tab].list('session'), expected());
    }
    await nextTask();
    for (const store of [...tabs, await open(disk)]) assert.deepEqual(store.list('session'), expected());
  });
  return fc.assert(property, { seed: 2026, numRuns: 60 });
});
