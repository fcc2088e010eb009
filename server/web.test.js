import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { createTestServer } from './testing/index.js';

const BUNDLE = `index-${'0f'.repeat(16)}.js`;
const folder = mkdtempSync(join(tmpdir(), 'reading-timer-web-'));
const webDir = join(folder, 'web');
mkdirSync(webDir);
const files = {
  'index.html': 'the page',
  'sw.js': 'the worker',
  [BUNDLE]: 'the app',
  [`${BUNDLE}.br`]: brotliCompressSync('the app'),
  '../secret.txt': 'secret',
};
for (const [name, content] of Object.entries(files)) writeFileSync(join(webDir, name), content);

const server = await createTestServer({ config: { webDir } });
after(() => server.close().then(() => rmSync(folder, { recursive: true })));

test('every link into the app gets its page, which is never cached blindly', async () => {
  for (const link of ['/', '/stats/radar', '/search?q=v1.2', '/settings/delete-account']) {
    const { body, headers } = await server.get(link);
    assert.deepEqual([body, headers['cache-control']], ['the page', 'no-cache'], link);
  }
  assert.equal((await server.get('/sw.js')).headers['cache-control'], 'no-cache');
});

test('a file named by its content is cached for good, and sent compressed', async () => {
  const { headers } = await server.get(`/${BUNDLE}`, { 'accept-encoding': 'br' });
  assert.deepEqual(
    [headers['content-encoding'], headers['cache-control']],
    ['br', 'public, max-age=31536000, immutable'],
  );
});

test('a missing file or API path is a JSON 404, not the page', async () => {
  for (const path of ['/old-bundle.js', '/ai/nothing', '/auth/signin', '/.well-known/apple-app-site-association']) {
    const { status, body } = await server.get(path);
    assert.deepEqual([status, body.error.code], [404, 'not_found'], path);
  }
});

test('nothing outside the web folder is served', async () => {
  for (const path of ['/..%2fsecret.txt', '/%2e%2e%2fsecret.txt', '/..%5csecret.txt', '/secret.txt%00.js']) {
    assert.ok([400, 403, 404].includes((await server.get(path)).status), path);
  }
});

test('the page runs only its own scripts, and works over plain http; the API is never cached', async () => {
  const policy = (await server.get('/')).headers['content-security-policy'];
  assert.match(policy, /script-src 'self';/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
  assert.equal((await server.get('/health')).headers['cache-control'], 'no-store');
});

test('each client gets an encoding that it asked for, and a cache is told that they differ', async () => {
  for (const [asked, given] of [
    ['br, gzip', 'br'],
    ['gzip', undefined],
    ['br;q=0, identity', undefined],
    ['', undefined],
  ]) {
    const { headers } = await server.app.inject({ url: `/${BUNDLE}`, headers: { 'accept-encoding': asked } });
    assert.deepEqual([headers['content-encoding'], headers.vary.toLowerCase()], [given, 'accept-encoding'], asked);
  }
});
