import times from 'lodash/times.js';
import { at, entry, session } from '../../../server/sync/testing/records';
import { closeRecords, openRecords, records } from './index';
import { memoryDevice, memoryStorage } from './testing/memoryStorage';

const sessions = times(3000, (index) => session({ startAt: at(index * 60) }));
const secret = entry({ text: 'A secret' });

/** A large store whose preview is written. */
async function largeDevice() {
  const device = memoryDevice();
  const table = await openRecords(memoryStorage(device));
  await records.save([...sessions, secret]);
  await table.refreshPreview();
  return device;
}

/** Opens a store that reads no bucket until `proceed` is called. */
async function openSlowly(device) {
  const storage = memoryStorage(device);
  let proceed;
  const allowed = new Promise((resolve) => (proceed = resolve));
  let count = 0;
  const transact = (work) => (count++ ? allowed.then(() => storage.transact(work)) : storage.transact(work));
  return { table: await openRecords({ ...storage, transact }), proceed };
}

afterEach(closeRecords);

test('a large store shows its newest records before the rest, and a save made meanwhile waits for them', async () => {
  const { proceed } = await openSlowly(await largeDevice());
  const early = records.list('session');
  expect(early.length).toBeGreaterThan(150);
  expect(early.map(({ id }) => id)).toEqual(sessions.slice(-early.length).map(({ id }) => id));
  expect(records.all).toThrow(/still loading/);

  const saving = records.save({ ...sessions[0], data: { depth: 1 } });
  proceed();
  expect((await saving).data).toEqual({ ...sessions[0].data, depth: 1 });
  expect(records.list('session').map(({ id }) => id)).toEqual(sessions.map(({ id }) => id));
});

test('deleted text leaves the preview in the same write', async () => {
  const device = await largeDevice();
  expect(device.values.get('preview')).toContain('A secret');
  await records.remove(secret.id);
  expect([...device.values.values()].join()).not.toContain('A secret');
});

test.each([
  ['out of date', (text) => text],
  ['cut short', (text) => text.slice(0, 999)],
])('a preview that is %s is passed over', async (_name, damage) => {
  const device = await largeDevice();
  const preview = device.values.get('preview');
  await records.remove(secret.id);
  await closeRecords();
  device.values.set('preview', damage(preview));
  await openRecords(memoryStorage(device));
  expect([records.get(secret.id), records.all().length]).toEqual([undefined, 3000]);
});
