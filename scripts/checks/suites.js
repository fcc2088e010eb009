import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromiumPath } from '../../e2e/support/browser.js';
import { findPostgres, startPostgres } from '../../server/testing/postgres.js';
import { browserTests, check, jestTests, nodeTests, scratch } from './runners.js';

const onPath = (name) => process.env.PATH.split(delimiter).some((folder) => existsSync(join(folder, name)));

const filesIn = (folders, ending) =>
  folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith(ending))
      .map((file) => join(folder, file)),
  );

const nodeFiles = [...filesIn(['domain', 'server', 'scripts'], '.test.js'), ...filesIn(['app'], '.node.test.js')];
const needs = (tool) => (file) => file.includes(`.${tool}.`);
const plainFiles = nodeFiles.filter((file) => !['postgres', 'llama', 'models'].some((tool) => needs(tool)(file)));

async function onPostgres() {
  const files = [...plainFiles.filter((file) => file.startsWith('server')), ...nodeFiles.filter(needs('postgres'))];
  if (process.env.TEST_DATABASE_URL) return nodeTests(files);
  const postgres = await startPostgres();
  try {
    return nodeTests(files, { TEST_DATABASE_URL: postgres.url });
  } finally {
    postgres.stop();
  }
}

const EXPORT = ['expo', 'export', '--platform=android', '--platform=ios', '--no-bytecode'];

/** A suite runs unless its `lacks` is set, which says what to add. */
export const suites = {
  lint: { run: () => check(['npm', 'run', '--silent', 'lint']) },
  node: { run: () => nodeTests(plainFiles, { TEST_DATABASE_URL: '' }) },
  postgres: {
    run: onPostgres,
    lacks: !process.env.TEST_DATABASE_URL && !findPostgres() && 'install PostgreSQL, or set TEST_DATABASE_URL',
  },
  models: { run: () => nodeTests(nodeFiles.filter(needs('models')), { TEST_DATABASE_URL: '' }) },
  connected: {
    run: () => nodeTests(nodeFiles.filter(needs('llama')), { TEST_DATABASE_URL: '' }),
    lacks: !['llama-server', 'ollama'].every(onPath) && 'put llama.cpp’s llama-server and ollama on PATH',
  },
  screens: { run: jestTests },
  browser: {
    run: browserTests,
    lacks: !chromiumPath && 'put chromium on PATH, or set CHROMIUM',
  },
  webkit: {
    run: () => nodeTests(['e2e/mainJob.webkit.js']),
    lacks: !['WebKitWebDriver', 'xvfb-run'].every(onPath) && 'install webkit2gtk-driver and xvfb',
  },
  bundles: { run: () => check(['npx', ...EXPORT, `--output-dir=${join(scratch, 'bundles')}`], { EXPO_OFFLINE: '1' }) },
  kotlin: {
    run: () => check([process.execPath, 'scripts/check-focus-lock.js']),
    lacks: !['java', 'kotlinc', 'ktlint'].every(onPath) && 'put java, kotlinc and ktlint on PATH',
  },
  install: {
    run: () => nodeTests(['scripts/checks/install.js']),
    lacks: !(existsSync('.git') && onPath('git')) && 'run it in a git clone',
  },
};
