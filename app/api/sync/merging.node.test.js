import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { indexSubjects, mergeChanges, subjectChanges } from '#domain/subjects.js';
import { revivalEdit, swapEdit } from '#domain/sync/keptTexts.js';
import { at, card, change, deck, editedOnBoth, entry, keptOn, session, sharing, syncInTurn } from './testing/world.js';

const record = (type, data) => ({ type, id: randomUUID(), data });
const ofBoth = ({ one, two }, read) => [one, two].map(read);

const plan = { title: 'Exam', subjectId: randomUUID(), weeklyTargetMin: 60, endDate: '2026-06-01', status: 'active' };
const good = { intervalDays: 3, dueAt: at(4320) };
const choices = { sourceId: randomUUID(), choices: { 4: 'accepted' } };

const DIFFERENT_FIELDS = {
  'a card’s meaning and its answer': [card({ id: randomUUID() }), { meaning: 'thrifty' }, good],
  'a plan’s title and its minutes': [record('plan', plan), { title: 'Finals' }, { weeklyTargetMin: 90 }],
  'a session’s note and its duration': [session(), { notes: 'Ask about 7' }, { durationSec: 600 }],
  'a cleared field and another': [session(), { content: '' }, { depth: 1 }],
  'choices on different corrections': [
    record('essayChoices', choices),
    { choices: { 9: 'accepted' } },
    { choices: { 4: 'accepted', 20: 'dismissed' } },
    { choices: { 9: 'accepted', 20: 'dismissed' } },
  ],
};

for (const [first, second] of [
  ['one', 'two'],
  ['two', 'one'],
]) {
  const syncAll = (devices) => syncInTurn(...[first, second, first].map((name) => devices[name]));

  for (const [name, [shared, earlier, later, both]] of Object.entries(DIFFERENT_FIELDS)) {
    test(`edits of ${name} both hold when device ${first} syncs first`, async () => {
      const devices = await editedOnBoth(shared, earlier, later);
      await syncAll(devices);
      const data = { ...shared.data, ...(both ?? { ...earlier, ...later }) };
      assert.deepEqual(
        ofBoth(devices, ({ store }) => store.all().map((each) => each.data)),
        [[data], [data]],
      );
    });
  }

  test(`an entry that grew offline stays deleted, and is offered back, when device ${first} syncs first`, async () => {
    const [stub, text] = [entry({ text: 'Today' }), 'Today was long. '.repeat(112)];
    const devices = await sharing(stub);
    await change(devices.one, stub, { text });
    devices.account.wait(1);
    await devices.two.store.remove(stub.id);
    await syncAll(devices);
    assert.deepEqual(
      ofBoth(devices, ({ store }) => store.get(stub.id)),
      [undefined, undefined],
    );
    assert.deepEqual(ofBoth(devices, keptOn), [[{ text }], [{ text }]]);
    const revived = await devices.two.store.save(revivalEdit(devices.two.store.list('keptText')[0]));
    assert.deepEqual(revived.data, { ...stub.data, text });
  });

  test(`only the unseen card of a deleted deck is offered back when device ${first} syncs first`, async () => {
    const shared = deck();
    const answered = card(shared);
    const devices = await sharing([shared, answered]);
    await devices.two.store.remove(shared.id);
    devices.account.wait(1);
    await devices.one.store.save(card(shared, { term: 'candid', meaning: 'frank' }));
    await change(devices.one, answered, good);
    await syncAll(devices);
    assert.deepEqual(
      ofBoth(devices, ({ store }) => store.all().length),
      [1, 1],
    );
    assert.deepEqual(keptOn(devices.two), [{ term: 'candid', meaning: 'frank' }]);
  });

  test(`a merged subject stays merged when its target is renamed offline and device ${first} syncs first`, async () => {
    const devices = await sharing(['Reading', 'Exam prep'].map((name) => record('subject', { name })));
    const subjectsOn = ({ store }) => indexSubjects(store.list('subject'));
    const { named } = subjectsOn(devices.one);
    await devices.one.store.save(mergeChanges(named('Reading'), named('Exam prep')));
    await devices.two.store.save(subjectChanges(named('Exam prep'), { name: 'Finals' }));
    await syncAll(devices);
    const shown = (device) => subjectsOn(device).all.map(({ name, ids }) => [name, ids.length]);
    assert.deepEqual(ofBoth(devices, shown), [[['Finals', 2]], [['Finals', 2]]]);
  });
}

