// Installs the package as a user would, in an empty folder, and uses it. The git URL gets the last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { spawnServer } from '../../server/testing/process.js';

const root = join(import.meta.dirname, '../..');

const ESSAY = `Many students says that homework is a waste of time. I disagree, because practice helps us to remember.

For example, I review my notes every evening, and I find the tests much easier. However, too much homework is tiring.

In conclusion, a small amount of homework is useful for most students, and teachers should keep it short.`;

// Where npm compiles SQLite, leaving out the optimiser saves minutes and changes nothing that is checked here.
const env = { ...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0', npm_config_local_prefix: undefined };
const npm = (args, cwd) => execFileSync('npm', args, { cwd, env, encoding: 'utf8', maxBuffer: 2 ** 26 });

async function installAndUse(t, sourceIn) {
  const folder = mkdtempSync(join(tmpdir(), 'reading-timer-install-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', '--no-audit', '--no-fund', '--prefer-offline', '--loglevel=error', sourceIn(folder)], folder);

  const installed = (path) => join(folder, 'node_modules', path);
  assert.deepEqual(['expo', 'react-native', 'jest', 'eslint'].map(installed).filter(existsSync), []);
  const files = readdirSync(installed('reading-timer/server'), { recursive: true });
  assert.deepEqual(
    files.filter((file) => /\.test\.js$|testing\//.test(file)),
    [],
  );

  const fetched = execFileSync(installed('.bin/reading-timer'), ['models'], { env: { ...env, LOCAL_MODEL: 'off' } });
  assert.match(String(fetched), /The fluency model: ready/);

  const server = await spawnServer({ DATA_DIR: join(folder, 'data') }, [installed('.bin/reading-timer'), 'serve']);
  try {
    const page = await server.get('/stats/radar');
    const script = await server.get(/<script[^>]* src="(\/_expo[^"]+)"/.exec(page.body)[1]);
    assert.match(script.headers['content-type'], /javascript/);

    const student = await server.signUp();
    const { body } = await student.post('/ai/essay', {
      requestId: randomUUID(),
      prompt: 'Is homework useful?',
      essay: ESSAY,
    });
    assert.ok(
      body.result?.corrections.some(({ quote }) => quote.includes('says')),
      JSON.stringify(body),
    );
  } finally {
    await server.stop();
  }
}

test('the tarball serves the app and grades an essay, with no development dependency', (t) =>
  installAndUse(t, (folder) => join(folder, npm(['pack', '--silent', `--pack-destination=${folder}`], root).trim())));

test('a git URL serves the app and grades an essay, with no development dependency', (t) =>
  installAndUse(t, () => `git+${pathToFileURL(root)}`));
