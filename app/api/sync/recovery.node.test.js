import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { StorageError } from '../../stores/records/table.js';
import { writeRecord } from '../../../server/sync/index.js';
import { change, entry, newAccount, server, session, sharing, step, syncInTurn } from './testing/world.js';

test('after a restore a device sends again what was lost, stamps unchanged, even once the counter has caught up', async () => {
  const account = await newAccount();
  const [one, two] = [await account.device(), await account.device()];
  const [edited, removed] = await one.store.save([session(), entry()]);
  await syncInTurn(one, two);
  const restore = await account.backUp();
  account.wait(1);
  await change(one, edited, { depth: 5 });
  await one.store.remove(removed.id);
  await one.store.save(session());
  await one.sync();
  const before = one.contents();

  await restore();
  account.wait(60);
  const others = await two.store.save(times(3, () => step()));
  await syncInTurn(two, one, two);
  const isOld = ({ id }) => !others.some((other) => other.id === id);
  assert.deepEqual((await account.onServer()).filter(isOld), before);
  assert.deepEqual([one.contents(), two.contents()], [await account.onServer(), await account.onServer()]);
});

test('a restore between a pull and a push is noticed by the push', async () => {
  const account = await newAccount();
  const one = await account.device();
  const restores = [await account.backUp()];
  await one.store.save(session());
  await one.sync();
  await one.store.save(session());
  one.around = async (name, send) => {
    if (name === 'push') await restores.pop()?.();
    return send();
  };
  await one.sync();
  assert.equal((await account.onServer()).length, 2);
});

test('a result that reached the device only in its reply outlives a restore', async () => {
  const account = await newAccount();
  const one = await account.device();
  await one.sync();
  const restore = await account.backUp();
  const result = await server.db
    .transaction()
    .execute((trx) => writeRecord(trx, account.user.user.id, step(), account.now()));
  await one.store.receive([result]);
  await restore();
  await one.sync();
  assert.deepEqual(await account.onServer(), [result]);
});

for (const [name, damage] of Object.entries({
  'cut short': (text) => text.slice(0, 999),
  emptied: () => '',
  'of another shape': () => '[1]',
})) {
  test(`a bucket that is ${name} is set aside, untouched, and its records are pulled again`, async () => {
    const account = await newAccount();
    const one = await account.device();
    await one.store.save(times(600, () => session()));
    await one.sync();
    const unsent = await one.store.save(session());
    const [key] = JSON.parse(one.disk.values.get('head')).buckets.map(String);
    const damaged = damage(one.disk.values.get(key));
    one.disk.values.set(key, damaged);

    await one.restart();
    assert.ok(one.store.all().length < 601 && one.store.get(unsent.id));
    await one.store.save(session());
    await (await one.restart()).sync();
    assert.equal((await one.restart()).store.all().length, 602);
    assert.deepEqual(one.contents(), await account.onServer());
    assert.equal(one.disk.values.get(key), damaged);
  });
}

test('a damaged head loses nothing, not even what was unsent', async () => {
  const account = await newAccount();
  const one = await account.device();
  await one.store.save(times(300, () => session()));
  await one.sync();
  await one.store.save(session());
  one.disk.values.set('head', '{"buck');
  assert.equal((await one.restart()).store.all().length, 301);
  await one.sync();
  assert.deepEqual(one.contents(), await account.onServer());
});

for (const [name, damage, readable] of [
  ['whose last byte is cut', (text) => text.slice(0, -1), 12],
  ['that is cut inside its last entry', (text) => text.slice(0, -90), 11],
  ['with zeros in its middle', (text) => text.replace('Entry 5', '\0\0\0'), 11],
]) {
  test(`the unsent entries of a bucket ${name} come back and are sent, and the student is told`, async () => {
    const account = await newAccount();
    const one = await account.device();
    await one.store.save(times(12, (index) => entry({ text: `Entry ${index}: {"record":{"type":` })));
    const [key] = JSON.parse(one.disk.values.get('head')).buckets.map(String);
    one.disk.values.set(key, damage(one.disk.values.get(key)));

    assert.equal((await one.restart()).store.list('mood').length, readable);
    await one.sync();
    assert.equal((await account.onServer()).length, readable);
    assert.ok((await one.restart()).store.isDamaged());
    await one.store.dismissDamage();
    assert.deepEqual([(await one.restart()).store.isDamaged(), one.store.all().length], [false, readable]);
  });
}

test('a device whose storage fills during a pull says so, uploads once, and catches up when there is room', async () => {
  const shared = entry();
  const { account, one, two } = await sharing(shared);
  await two.store.save(times(1500, () => step()));
  await two.sync();
  await change(one, shared, { text: 'Saved just in time' });
  let pushes = 0;
  one.around = (name, send) => send().finally(() => (pushes += Number(name === 'push')));

  one.disk.writesLeft = 0;
  await assert.rejects(one.sync(), StorageError);
  await assert.rejects(one.sync(), StorageError);
  await two.sync();
  assert.deepEqual([two.store.get(shared.id).data.text, pushes], ['Saved just in time', 1]);

  one.disk.writesLeft = Infinity;
  await change(one, shared, { text: 'And more' });
  await one.sync();
  assert.deepEqual([one.store.all().length, one.contents()], [1501, await account.onServer()]);
});

test('a long pull that is cut off remembers how far it came, also after a restart', async () => {
  const account = await newAccount();
  const [one, two] = [await account.device(), await account.device()];
  await two.store.save(times(2500, () => step()));
  await two.sync();
  const seen = [];
  one.store.table.subscribe(() => seen.push(one.store.table.state().progress));
  one.around = (_name, send) => send().then((reply) => (reply.more ? reply : Promise.reject(new Error('Offline'))));
  await assert.rejects(one.sync(), /Offline/);
  await one.store.table.ready();
  assert.deepEqual([seen, (await one.restart()).store.table.state().progress], [[0.4, 0.8], 0.8]);
  one.around = (_name, send) => send();
  await one.sync();
  assert.equal(one.store.table.state().progress, undefined);
});
