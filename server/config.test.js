import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { rolesFor } from './ai/models/index.js';
import { readConfig } from './config.js';

test('LOCAL_MODEL is a switch, a name on the hub or a path', () => {
  const expected = {
    off: false,
    ON: true,
    'owner/repo': { uri: 'hf:owner/repo' },
    'hf:owner/repo:Q4_K_M': { uri: 'hf:owner/repo:Q4_K_M' },
    'owner/repo/file.gguf': { uri: 'hf:owner/repo/file.gguf' },
    'models/file.gguf': { path: resolve('models/file.gguf') },
    './a/b/file.gguf': { path: resolve('a/b/file.gguf') },
    '/srv/a/file.gguf': { path: '/srv/a/file.gguf' },
  };
  for (const [LOCAL_MODEL, model] of Object.entries(expected))
    assert.deepEqual(readConfig({ LOCAL_MODEL }).localModel, model);
});

test('LOCAL_MODEL=off leaves only the small models, unless the nuance model is asked for', () => {
  const roles = (env) => rolesFor(readConfig({ LOCAL_MODEL: 'off', ...env })).join();
  assert.deepEqual([roles({}), roles({ NUANCE_MODEL: 'on' })], ['meaning,fluency', 'meaning,fluency,nuance']);
});

test('MODEL_URL takes the large model’s place, and MODELS=off and the stand-in load none', () => {
  const roles = (env) => rolesFor(readConfig({ LOCAL_MODEL: 'on', NUANCE_MODEL: 'on', ...env })).join();
  assert.equal(roles({}), 'meaning,fluency,nuance,large');
  assert.equal(roles({ MODEL_URL: 'http://127.0.0.1:8080' }), 'meaning,fluency,nuance');
  assert.deepEqual([roles({ MODELS: 'off' }), roles({ AI_ENGINE: 'standin' })], ['', '']);
});
