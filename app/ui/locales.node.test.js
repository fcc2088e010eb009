import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import get from 'lodash/get.js';

const APP = join(import.meta.dirname, '..');
const read = (path) => readFileSync(join(APP, path), 'utf8');
const [en, ja] = ['en', 'ja'].map((language) => JSON.parse(read(`../assets/locales/${language}.json`)));

const isPlural = (node) =>
  'other' in node && Object.keys(node).every((form) => ['zero', 'one', 'other'].includes(form));

/** Each string as `[key, text]`. Of a plural it takes the form that every language has. */
function stringsOf(node, key) {
  if (typeof node === 'string') return [[key, node]];
  if (isPlural(node)) return [[key, node.other]];
  return Object.entries(node).flatMap(([name, child]) => stringsOf(child, key ? `${key}.${name}` : name));
}

test('no Japanese string is a sentence left in English', () => {
  const english = new Map(stringsOf(en));
  const left = stringsOf(ja).filter(([key, text]) => text === english.get(key) && /[a-z]+ [a-z]+/.test(text));
  assert.deepEqual(left, []);
});

test('every key that the app names is in the locale files', () => {
  const files = readdirSync(APP, { recursive: true }).filter((file) => /(?<!\.test)\.js(on)?$/.test(file));
  const named = new RegExp(`(?<=['"])(?:${Object.keys(en).join('|')})(?:\\.\\w+)+(?=['"])`, 'g');
  const keys = files.flatMap((file) => read(file).match(named) ?? []);
  assert.ok(keys.length > 500);
  assert.deepEqual(
    keys.filter((key) => get(en, key) === undefined),
    [],
  );
});
