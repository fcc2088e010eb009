// Builds dist/web, unless it was built from these very sources.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const OUT = 'dist/web';
const STAMP = 'dist/web.sources';
const SOURCES = [
  'app',
  'assets',
  'domain',
  'public',
  'app.json',
  'app.config.js',
  'metro.config.cjs',
  'package-lock.json',
  import.meta.filename,
];

const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

process.chdir(join(import.meta.dirname, '..'));

const hash = createHash('sha256');
for (const file of SOURCES.filter(existsSync).flatMap(filesIn)) {
  if (!file.endsWith('.test.js')) hash.update(file).update(readFileSync(file));
}
const sources = hash.digest('hex');

if (!existsSync(OUT) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.error('Building the web app…');
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', OUT], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: OUT,
    globPatterns: ['**/*.{html,js,ttf,png,ico}'],
    // The default leaves out node_modules, and the icon font's path runs through it.
    globIgnores: [],
    swDest: join(OUT, 'sw.js'),
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|\.well-known)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });

  for (const file of filesIn(OUT).filter((name) => /\.(js|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }));
    writeFileSync(`${file}.gz`, gzipSync(bytes));
  }
  writeFileSync(STAMP, sources);
}
