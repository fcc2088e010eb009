import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { derivedId } from '#domain/ids.js';
import { at, card, change, deck, deleted, entry, keptOn, pullAll, session, sharing } from './testing/world.js';

const TEXTS = { mood: ['text'], session: ['content', 'notes'] };
const baseOf = ({ type, data }) => TEXTS[type] && derivedId(...TEXTS[type].map((field) => data[field] ?? ''));

/** What version 1.0 of the app says on the wire: whole records, with its `device` and a hash of the text it began from. */
async function oldApp({ user, now }) {
  const device = randomUUID();
  const held = new Map();
  async function send(record, fields) {
    const { type, id } = record;
    const sent = { type, id, updatedAt: new Date(now()).toISOString(), ...fields };
    const base = held.has(id) ? baseOf(held.get(id)) : undefined;
    const { body } = await user.post('/sync', { changes: [{ ...sent, device, base }] });
    assert.deepEqual(body.rejected, []);
    held.set(id, sent);
  }
  const app = {
    held,
    pull: async () => (await pullAll(user)).forEach((record) => held.set(record.id, record)),
    save: (record, data) => send(record, { data: { ...(held.get(record.id) ?? record).data, ...data } }),
    remove: (record) => send(record, { deleted: true, data: {} }),
  };
  await app.pull();
  return app;
}

async function bothApps(records) {
  const { account, one } = await sharing(records);
  const step = async (work) => {
    await work;
    await one.sync();
    account.wait(1);
  };
  return { account, one, old: await oldApp(account), step };
}

test('the old app is sent records as it knows them, and its edits leave new fields and types whole', async () => {
  const shared = session({ thoughts: 'A quote', pausedSec: 60 });
  const goal = { type: 'goal', id: randomUUID(), data: { title: 'Finals', date: '2026-06-01' } };
  const { one, old, step } = await bothApps([shared, goal]);
  await step(change(one, shared, { notes: 'New' }));
  await old.pull();
  assert.deepEqual(Object.keys(old.held.get(shared.id)), ['type', 'id', 'updatedAt', 'data']);

  await step(old.save(shared, { notes: 'Old' }));
  await step(old.save(shared, { notes: 'Old again' }));
  assert.deepEqual(one.store.get(shared.id).data, { ...shared.data, notes: 'Old again' });
  assert.deepEqual([one.store.get(goal.id).data, keptOn(one)], [goal.data, []]);
});

for (const order of ['before', 'after']) {
  test(`an edit of new fields holds when it arrives ${order} the old app’s later edit of the record`, async () => {
    const shared = session({ thoughts: 'A quote' });
    const added = { thoughts: 'Another', pausedSec: 60 };
    const { account, one, old, step } = await bothApps(shared);
    await change(one, shared, added);
    if (order === 'before') await one.sync();
    account.wait(1);
    await step(old.save(shared, { notes: 'Old' }));
    assert.deepEqual([one.store.get(shared.id).data, keptOn(one)], [{ ...shared.data, ...added, notes: 'Old' }, []]);
  });
}

test('the old app’s edit holds for a field that moves together with a new one', async () => {
  const shared = session({ fromPage: 10, page: 20, pausedSec: 60 });
  const { one, old, step } = await bothApps(shared);
  await step(old.save(shared, { page: 30, durationSec: 600 }));
  assert.deepEqual(one.store.get(shared.id).data, { ...shared.data, page: 30, durationSec: 600 });
});

for (const [name, shared, text, edit] of [
  ['an entry', entry(), { text: 'Unseen' }, { mood: 1 }],
  ['a card', card({ id: randomUUID() }), { meaning: 'Unseen' }, { intervalDays: 3 }],
]) {
  test(`text that the old app overwrites unseen in ${name} is kept`, async () => {
    const { one, old, step } = await bothApps(shared);
    await step(change(one, shared, text));
    await step(old.save(shared, edit));
    assert.deepEqual([one.store.get(shared.id).data, keptOn(one)], [{ ...shared.data, ...edit }, [text]]);
  });
}

test('the old app’s text that loses to a delete is kept, and text that it saw and deleted is not', async () => {
  const [first, second] = [entry(), entry()];
  const { account, one, old, step } = await bothApps([first, second]);
  await old.save(first, { text: 'From the old app' });
  account.wait(1);
  await step(one.store.remove(first.id));
  await step(old.remove(second));
  assert.deepEqual([one.store.list('mood'), keptOn(one)], [[], [{ text: 'From the old app' }]]);
});

test('a card that the old app adds to a deleted deck is kept, and one that it only answers is not', async () => {
  const shared = deck();
  const answered = card(shared);
  const { one, old, step } = await bothApps([shared, answered]);
  await step(one.store.remove(shared.id));
  await step(old.save(answered, { intervalDays: 3 }));
  await step(old.save(card(shared, { term: 'candid' })));
  assert.deepEqual([one.store.list('card'), keptOn(one)], [[], [{ term: 'candid', meaning: 'cheap' }]]);
});

test('a client that says nothing of itself writes whole records, keeps no text, and deletes kept texts with theirs', async () => {
  const shared = session();
  const { account, one, step } = await bothApps(shared);
  const push = (record) => account.user.post('/sync', { changes: [record] });
  await step(change(one, shared, { notes: 'Replaced' }));
  await step(push({ ...shared, updatedAt: at(2) }));
  assert.deepEqual(one.store.all(), [{ ...shared, updatedAt: at(2) }]);

  await step(one.store.save({ ...shared, data: { content: 'Unseen' }, opened: null }));
  assert.equal(keptOn(one).length, 1);
  await step(push(deleted(shared, 4)));
  assert.deepEqual(one.store.all(), []);
});
