import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  change,
  editedOnBoth,
  entry,
  keptOn,
  LineDropped,
  losePushReplies,
  newAccount,
  session,
  syncInTurn,
} from './testing/world.js';

for (const order of [
  ['one', 'two'],
  ['two', 'one'],
]) {
  test(`the losing text is kept on both devices when device ${order[0]} reconnects first`, async () => {
    const record = entry();
    const devices = await editedOnBoth(record, { text: 'On the train' }, { text: 'At home' });
    await syncInTurn(...[...order, ...order].map((name) => devices[name]));
    for (const device of [devices.one, devices.two]) {
      assert.equal(device.store.get(record.id).data.text, 'At home');
      assert.deepEqual(keptOn(device), [{ text: 'On the train' }]);
    }
  });

  test(`nothing is kept of a losing edit that left the text alone (device ${order[0]} first)`, async () => {
    const devices = await editedOnBoth(session(), { depth: 1 }, { content: 'Chapter 4' });
    await syncInTurn(...[...order, ...order].map((name) => devices[name]));
    assert.deepEqual(keptOn(devices.one), []);
  });
}

test('a later edit of the depth alone leaves the notes', async () => {
  const { one, two } = await editedOnBoth(session(), { notes: 'Ask about 7' }, { depth: 1 });
  await syncInTurn(one, two);
  assert.deepEqual(
    [two.store.list('session')[0].data, keptOn(two)],
    [session({ notes: 'Ask about 7', depth: 1 }).data, []],
  );
});

test('edits that follow each other keep nothing', async () => {
  const account = await newAccount();
  const [one, two] = [await account.device(), await account.device()];
  const record = await one.store.save(entry());
  for (const [index, device] of [one, one, two, one].entries()) {
    await device.sync();
    await change(device, record, { text: `Version ${index}` });
    await device.sync();
  }
  assert.deepEqual(keptOn(one), []);
});

test('text that arrives while a form is open is kept when the form is saved', async () => {
  const account = await newAccount();
  const [one, two] = [await account.device(), await account.device()];
  const opened = await one.store.save(entry());
  await syncInTurn(one, two);
  await change(two, opened, { text: 'From the tablet' });
  await syncInTurn(two, one);
  await one.store.save({ ...opened, data: { text: 'From the form' }, opened });
  await one.sync();
  assert.deepEqual(keptOn(one), [{ text: 'From the tablet' }]);
});

test('a form that leaves alone the text that arrived meanwhile keeps nothing', async () => {
  const account = await newAccount();
  const [one, two] = [await account.device(), await account.device()];
  const opened = await one.store.save(session());
  await syncInTurn(one, two);
  await change(two, opened, { notes: 'From the tablet' });
  await syncInTurn(two, one);
  await one.store.save({ ...opened, data: { content: 'From the form' }, opened });
  await one.sync();
  assert.deepEqual([one.store.get(opened.id).data.notes, keptOn(one)], ['From the tablet', []]);
});

test('one record made on two devices, as a day’s review is, has what each wrote, and keeps the losing text', async () => {
  const account = await newAccount();
  const [one, two] = [await account.device(), await account.device()];
  const review = { type: 'review', id: entry().id };
  await change(one, review, { date: '2026-03-02', wentWell: 'Algebra', improve: 'Focus' });
  account.wait(1);
  await change(two, review, { date: '2026-03-02', wentWell: '', improve: 'Sleep' });
  await syncInTurn(one, two);
  assert.deepEqual(two.store.get(review.id).data, { date: '2026-03-02', wentWell: 'Algebra', improve: 'Sleep' });
  assert.deepEqual(keptOn(two), [{ improve: 'Focus' }]);
});

test('a kept text is offered once however often its change is sent, and goes when a device that has it deletes its record', async () => {
  const record = entry();
  const { one, two } = await editedOnBoth(record, { text: 'Lost' }, { text: 'Won' });
  await two.sync();
  one.around = losePushReplies;
  await assert.rejects(one.sync(), LineDropped);
  one.around = (_name, send) => send();
  await one.sync();
  assert.equal(keptOn(one).length, 1);
  await two.sync();
  await two.store.remove(record.id);
  await syncInTurn(two, one);
  assert.deepEqual(one.store.all(), []);
});

test('a form that was opened before its record existed saves, and the text that came first is kept', async () => {
  const account = await newAccount();
  const [one, two] = [await account.device(), await account.device()];
  const theirs = await two.store.save(entry());
  await syncInTurn(two, one);
  account.wait(1);
  await one.store.save({ ...theirs, data: { text: 'From the form' }, opened: null });
  await syncInTurn(one);
  assert.deepEqual([one.store.get(theirs.id).data.text, keptOn(one)], ['From the form', [{ text: theirs.data.text }]]);
});
