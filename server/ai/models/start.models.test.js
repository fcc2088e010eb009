import assert from 'node:assert/strict';
import { execFile, execFileSync } from 'node:child_process';
import { mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { readConfig } from '../../config.js';
import { CLI, spawnServer } from '../../testing/index.js';
import { eventually, organize } from '../testing/calls.js';
import { startHub } from '../testing/hub.js';
import { testModels } from '../testing/models.js';
import { tinyModel } from '../testing/tinyModel.js';
import { CATALOG, SMALL } from './catalog.js';
import { openModels } from './index.js';

const { fluency } = await testModels();
const fetched = (role) => join(readConfig(process.env).modelsDir, `${CATALOG[role].name}.gguf`);

/** Settings for a machine whose hub serves nothing, with copies of the `present` models. */
async function offlineMachine(t, present) {
  const folder = await mkdtemp(join(tmpdir(), 'reading-timer-models-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  for (const role of present) {
    for (const ending of ['', '.sha256'])
      await symlink(fetched(role) + ending, join(folder, `${CATALOG[role].name}.gguf${ending}`));
  }
  const { url } = await startHub(t);
  return {
    MODELS: 'on',
    MODELS_DIR: folder,
    DATA_DIR: folder,
    HF_ENDPOINT: url,
    MODEL_THREADS: '1',
    NUANCE_MODEL: 'off',
  };
}

const command = (name, env) => promisify(execFile)(process.execPath, [CLI, name], { env }).catch((error) => error);

async function finalHealth(server) {
  const health = async () => (await server.get('/health')).body.models;
  await eventually(async () => (await health()) !== 'loading');
  return health();
}

/** The id of the fluency model's process, and the processor time that it has used. */
function fluencyProcess() {
  const lines = execFileSync('ps', ['-A', '-o', 'ppid=,pid=,time=,args='], { encoding: 'utf8' }).split('\n');
  const [, pid, time] = lines
    .map((line) => line.trim().split(/\s+/))
    .find((words) => Number(words[0]) === process.pid && words.at(-1) === 'fluency');
  return { pid: Number(pid), time };
}

test('a crash fails only the call that it was in, and none if there was no call', async () => {
  const idle = fluencyProcess();
  const outcomes = Promise.allSettled([fluency.read('Minutes of work. '.repeat(30_000)), fluency.read('Hello.')]);
  // Two ticks of its clock are a second of work, so it is well inside the first call.
  const times = new Set([idle.time]);
  await eventually(() => times.add(fluencyProcess().time).size > 2);
  process.kill(idle.pid, 'SIGKILL');
  const [first, second] = await outcomes;
  assert.deepEqual([first.reason.code, second.value.length], ['model_failed', 2]);

  process.kill(fluencyProcess().pid, 'SIGKILL');
  assert.equal((await fluency.read('Hello.')).length, 2);
});

test('with no way to the models, the server serves and says that they are unavailable', async (t) => {
  const env = { ...(await offlineMachine(t, [])), LOCAL_MODEL: 'off' };
  const server = await spawnServer(env);
  try {
    assert.equal(await finalHealth(server), 'unavailable');
    assert.equal((await organize(await server.signUp())).status, 200);
  } finally {
    assert.equal(await server.stop(), 0);
  }
  const { code, stdout } = await command('models', env);
  assert.equal(code, 1);
  assert.match(stdout, /The fluency model: unavailable \(.*403/);
});

test('a copied folder works with no hub, and a bad large model costs only the close reading', async (t) => {
  const env = await offlineMachine(t, SMALL);
  env.LOCAL_MODEL = join(env.MODELS_DIR, 'bad.gguf');
  await writeFile(env.LOCAL_MODEL, 'Not a model.');
  const server = await spawnServer(env);
  try {
    assert.equal(await finalHealth(server), 'ready');
    const { body } = await (await server.signUp()).get('/ai/models');
    assert.deepEqual(body.result, {
      small: { state: 'ready' },
      nuance: { state: 'unavailable' },
      large: { state: 'unavailable' },
    });
  } finally {
    assert.equal(await server.stop(), 0);
  }
});

test('a local model with random weights passes nothing, and is used for nothing', async (t) => {
  const env = await offlineMachine(t, []);
  env.LOCAL_MODEL = join(env.MODELS_DIR, 'random.gguf');
  await writeFile(env.LOCAL_MODEL, tinyModel());
  const { code, stdout } = await command('check-model', env);
  assert.equal(code, 1);
  assert.match(stdout, /^correct +en +0\/10 +not passed$/m);
  const { large, close } = await openModels(['large'], env);
  t.after(close);
  assert.equal(large.passed('correct', 'en'), false);
});

test('the large model’s calls work on a trained model, and give the same answer each time', async (t) => {
  const { large, close } = await openModels(['large'], {
    ...process.env,
    LOCAL_MODEL: fetched('fluency'),
    MODEL_THREADS: '1',
  });
  t.after(close);
  const prefix = 'France: Paris\nItaly: Rome\nSpain: Madrid\n';
  const write = (prompt) => large.generate({ prefix, prompt, suffix: ':', stop: ['\n'], maxTokens: 8 });
  assert.deepEqual(
    [await write('Japan'), await write('Germany'), await write('Japan')],
    [' Tokyo', ' Berlin', ' Tokyo'],
  );
  assert.equal(await write('Japan '.repeat(2000)), '');
  const [tokyo, london] = await large.odds({ prefix, prompt: 'Japan', suffix: ':', words: [' Tokyo', ' London'] });
  assert.ok(tokyo < london);
});
