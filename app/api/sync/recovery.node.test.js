import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { writeRecord } from '../../../server/sync/index.js';
import { change, entry, newAccount, server, session, step, syncInTurn } from './testing/world.js';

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
