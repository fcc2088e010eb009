// Each runner gives `{passed, failed, skipped}`.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const scratch = mkdtempSync(join(tmpdir(), 'reading-timer-tests-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

const report = join(scratch, 'report');

const succeeds = ([command, ...args], env) =>
  spawnSync(command, args, { stdio: 'inherit', env: { ...process.env, ...env } }).status === 0;

/** A command that is one check. */
export function check(command, env) {
  const ok = succeeds(command, env);
  return { passed: Number(ok), failed: Number(!ok), skipped: 0 };
}

/** A test runner that writes `report`. One that crashes, or finds no test, has failed whatever its report says. */
function counted(command, env, count) {
  rmSync(report, { force: true });
  const ok = succeeds(command, env);
  const counts = { passed: 0, failed: 0, skipped: 0, ...(existsSync(report) && count(readFileSync(report, 'utf8'))) };
  return ok && counts.passed > 0 ? counts : { ...counts, failed: counts.failed || 1 };
}

export function nodeTests(files, env) {
  if (files.length === 0) return { passed: 0, failed: 1, skipped: 0 };
  const reporters = Object.entries({ spec: 'stdout', tap: report }).flatMap(([name, destination]) => [
    `--test-reporter=${name}`,
    `--test-reporter-destination=${destination}`,
  ]);
  return counted([process.execPath, '--test', '--test-timeout=1200000', ...reporters, ...files], env, (tap) => {
    const total = (name) => Number(new RegExp(`^# ${name} (\\d+)$`, 'm').exec(tap)?.[1] ?? 0);
    return {
      passed: total('pass'),
      failed: total('fail') + total('cancelled'),
      skipped: total('skipped') + total('todo'),
    };
  });
}

export const jestTests = () =>
  counted(['npx', 'jest', '--json', `--outputFile=${report}`], {}, (json) => {
    const { numPassedTests, numFailedTests, numPendingTests, numTodoTests } = JSON.parse(json);
    return { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests + numTodoTests };
  });

export const browserTests = () =>
  counted(['npx', 'playwright', 'test', '--reporter=list,json'], { PLAYWRIGHT_JSON_OUTPUT_FILE: report }, (json) => {
    const { expected, unexpected, skipped } = JSON.parse(json).stats;
    return { passed: expected, failed: unexpected, skipped };
  });
