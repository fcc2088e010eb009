import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readFile, readdir, rm, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { GGMLQuantizationType, gguf } from '@huggingface/gguf';
import noop from 'lodash/noop.js';
import { sourceOf, startHub } from '../../testing/hub.js';
import { obtain } from './obtain.js';

const MB = 2 ** 20;
const WEIGHTS = randomBytes(20 * MB);
const MODEL = { name: 'model', published: sourceOf('owner/gguf', { 'model.gguf': WEIGHTS }) };

async function setUpHub(t, files = { 'owner/gguf/model.gguf': WEIGHTS }) {
  const hub = await startHub(t, files);
  const folder = await mkdtemp(join(tmpdir(), 'reading-timer-models-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  const modelsDir = join(folder, 'models');
  const get = (model = MODEL, settings = {}, onProgress = noop) =>
    obtain(model, { modelsDir, hubUrl: hub.url, ...settings }, onProgress);
  return { hub, modelsDir, get };
}

const assertWhole = async (path) => assert.ok(WEIGHTS.equals(await readFile(path)));

test('two callers share one download, and a copy of the folder needs no hub', async (t) => {
  const { hub, modelsDir, get } = await setUpHub(t);
  const percents = [];
  const [path] = await Promise.all([get(MODEL, {}, (percent) => percents.push(percent)), get()]);
  await assertWhole(path);
  assert.deepEqual([percents[0], await readdir(modelsDir)], [0, ['model.gguf', 'model.gguf.sha256']]);
  const sentOnce = hub.sent;
  await rm(path);
  await get();
  assert.equal(hub.sent, 2 * sentOnce);

  hub.files = {};
  await cp(modelsDir, `${modelsDir} copy`, { recursive: true });
  await assertWhole(await get(MODEL, { modelsDir: `${modelsDir} copy` }));
});

test('a download that broke off goes on from where it was', async (t) => {
  const { hub, get } = await setUpHub(t);
  hub.cutAt = 17 * MB;
  await assert.rejects(get());
  Object.assign(hub, { cutAt: Infinity, sent: 0 });
  await assertWhole(await get());
  assert.ok(hub.sent < 10 * MB, `${hub.sent} bytes were sent again`);
});

test('a file that is not the pinned one is refused, and one that is damaged on disk is fetched again', async (t) => {
  const { hub, get } = await setUpHub(t, { 'owner/gguf/model.gguf': Buffer.from(WEIGHTS).fill(0, 5, 9) });
  await assert.rejects(get(), /arrived damaged/);
  hub.files['owner/gguf/model.gguf'] = WEIGHTS;
  await truncate(await get(), MB);
  await assertWhole(await get());
});

test('a model that the disk has no room for is refused before it is fetched', async (t) => {
  const { hub, get } = await setUpHub(t);
  const published = { ...MODEL.published, files: { 'model.gguf': { bytes: 2 ** 60 } } };
  await assert.rejects(get({ ...MODEL, published }), /GB of free disk space/);
  assert.equal(hub.sent, 0);
});

test('where the publisher’s GGUF is refused, its original weights are packed', async (t) => {
  const sizes = { num_hidden_layers: 1, max_position_embeddings: 8, hidden_size: 32, intermediate_size: 32 };
  const heads = { num_attention_heads: 1, num_key_value_heads: 1, rms_norm_eps: 1e-5, rope_theta: 1e4 };
  const tensor = { dtype: 'F32', shape: [32, 32], data_offsets: [0, 4096] };
  const header = Buffer.from(JSON.stringify({ 'model.layers.0.self_attn.q_proj.weight': tensor }));
  const json = (value) => Buffer.from(JSON.stringify(value));
  const files = {
    'config.json': json({ model_type: 'llama', ...sizes, ...heads, bos_token_id: 0, eos_token_id: 0 }),
    'tokenizer.json': json({ added_tokens: [], model: { vocab: { a: 0 }, merges: ['a a'] } }),
    'model.safetensors': Buffer.concat([
      new Uint8Array(BigUint64Array.of(BigInt(header.length)).buffer),
      header,
      Buffer.alloc(4096),
    ]),
  };
  const { get } = await setUpHub(
    t,
    Object.fromEntries(Object.entries(files).map(([name, bytes]) => [`owner/original/${name}`, bytes])),
  );
  const path = await get({ ...MODEL, precision: 'Q4_0', original: sourceOf('owner/original', files) });
  const { tensorInfos } = await gguf(path, { allowLocalFile: true });
  assert.deepEqual(
    tensorInfos.map(({ name, dtype }) => [name, dtype]),
    [['blk.0.attn_q.weight', GGMLQuantizationType.Q4_0]],
  );
});

test('a GGUF that is named on the hub is fetched once', async (t) => {
  const { hub, get } = await setUpHub(t);
  const model = { uri: 'hf:owner/gguf/model.gguf' };
  await assertWhole(await get(model));
  hub.files = {};
  await assertWhole(await get(model));
});
