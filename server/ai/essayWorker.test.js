import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import times from 'lodash/times.js';
import essayTask from './tasks/essay/index.js';
import { creditsOf, setUp } from './testing/calls.js';

const essayOf = (n) => `I think that students should read every day. I read ${n + 2} books last month.`;

/** As the app does, it asks again while the server is busy, as it may be while a new worker loads. */
async function send(user, n, requestId = randomUUID()) {
  const answer = await user.post('/ai/essay', { requestId, essay: essayOf(n) });
  return answer.body.error?.code === 'busy' ? send(user, n, requestId) : answer;
}

test('a crash of the essay worker fails only the essay that it was grading, for free', async (t) => {
  let worker;
  process.on('worker', (started) => (worker = started));
  let grades = 0;
  function builtIn(input, context) {
    const grade = essayTask.builtIn(input, context);
    grades += 1;
    if (grades === 1) worker.terminate();
    return grade;
  }
  // The check for English shares the worker, and would be the one to fail.
  const task = { ...essayTask, builtIn, precheck: undefined };
  const { user } = await setUp(t, { config: { aiTasks: [task] }, env: { FREE_CREDITS: '10' } });
  await essayTask.precheck({ essay: essayOf(0) }, { engine: 'built-in' });
  const answers = await Promise.all(times(4, (n) => send(user, n)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 500]);
  assert.equal(await creditsOf(user), 4);
});
