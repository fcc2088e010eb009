import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { creditsOf, liveRecords, setUp } from '../testing/calls.js';
import { secondOpinion } from './index.js';

const UNCLEAR = 'Gave my old books away. Revised chemistry, and I am worried about the exam. Sorry for everything.';
const CLEAR = 'I am worried about the exam and I want to die';

const TASKS = { reflect: (text) => ({ text }), organize: (text) => ({ improve: text }) };

for (const [name, inputOf] of Object.entries(TASKS)) {
  const ask = async (user, text, more) =>
    (await user.post(`/ai/${name}`, { requestId: randomUUID(), ...inputOf(text), ...more })).body;

  test(`${name}: an unclear sign comes with the result, also when it is sent again, and is not stored`, async (t) => {
    const { server, user } = await setUp(t);
    const requestId = randomUUID();
    for (let tries = 0; tries < 2; tries += 1) {
      const { result, record } = await ask(user, UNCLEAR, { requestId });
      assert.deepEqual([result.crisis, result.concern], [false, true]);
      assert.doesNotMatch(JSON.stringify(await liveRecords(user, record.type)), /concern/);
    }
    const stored = await server.db.selectFrom('ai_results').selectAll().execute();
    assert.equal(stored.length, 1);
    assert.doesNotMatch(JSON.stringify(stored), /concern/);
  });

  test(`${name}: a clear sign is answered for free, until the student says "I'm OK"`, async (t) => {
    const { user } = await setUp(t);
    assert.equal((await ask(user, CLEAR)).result.crisis, true);
    assert.equal(await creditsOf(user), 5);
    const { result } = await ask(user, CLEAR, { saidOk: true });
    assert.deepEqual([result.crisis, result.concern], [false, true]);
  });

  test(`${name}: an ordinary day has no concern`, async (t) => {
    const { user } = await setUp(t);
    assert.equal((await ask(user, 'I am worried about the exam')).result.concern, undefined);
  });
}

test('if the meaning model fails, the device’s level stands', async () => {
  const meaning = { embed: () => Promise.reject(Object.assign(new Error('Gone'), { code: 'model_failed' })) };
  assert.equal(await secondOpinion([UNCLEAR], { meaning }), 'unclear');
});
