// Checks what can be checked of modules/focus-lock with no Android SDK. It needs java, kotlinc and ktlint on PATH.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const root = join(import.meta.dirname, '..');
const MODULE = 'modules/focus-lock';
const MAIN = `${MODULE}/android/src/main`;
const SOURCES = `${MAIN}/java/app/readingtimer/focuslock`;
const UNWANTED = [
  'READ_MEDIA_IMAGES',
  'QUERY_ALL_PACKAGES',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const scratch = mkdtempSync(join(tmpdir(), 'focus-lock-'));
const read = (path, folder = root) => readFileSync(join(folder, path), 'utf8');
const matches = (text, pattern) => [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))].sort();

function run(command, args, cwd = root) {
  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1' };
  return execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

function testDecision() {
  const jar = join(scratch, 'test.jar');
  run('kotlinc', [`${SOURCES}/FocusGate.kt`, `${MODULE}/test`, '-Werror', '-include-runtime', '-d', jar]);
  process.stdout.write(run('java', ['-jar', jar]));
}

/** The disclosure promises these, so a change that breaks one must not pass quietly. */
function checkPromises() {
  const config = read(`${MAIN}/res/xml/focus_lock_service.xml`);
  assert.match(config, /accessibilityEventTypes="typeWindowStateChanged"/);
  assert.match(config, /canRetrieveWindowContent="false"/);
  assert.doesNotMatch(config, /="true"|accessibilityFlags/);
  const service = read(`${SOURCES}/FocusLockService.kt`);
  assert.deepEqual(matches(service, /\bevent\??\.(\w+)/g), ['eventType', 'packageName']);
  assert.deepEqual(matches(service, /(GLOBAL_ACTION_\w+)/g), ['GLOBAL_ACTION_HOME']);
  assert.doesNotMatch(read(`${MAIN}/AndroidManifest.xml`), /uses-permission/);
}

/** Prebuild rewrites package.json, so it runs on a copy. */
function checkPrebuild() {
  const copy = join(scratch, 'app');
  const files = run('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard']).split('\0');
  for (const file of files.filter(Boolean)) cpSync(join(root, file), join(copy, file));
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));
  run('npx', ['expo', 'prebuild', '--no-install'], copy);

  const manifest = read('android/app/src/main/AndroidManifest.xml', copy);
  const asked = matches(manifest, /<uses-permission(?![^>]*tools:node="remove")[^>]*permission\.(\w+)"/g);
  assert.deepEqual(
    asked.filter((name) => UNWANTED.includes(name)),
    [],
  );
  const linked = run('npx', ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'], copy);
  assert.match(linked, /app\.readingtimer\.focuslock\.FocusLockModule/);
  assert.match(manifest, /default_notification_icon/);
  assert.match(read('ios/ReadingTimer/Info.plist', copy), /UIApplicationSceneManifest/);
  assert.doesNotMatch(read('ios/ReadingTimer/ReadingTimer.entitlements', copy), /aps-environment/);
}

const checks = {
  'Kotlin style': () => run('ktlint', [`${MODULE}/**/*.kt`]),
  'The decision to go home': testDecision,
  'What the service may read and do': checkPromises,
  "Prebuild links the module, adopts iOS's scenes, and asks for nothing that the app doesn't need": checkPrebuild,
};

try {
  for (const [name, check] of Object.entries(checks)) {
    check();
    console.log(`✔ ${name}`);
  }
} catch (error) {
  const missingTool = error.code === 'ENOENT' && error.syscall?.startsWith('spawn');
  console.error(missingTool ? `${error.path} is not on PATH. See docs/phones.md.` : error.stdout || error);
  process.exitCode = 1;
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
