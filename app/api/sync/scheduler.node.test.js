import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scheduleSync } from './scheduler.js';

function setUp(context, sync) {
  context.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const starts = [];
  const schedule = scheduleSync(
    async () => {
      starts.push(Date.now());
      await sync?.();
    },
    () => {},
  );
  async function pass(seconds) {
    for (let step = 0; step < seconds * 10; step++) {
      context.mock.timers.tick(100);
      await new Promise(setImmediate);
    }
  }
  return { schedule, starts, pass };
}

test('quick edits make one run, and an open app pulls once a minute', async (context) => {
  const { schedule, starts, pass } = setUp(context);
  schedule.soon();
  schedule.soon();
  await pass(70);
  assert.deepEqual(starts, [200, 60_200]);
});

test('failures back off to five minutes without rejecting, and a reconnect does not wait', async (context) => {
  context.mock.method(Math, 'random', () => 0);
  const { schedule, starts, pass } = setUp(context, () => Promise.reject(new Error('offline')));
  await schedule.now();
  await pass(1111);
  assert.deepEqual(
    starts.slice(1).map((time, index) => (time - starts[index]) / 1000),
    [2, 4, 8, 16, 32, 64, 128, 256, 300, 300],
  );
  await schedule.now();
  assert.equal(starts.at(-1), Date.now());
});

test('calls during a run add one more run, and nothing runs after stop', async (context) => {
  const { schedule, starts, pass } = setUp(context);
  await Promise.all([schedule.now(), schedule.now(), schedule.now()]);
  schedule.stop();
  await schedule.now();
  schedule.soon();
  await pass(70);
  assert.equal(starts.length, 2);
});
