import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { LIMITS } from '#domain/sync/limits.js';
import { syncRequests } from './requests.js';
import * as world from './testing/world.js';

const { at, change, entry, LineDropped, losePushReplies, MINUTE, newAccount, NOON, session, step, syncInTurn } = world;

async function twoDevices(first) {
  const account = await newAccount();
  return { account, one: await account.device(first), two: await account.device() };
}

test('a session saved offline survives a restart and reaches a second device', async () => {
  const { one, two } = await twoDevices();
  const saved = await one.store.save(session());
  await one.restart();
  await syncInTurn(one, two);
  assert.deepEqual(two.store.list('session'), [saved]);
  assert.equal(one.store.table.waiting.size, 0);
});

test('an offline edit at 10:00 does not revive a record deleted at 10:05', async () => {
  const { account, one, two } = await twoDevices();
  const record = await one.store.save(entry());
  await syncInTurn(one, two);
  account.wait(1);
  await change(one, record, { text: 'Edited offline' });
  account.wait(5);
  await two.store.remove(record.id);
  await two.sync();
  account.wait(60);
  await syncInTurn(one, two);
  assert.deepEqual([one.store.list('mood'), two.store.list('mood')], [[], []]);
  assert.ok(one.store.knows(record.id));
});

test('a device that thinks it is 2050 loses to an edit made a minute later', async () => {
  const { account, one, two } = await twoDevices({ skew: () => Date.parse('2050-01-01') - NOON });
  const record = await one.store.save(session());
  await syncInTurn(one, two);
  assert.equal(two.store.get(record.id).updatedAt, at(0));
  account.wait(1);
  await change(two, record, { depth: 5 });
  await syncInTurn(two, one);
  assert.deepEqual(
    [one, two].map(({ store }) => store.get(record.id).data.depth),
    [5, 5],
  );
});

test('a clock that is set while a request is out does not spoil the stamp', async () => {
  let skew = 0;
  const { account, one } = await twoDevices({ skew: () => skew });
  await one.store.save(session());
  account.wait(10);
  const jumps = [600 * MINUTE, 0];
  one.around = (_name, send) => send().finally(() => (skew = jumps.shift() ?? 0));
  await one.sync();
  assert.equal((await account.onServer())[0].updatedAt, at(0));
});

test('an edit whose reply was lost keeps its stamp, so it cannot beat a later one', async () => {
  const { account, one, two } = await twoDevices();
  const record = await one.store.save(entry());
  one.around = losePushReplies;
  await assert.rejects(one.sync(), LineDropped);
  account.wait(1);
  await two.sync();
  await change(two, record, { text: 'Later' });
  await two.sync();
  account.wait(1);
  one.around = (_name, send) => send();
  await one.sync();
  assert.deepEqual(
    one.store.all().map(({ data }) => data.text),
    ['Later'],
  );
});

test('an edit made while its record is being sent is sent too', async () => {
  const { account, one } = await twoDevices();
  const record = await one.store.save(session());
  const edits = [{ depth: 5 }];
  one.around = async (name, send) => {
    if (name === 'push' && edits.length) await change(one, record, edits.pop());
    return send();
  };
  await one.sync();
  assert.equal((await account.onServer())[0].data.depth, 5);
});

test('a long queue goes in batches, by count and by size', async () => {
  const { one, two } = await twoDevices();
  const large = times(36, () => step({ extra: 'あ'.repeat(80_000) }));
  const batches = [];
  one.around = (name, send, [changes]) => {
    if (name === 'push') batches.push(changes);
    return send();
  };
  for (const records of [times(1100, () => step()), large]) await one.store.save(records).then(one.sync);
  await two.sync();
  assert.equal(batches[0].length, LIMITS.pushRecords);
  assert.ok(batches.every((changes) => Buffer.byteLength(JSON.stringify(changes)) < 1e6));
  assert.equal(batches.flat().length, 1136);
  assert.deepEqual(two.contents(), one.contents());
});

test('fields and types from a later version survive an edit and a restart', async () => {
  const { account, one } = await twoDevices();
  const record = session({ tags: ['exam'] });
  await account.user.post('/sync', { changes: [record] });
  const future = { ...step(), type: 'audiobook' };
  one.around = async (name, send) => {
    const reply = await send();
    return name === 'pull' ? { ...reply, changes: [...reply.changes, future] } : reply;
  };
  await one.sync();
  await change(one, record, { depth: 1 });
  await (await one.restart()).sync();
  assert.deepEqual((await account.onServer())[0].data, { ...record.data, depth: 1 });
  assert.deepEqual(one.store.get(future.id), future);
});

test('a rejected record stays, marked, while the rest goes on; an edit sends it again', async () => {
  const { account, one, two } = await twoDevices();
  const old = await one.store.save(session());
  await one.sync();
  const setLive = (live) =>
    world.server.db.updateTable('sync_heads').set({ live }).where('user_id', '=', account.user.user.id).execute();
  await setLive(LIMITS.liveRecords);
  const extra = await one.store.save(session());
  await change(one, old, { depth: 1 });
  await syncInTurn(one, two);
  await one.restart();
  assert.equal(one.store.get(extra.id).rejected, 'An account holds at most 500,000 records.');
  assert.deepEqual(
    two.store.all().map(({ data }) => data.depth),
    [1],
  );

  await one.store.remove(old.id);
  await one.sync();
  await change(one, extra, {});
  await syncInTurn(one, two);
  assert.equal(one.store.get(extra.id).rejected, undefined);
  assert.deepEqual(two.contents(), one.contents());
});

test('undoing a delete that has synced brings back what was made from the record, across batches', async () => {
  const { one, two } = await twoDevices();
  const source = entry();
  await one.store.save([...times(1001, () => step({ sourceId: source.id })), source]);
  const undo = await one.store.remove(source.id);
  await syncInTurn(one, two);
  assert.equal(two.store.all().length, 0);
  await undo();
  await syncInTurn(one, two);
  assert.deepEqual([one.store.all().length, two.store.all().length], [1002, 1002]);
});

test('two tabs that edit and sync at once lose nothing', async () => {
  const { account, one } = await twoDevices();
  const tab = await account.device({ disk: one.disk });
  const work = async (device) => {
    for (let round = 0; round < 15; round++) await Promise.all([device.store.save(session()), device.sync()]);
    await device.sync();
  };
  await Promise.all([work(one), work(tab)]);
  assert.equal((await account.onServer()).length, 30);
  assert.deepEqual((await tab.restart()).contents(), await account.onServer());
});

test('two tabs that push and pull many pages at once, with a line that drops, end with all of them', async () => {
  const { account, one, two } = await twoDevices();
  const tab = await account.device({ disk: one.disk });
  await Promise.all([one, two].map((device) => device.store.save(times(2500, () => step()))));
  await two.sync();
  let count = 0;
  one.around = (_name, send) => send().then((reply) => (++count % 3 ? reply : Promise.reject(new LineDropped())));
  const keepTrying = () =>
    one.sync().catch((error) => (error instanceof LineDropped ? keepTrying() : Promise.reject(error)));
  await Promise.all([keepTrying(), tab.sync()]);
  const all = await account.onServer();
  assert.equal(all.length, 5000);
  assert.deepEqual((await one.restart()).contents(), all);
});

test('the page of a Wi-Fi sign-in is not taken for a reply', async () => {
  const page = async () => ({ data: '<html>Welcome</html>' });
  await assert.rejects(syncRequests({ post: page }).push([]), /did not come from the sync server/);
  await assert.rejects(syncRequests({ get: page }).pull(), /did not come from the sync server/);
});
