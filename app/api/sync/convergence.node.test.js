import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { derivedId } from '#domain/ids.js';
import { isOnOffer, swapEdit } from '#domain/sync/keptTexts.js';
import { card, deck, entry, LineDropped, MINUTE, newAccount, session, step, syncInTurn } from './testing/world.js';

const DECK = deck({}, { id: derivedId('deck') });

/** The records that the devices fight over, with their fields of text, and one that is a number. */
const SLOTS = [
  { record: entry({ text: '' }), texts: ['text'], number: 'mood' },
  { record: session({ content: '' }), texts: ['content', 'notes'], number: 'depth' },
  { record: card(DECK), texts: ['meaning', 'reading'], number: 'intervalDays' },
  { record: DECK, texts: ['name'], number: 'extra' },
].map((slot, index) => ({
  ...slot,
  record: { ...slot.record, id: slot.record === DECK ? DECK.id : derivedId(index) },
}));

const YEAR = 525_600 * MINUTE;

const who = fc.nat(3);
const which = fc.nat(SLOTS.length - 1);
const action = (name, fields, weight) => ({ weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) });
const actions = fc.array(
  fc.oneof(
    action('type', { who, which, field: fc.nat(1) }, 8),
    action('setNumber', { who, which, number: fc.integer({ min: 1, max: 5 }) }, 3),
    action('openForm', { who, which }, 2),
    action('saveForm', { who, field: fc.nat(1) }, 2),
    action('useKeptText', { who }, 1),
    action('derive', { who, which }, 2),
    action('remove', { who, which }, 2),
    action('undo', { who }, 1),
    action('sync', { who }, 6),
    action('syncAndDrop', { who, request: fc.nat(2), arrives: fc.boolean() }, 4),
    action('syncAndFillDisk', { who, writes: fc.nat(6) }, 1),
    action('syncAllAtOnce', {}, 1),
    action('restart', { who }, 2),
    action('setClock', { who, skew: fc.constantFrom(0, 30_000, -90 * MINUTE, 24 * YEAR, -10 * YEAR) }, 2),
    action('wait', { minutes: fc.constantFrom(0.001, 0.5, 600) }, 4),
    action('backUp', {}, 1),
    action('restore', {}, 1),
  ),
  { minLength: 20, maxLength: 70, size: 'max' },
);

/** Three devices, the first with a second tab, and every version that the server has acknowledged to one of them. */
async function openWorld() {
  const account = await newAccount();
  const skews = [0, 0, 0];
  const devices = [];
  for (const owner of [0, 1, 2, 0]) {
    devices.push(await account.device({ skew: () => skews[owner], disk: devices[owner]?.disk }));
  }
  const acknowledged = [];
  async function reliable(name, send, [changes]) {
    const reply = await send();
    if (name === 'push') {
      assert.deepEqual(reply.rejected, []);
      // With no room to store its stamps, a device may send an edit again with others.
      if (devices.every(({ disk }) => disk.writesLeft === Infinity)) acknowledged.push(...changes);
    }
    return reply;
  }
  devices.forEach((device) => (device.around = reliable));
  return { account, skews, devices, reliable, acknowledged, undos: [], forms: [], written: [], replaced: new Set() };
}

const textsIn = (data) => Object.values(data.fields ?? data).filter((value) => /^Text \d+$/.test(value));

/** Saves new text over what the student has in front of them: the stored record, or a form that was `opened` earlier. */
function type(world, store, { record, texts }, field, opened) {
  const name = texts[field % texts.length];
  const shown = opened ?? store.get(record.id) ?? record;
  const text = `Text ${world.written.length}`;
  world.written.push(text);
  world.replaced.add(shown.data[name]);
  return store.save({ ...record, data: { ...shown.data, [name]: text }, opened });
}

