import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import times from 'lodash/times.js';
import { derivedId } from '#domain/ids.js';
import { entry, LineDropped, MINUTE, newAccount, step, syncInTurn } from './testing/world.js';

const ENTRY_IDS = times(3, (index) => derivedId('entry', index));
const YEAR = 525_600 * MINUTE;

const who = fc.nat(3);
const which = fc.constantFrom(...ENTRY_IDS);
const action = (name, fields, weight) => ({ weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) });
const actions = fc.array(
  fc.oneof(
    action('edit', { who, which }, 8),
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
      acknowledged.push(...changes);
    }
    return reply;
  }
  devices.forEach((device) => (device.around = reliable));
  return { account, skews, devices, reliable, acknowledged, undos: [], written: 0 };
}

const ACTIONS = {
  edit: (world, { store }, { which: id }) => store.save(entry({ text: `Text ${world.written++}` }, { id })),
  derive: (_world, { store }, { which: sourceId }) => store.get(sourceId) && store.save(step({ sourceId })),
  remove: async (world, { store }, action) => (world.undos[action.who] = await store.remove(action.which)),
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

function checkNothingLost(world, final) {
  const byId = new Map(final.map((record) => [record.id, record]));
  for (const change of world.acknowledged) {
    const now = byId.get(change.id);
    assert.ok(now && now.updatedAt >= change.updatedAt, `${change.id} went back before an acknowledged write`);
    assert.ok(Date.parse(now.updatedAt) <= world.account.now() + MINUTE, 'a stamp is in the future');
  }
  for (const { data } of final) assert.ok(!byId.get(data.sourceId)?.deleted, 'a record outlived its source');
}

async function run(plan, check, watch = () => {}) {
  const world = await openWorld();
  for (const action of plan) {
    await watch(world, action);
    await ACTIONS[action.name](world, world.devices[action.who], action);
  }
  await syncInTurn(...world.devices, ...world.devices);
  const final = await world.account.onServer();
  for (const device of world.devices) assert.deepEqual((await device.restart()).contents(), final);
  check(world, final);
}

const SETTINGS = { seed: Number(process.env.SEED ?? 20260302), numRuns: Number(process.env.RUNS ?? 30) };

test('three devices converge and lose no acknowledged write, whatever fails', () =>
  fc.assert(
    fc.asyncProperty(actions, (plan) => run(plan, checkNothingLost)),
    SETTINGS,
  ));

test('with no delete or restore, every text is in the end shown, kept, or replaced by someone who had seen it', () => {
  const withoutLosses = actions.map((plan) => plan.filter(({ name }) => !['remove', 'restore'].includes(name)));
  const property = fc.asyncProperty(withoutLosses, (plan) => {
    const replaced = new Set();
    return run(
      plan,
      (world, final) => {
        const left = new Set(final.map(({ data }) => data.fields?.text ?? data.text));
        const lost = times(world.written, (index) => `Text ${index}`).filter(
          (text) => !left.has(text) && !replaced.has(text),
        );
        assert.deepEqual(lost, []);
      },
      async (world, action) => {
        if (action.name !== 'edit') return;
        const { table, get } = world.devices[action.who].store;
        await table.commit(() => void replaced.add(get(action.which)?.data.text));
      },
    );
  });
  return fc.assert(property, SETTINGS);
});
