import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { CLI } from '../../testing/index.js';
import { fields, integer, words } from '../replySchema.js';
import { TASKS } from '../tasks/index.js';
import { creditsOf, organize, outcomeOf, setUp } from '../testing/calls.js';
import { freePort, startLlamaServer } from '../testing/llamaServer.js';
import { modelEngine } from './connected.js';

const key = 'a-test-key';
let llama;
before(async () => (llama = await startLlamaServer({ contextSize: 8192, key })));
after(() => llama?.stop());

const envWith = (settings) => ({ MODEL_URL: llama.url, MODEL_KEY: key, ...settings });

function ask(question) {
  return modelEngine({ modelUrl: `${llama.url}/v1`, modelKey: key }).asking(
    (context) => context.ask({ instructions: 'Answer.', data: {}, ...question }),
    { signal: new AbortController().signal },
  );
}

const checkModel = (env) =>
  promisify(execFile)(process.execPath, [CLI, 'check-model'], { env: { ...env, MODELS: 'off' } }).catch(
    (error) => error,
  );

test('a real reply is validated, stored and charged', async (t) => {
  const { user } = await setUp(t, { env: envWith() });
  const { status, body } = await organize(user);
  assert.deepEqual([status, body.result.engine, body.creditsLeft], [200, 'model', 4]);
  assert.match(body.record.data.done[0], /\S/);
});

test('a long maxLength and a pattern do not break the grammar', async () => {
  const reply = fields({ long: words(3000), note: { type: 'string', pattern: '^\\d*$' }, score: integer(1, 9) });
  assert.deepEqual(Object.keys(await ask({ reply, maxTokens: 100 })), ['long', 'note', 'score']);
});

test('a reply that runs out of tokens is dropped', async () => {
  await assert.rejects(ask({ reply: fields({ note: words(50) }), maxTokens: 4 }), {
    code: 'invalid_reply',
    message: /cut off/,
  });
});

test('a prompt past the context is a free refusal', async (t) => {
  const { user } = await setUp(t, { env: envWith() });
  const response = await organize(user, { wentWell: 'あ'.repeat(2000), improve: 'い'.repeat(2000) });
  assert.deepEqual([...outcomeOf(response), await creditsOf(user)], [422, 'too_long_for_model', 5]);
});

test('a wrong key costs nothing', async (t) => {
  const { user } = await setUp(t, { env: envWith({ MODEL_KEY: 'wrong' }) });
  assert.deepEqual([...outcomeOf(await organize(user)), await creditsOf(user)], [502, 'model_error', 5]);
});

test('check-model tries every task in both languages, and the server takes each one’s schema', async () => {
  const { stdout } = await checkModel(envWith());
  for (const { name } of TASKS) {
    // Random weights cannot write a usable question, but whatever is dropped was first generated under the grammar.
    const lines = stdout.match(
      new RegExp(`^${name} +(en|ja) +[\\d.]+ s  (valid|failed  The model’s answer was dropped)`, 'gm'),
    );
    assert.equal(lines?.length, 2, stdout);
  }
  assert.match(stdout, /^correct +en +0\/10 +not passed$/m);
  assert.match(stdout, /^organize +en .* valid$/m);
});

test('check-model fails, and says why, when nothing is listening', async () => {
  const { code, stdout } = await checkModel({ MODEL_URL: `http://127.0.0.1:${await freePort()}` });
  assert.equal(code, 1);
  assert.match(stdout, /cannot be reached/);
});