test('a card’s schedule comes whole from its latest answer', async () => {
  const shared = card({ id: randomUUID() });
  const { one, two } = await editedOnBoth(shared, { ease: 2.3, dueAt: at(1440) }, good);
  await syncInTurn(one, two, one);
  assert.deepEqual(one.store.get(shared.id).data, { ...shared.data, ...good });
});

test('each field goes by the time of its own edit, not of the last edit of its record', async () => {
  const shared = session();
  const { account, one, two } = await editedOnBoth(shared, { durationSec: 600 }, { durationSec: 900 });
  account.wait(1);
  await change(one, shared, { depth: 1 });
  await syncInTurn(two, one);
  assert.deepEqual(one.store.get(shared.id).data, { ...shared.data, durationSec: 900, depth: 1 });
});

test('two edits that would together be invalid leave the later one whole', async () => {
  const shared = entry();
  const { one, two } = await editedOnBoth(shared, { text: '' }, { mood: null });
  await syncInTurn(one, two, one);
  assert.deepEqual(one.store.get(shared.id).data, { ...shared.data, mood: null });
});

test('an acknowledged field that a restore lost holds beside one that another device syncs first', async () => {
  const review = record('review', { date: '2026-03-02', wentWell: '', improve: '' });
  const { account, one, two } = await sharing(review);
  const restore = await account.backUp();
  await change(one, review, { wentWell: 'Algebra' });
  await one.sync();
  account.wait(1);
  await change(two, review, { improve: 'Sleep' });
  await restore();
  await syncInTurn(two, one, two);
  assert.deepEqual(
    two.store.all().map(({ data }) => data),
    [{ date: '2026-03-02', wentWell: 'Algebra', improve: 'Sleep' }],
  );
});

test('using a kept text swaps the two', async () => {
  const shared = entry();
  const { one, two } = await editedOnBoth(shared, { text: 'On the train' }, { text: 'At home' });
  await syncInTurn(one, two);
  const [kept] = two.store.list('keptText');
  await two.store.save(swapEdit(kept, two.store.get(shared.id)));
  await two.store.remove(kept.id);
  await syncInTurn(two, one);
  assert.deepEqual([one.store.get(shared.id).data.text, keptOn(one)], ['On the train', [{ text: 'At home' }]]);
});

test('a form that was left open writes back no field that it did not change', async () => {
  const shared = card({ id: randomUUID() });
  const { one, two } = await sharing(shared);
  const opened = one.store.get(shared.id);
  await change(two, shared, { meaning: 'thrifty', ...good });
  await syncInTurn(two, one);
  await one.store.save({ ...opened, data: { ...opened.data, reading: null, term: 'Frugal' }, opened });
  await syncInTurn(one, two);
  assert.deepEqual(
    two.store.all().map(({ data }) => data),
    [{ ...shared.data, ...good, meaning: 'thrifty', term: 'Frugal' }],
  );
});

test('deleting from a form keeps the text that arrived behind it', async () => {
  const shared = entry();
  const { one, two } = await sharing(shared);
  const opened = one.store.get(shared.id);
  await change(two, shared, { text: 'Much more' });
  await syncInTurn(two, one);
  await one.store.remove(shared.id, { opened });
  await syncInTurn(one, two);
  assert.deepEqual([two.store.get(shared.id), keptOn(two)], [undefined, [{ text: 'Much more' }]]);
});

test('a deck of more cards than one push holds is deleted with no text left', async () => {
  const shared = { ...deck(), id: '00000000-0000-4000-8000-000000000000' };
  const { account, one } = await sharing([shared, ...times(1100, () => card(shared))]);
  await one.store.remove(shared.id);
  await one.sync();
  assert.ok((await account.onServer()).every(({ type, deleted }) => deleted && type !== 'keptText'));
});

test('a review that is deleted and written again offline keeps nothing of the old one', async () => {
  const review = record('review', { date: '2026-03-02', wentWell: 'Algebra', improve: 'Sleep' });
  const { one, two } = await sharing(review);
  await one.store.remove(review.id);
  await change(one, review, { date: '2026-03-02', wentWell: 'Rest' });
  await syncInTurn(one, two);
  assert.deepEqual(
    two.store.all().map(({ data }) => data),
    [{ date: '2026-03-02', wentWell: 'Rest' }],
  );
});
