import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import times from 'lodash/times.js';
import { createQueue } from './queue.js';

/** A queue whose calls run until `finish(key)`. */
function setUpQueue(options) {
  const queue = createQueue(options);
  const [started, finishers] = [[], {}];
  const add = (key, { task = 'essay', ahead = 0, waitMs = 60_000, signal = new AbortController().signal } = {}) =>
    queue.run(() => new Promise((resolve) => (finishers[started[started.push(key) - 1]] = resolve)), {
      key,
      task,
      ahead,
      waitMs,
      signal,
    });
  async function finishAll() {
    for (let at = 0; await tick(true), at < started.length; at += 1) finishers[started[at]]();
  }
  return { queue, add, started, finishAll };
}

test('a user’s first call passes another’s backlog, and an aborted call never starts', async () => {
  const { add, started, finishAll } = setUpQueue({ concurrency: 1 });
  const leaving = new AbortController();
  const calls = [
    add('a0'),
    add('a1', { ahead: 1 }),
    add('a2', { ahead: 2, signal: leaving.signal }),
    add('a3', { ahead: 3 }),
    add('b0'),
  ];
  leaving.abort();
  await Promise.all([Promise.allSettled(calls), finishAll()]);
  assert.deepEqual(started, ['a0', 'b0', 'a1', 'a3']);
});

test('when tasks share the engine’s slots, a reflection takes the next one, ahead of 39 essays', async () => {
  const { add, started, finishAll } = setUpQueue({ concurrency: 1 });
  times(40, (n) => add(`essay ${n}`));
  add('reflection', { task: 'reflect' });
  await finishAll();
  assert.deepEqual([started.length, started[1]], [41, 'reflection']);
});

test('a call that has waited long enough is told its place, and keeps it when it is sent again', async () => {
  const { add, started, finishAll } = setUpQueue({ concurrency: 1 });
  add('first');
  await assert.rejects(add('second', { waitMs: 0 }), ({ code, details }) => code === 'busy' && details.place === 1);
  add('third');
  await assert.rejects(add('fourth', { waitMs: 0 }), ({ details }) => details.place === 3);
  add('second');
  await finishAll();
  assert.deepEqual(started, ['first', 'second', 'third']);
});

test('a cancelled call gives up its place', async () => {
  const { queue, add, finishAll } = setUpQueue({ concurrency: 1 });
  add('first');
  await assert.rejects(add('second', { waitMs: 0 }));
  queue.giveUpPlace('second');
  await assert.rejects(add('third', { waitMs: 0 }), ({ details }) => details.place === 1);
  await finishAll();
});
