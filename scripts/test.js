// npm test [-- suite ...]. In CI, a suite that is left out, or a test that is skipped, is a failure.
import { suites } from './checks/suites.js';

const chosen = process.argv.slice(2);
const unknown = chosen.filter((name) => !Object.hasOwn(suites, name));
if (unknown.length) {
  console.error(`No suite named ${unknown.join(', ')}. There are: ${Object.keys(suites).join(', ')}.`);
  process.exit(2);
}

const strict = Boolean(process.env.CI);
const total = { passed: 0, failed: 0 };
const summary = [];

for (const name of chosen.length ? chosen : Object.keys(suites)) {
  const { run, lacks } = suites[name];
  if (lacks) {
    total.failed += Number(strict);
    summary.push(`${strict ? '✖' : '–'} ${name}: left out. To add it, ${lacks}.`);
    continue;
  }
  console.log(`\n── ${name}\n`);
  const start = performance.now();
  const { passed, failed, skipped } = await run();
  const faults = failed + (strict ? skipped : 0);
  total.passed += passed;
  total.failed += faults;
  const seconds = Math.round((performance.now() - start) / 1000);
  summary.push(`${faults ? '✖' : '✔'} ${name}: ${passed} of ${passed + failed + skipped} in ${seconds} s`);
}

console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed ? 1 : 0;