const ACTIONS = {
  type: (world, { store }, { which, field }) => type(world, store, SLOTS[which], field),
  setNumber(_world, { store }, { which, number }) {
    const { record, number: name } = SLOTS[which];
    return store.get(record.id) && store.save({ ...record, data: { [name]: number } });
  },
  openForm(world, { store }, action) {
    world.forms[action.who] = { slot: SLOTS[action.which], opened: store.get(SLOTS[action.which].record.id) };
  },
  saveForm(world, { store }, action) {
    const { slot, opened } = world.forms[action.who] ?? {};
    return opened && type(world, store, slot, action.field, opened);
  },
  async useKeptText(_world, { store }) {
    const [kept] = store.list('keptText');
    const source = store.get(kept?.data.sourceId);
    if (!source || !isOnOffer(kept, source)) return;
    await store.save(swapEdit(kept, source));
    await store.remove(kept.id);
  },
  derive(_world, { store }, { which }) {
    const sourceId = SLOTS[which].record.id;
    return store.get(sourceId) && store.save(step({ sourceId }));
  },
  async remove(world, { store }, action) {
    const before = store.all();
    world.undos[action.who] = await store.remove(SLOTS[action.which].record.id);
    for (const { id, data } of before) if (!store.get(id)) textsIn(data).forEach((text) => world.replaced.add(text));
  },
  undo: (world, _device, action) => world.undos[action.who]?.(),
  sync: (_world, device) => device.sync(),
  syncAllAtOnce: (world) => Promise.all(world.devices.map((device) => device.sync())),
  async syncAndDrop(world, device, { request, arrives }) {
    let count = 0;
    device.around = async (name, send, args) => {
      if (count++ < request) return world.reliable(name, send, args);
      if (arrives) await send();
      throw new LineDropped();
    };
    await device.sync().catch((error) => assert.ok(error instanceof LineDropped, error));
    device.around = world.reliable;
  },
  async syncAndFillDisk(_world, device, { writes }) {
    device.disk.writesLeft = writes;
    await device.sync().catch((error) => assert.match(error.message, /disk is full/));
    device.disk.writesLeft = Infinity;
  },
  restart(world, device, action) {
    world.undos[action.who] = undefined;
    return device.restart();
  },
  setClock: (world, _device, action) => (world.skews[action.who % 3] = action.skew),
  wait: (world, _device, { minutes }) => world.account.wait(minutes),
  backUp: async (world) => (world.restore = await world.account.backUp()),
  async restore(world) {
    await world.restore?.();
  },
};

function checkWrites(world, final) {
  const byId = new Map(final.map((record) => [record.id, record]));
  for (const change of world.acknowledged) {
    const now = byId.get(change.id);
    assert.ok(now && now.updatedAt >= change.updatedAt, `${change.id} went back before an acknowledged write`);
    assert.ok(Date.parse(now.updatedAt) <= world.account.now() + MINUTE, 'a stamp is in the future');
  }
  for (const { type, data } of final) {
    assert.ok(type === 'keptText' || !byId.get(data.sourceId)?.deleted, 'a record outlived its source');
  }
}

function checkTexts(world, final) {
  const left = new Set(final.flatMap(({ data }) => textsIn(data)));
  const gone = world.written.filter((text) => !left.has(text) && !world.replaced.has(text));
  assert.deepEqual(gone, [], 'text is gone that nobody had seen and replaced or deleted');
}

/** Carries out a plan, syncs until all agree, and gives the world and what the server then holds. */
async function run(plan) {
  const world = await openWorld();
  for (const action of plan) {
    const device = world.devices[action.who];
    // A tab has caught up with the other before the student acts on what it shows.
    await device?.store.table.commit(() => undefined);
    await ACTIONS[action.name](world, device, action);
  }
  await syncInTurn(...world.devices, ...world.devices);
  const final = await world.account.onServer();
  for (const device of world.devices) assert.deepEqual((await device.restart()).contents(), final);
  return { world, final };
}

const SETTINGS = { seed: Number(process.env.SEED ?? 20260302), numRuns: Number(process.env.RUNS ?? 30) };

test('whatever fails, three devices agree, and every text is shown, kept, or removed by someone who had seen it', () => {
  const property = fc.asyncProperty(actions, async (plan) => {
    const { world, final } = await run(plan);
    checkWrites(world, final);
    checkTexts(world, final);
  });
  return fc.assert(property, SETTINGS);
});

test('a student who works on one device is never offered a kept text, whatever the others send again', () => {
  const isTyping = ({ name }) => ['type', 'setNumber', 'remove', 'undo'].includes(name);
  const onOneDevice = actions.map((plan) =>
    plan
      .filter(({ name }) => !['saveForm', 'syncAndFillDisk'].includes(name))
      // The card is left out, as one that is saved into a deleted deck is rightly kept.
      .map((action) => (isTyping(action) ? { ...action, who: 0, which: action.which % 2 } : action)),
  );
  const property = fc.asyncProperty(onOneDevice, async (plan) => {
    const { final } = await run(plan);
    assert.deepEqual(
      final.filter(({ type }) => type === 'keptText'),
      [],
    );
  });
  return fc.assert(property, SETTINGS);
});
