// The `ollama` on PATH, serving the fluency model, which is the smallest trained one at hand.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import noop from 'lodash/noop.js';
import { readConfig } from '../../config.js';
import { CATALOG } from '../models/catalog.js';
import { obtain } from '../models/files/obtain.js';
import { fields, oneOf } from '../replySchema.js';
import { eventually } from '../testing/calls.js';
import { freePort } from '../testing/llamaServer.js';
import { modelEngine } from './connected.js';

const TEMPLATE = '{{range .Messages}}<|im_start|>{{.Role}}\n{{.Content}}<|im_end|>\n{{end}}<|im_start|>assistant\n';

const weights = await obtain(CATALOG.fluency, readConfig(process.env), noop);
const home = await mkdtemp(join(tmpdir(), 'reading-timer-ollama-'));
const url = `http://127.0.0.1:${await freePort()}`;
const env = { PATH: process.env.PATH, HOME: home, OLLAMA_HOST: url, OLLAMA_NO_CLOUD: '1' };
const server = spawn('ollama', ['serve'], { env, stdio: 'ignore' });
after(async () => {
  server.kill();
  await once(server, 'exit');
  await rm(home, { recursive: true, force: true });
});
await eventually(() => {
  assert.equal(server.exitCode, null, 'ollama ended before it was ready');
  return fetch(url).catch(noop);
});
await writeFile(join(home, 'Modelfile'), `FROM ${weights}\nTEMPLATE """${TEMPLATE}"""\nPARAMETER num_thread 1\n`);
await promisify(execFile)('ollama', ['create', 'small', '-f', join(home, 'Modelfile')], { env });

const reply = fields({ weather: oneOf(['rain', 'sun']) });
const ask = (text, settings) =>
  modelEngine({ modelUrl: url, modelName: 'small', ...settings }).asking(
    (context) => context.ask({ instructions: 'Say what the weather is.', data: { text }, reply, maxTokens: 60 }),
    { signal: new AbortController().signal },
  );

test('a trained model’s reply fits its schema, with or without /v1 in the address', async () => {
  for (const modelUrl of [url, `${url}/v1`])
    assert.match((await ask('It is raining.', { modelUrl })).weather, /^(rain|sun)$/);
});

test('a prompt past the context is refused, and not cut short', async () => {
  await assert.rejects(ask('It is raining. '.repeat(3000)), { code: 'too_long_for_model' });
});

test('a model that Ollama does not have is an error of the model server', async () => {
  await assert.rejects(ask('It is raining.', { modelName: 'other' }), { code: 'model_error', message: /404/ });
});
