import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DEFAULT_LANGUAGE, LANGUAGES } from '#domain/languages.js';

const ROOT = join(import.meta.dirname, '../..');
const TASKS = 'server/ai/tasks';
const FOLDERS = ['assets/locales', ...readdirSync(join(ROOT, TASKS)).map((task) => `${TASKS}/${task}/wording`)];

const isPlural = (node) =>
  'other' in node && Object.keys(node).every((form) => /^(zero|one|two|few|many|other)$/.test(form));

/** Each phrase as `[key, slots]`. A list of ways to say one thing is one phrase, and of a plural only `other` counts. */
function slotsOf(node, key) {
  if (typeof node !== 'object' || Array.isArray(node))
    return [[key, [...new Set(JSON.stringify(node).match(/%\{\w+\}/g))].sort()]];
  if (isPlural(node)) return slotsOf(node.other, key);
  return Object.entries(node).flatMap(([name, child]) => slotsOf(child, key ? `${key}.${name}` : name));
}

for (const folder of FOLDERS.filter((path) => existsSync(join(ROOT, path))))
  test(`every language in ${folder} has the same phrases, with the same slots`, () => {
    const read = (language) =>
      Object.fromEntries(slotsOf(JSON.parse(readFileSync(join(ROOT, folder, `${language}.json`), 'utf8'))));
    for (const language of LANGUAGES) assert.deepEqual(read(language), read(DEFAULT_LANGUAGE), language);
  });
