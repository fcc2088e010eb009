import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createQueue } from './queue.js';

test('a user’s first call passes another’s backlog, and an aborted call never starts', async () => {
  const enqueue = createQueue({ concurrency: 1 });
  const started = [];
  const add = (name, ahead, signal) => enqueue(async () => started.push(name), { ahead, signal });
  const leaving = new AbortController();
  const calls = [add('a0', 0), add('a1', 1), add('a2', 2, leaving.signal), add('a3', 3), add('b0', 0)];
  leaving.abort();
  await Promise.allSettled(calls);
  assert.deepEqual(started, ['a0', 'b0', 'a1', 'a3']);
});
