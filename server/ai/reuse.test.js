import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { createPipeline } from './pipeline.js';
import { readInput } from './request.js';
import organize from './tasks/organize/index.js';
import { liveRecords, setUp } from './testing/calls.js';

const task = { ...organize, reuseKey: ({ wentWell }) => wentWell };

async function setUpReuse(t, extra) {
  const { server, user } = await setUp(t, { env: { FREE_CREDITS: '2' } });
  let runs = 0;
  const engineOf = (id) => ({
    name: 'model',
    id,
    concurrency: 4,
    run: async () => ({ done: [`run ${++runs}`], open: [], tomorrow: [], ...extra }),
  });
  const call = (id = 'model a') =>
    createPipeline(server.app, engineOf(id)).answer({
      user: user.user,
      task,
      requestId: randomUUID(),
      input: readInput(task, task.sample),
    });
  return { user, call };
}

const summaryOf = ({ result, creditsLeft }) => [result.done[0], creditsLeft];

test('equal requests under different ids are run and charged once, also when they arrive together', async (t) => {
  const { call } = await setUpReuse(t);
  assert.deepEqual(
    (await Promise.all(times(6, () => call()))).map(summaryOf),
    times(6, () => ['run 1', 1]),
  );
  assert.deepEqual(summaryOf(await call('model b')), ['run 2', 0]);
  assert.deepEqual(summaryOf(await call()), ['run 1', 0]);
});

test('a result whose record was deleted is made and paid for anew', async (t) => {
  const { user, call } = await setUpReuse(t);
  const { type, id, updatedAt } = (await call()).record;
  await user.post('/sync', {
    changes: [{ type, id, deleted: true, updatedAt: new Date(Date.parse(updatedAt) + 1).toISOString() }],
  });
  assert.deepEqual(summaryOf(await call()), ['run 2', 0]);
});

test('a crisis that an engine finds is free, not stored and never reused', async (t) => {
  const { user, call } = await setUpReuse(t, { crisis: true });
  for (const run of ['run 1', 'run 2', 'run 3']) assert.deepEqual(summaryOf(await call()), [run, 2]);
  assert.deepEqual(await liveRecords(user, 'reviewSummary'), []);
});
