import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import get from 'lodash/get.js';
import { CORRECTION_KINDS } from '#domain/essay/grading.js';
import { KIND_OF_RULE } from '../corrections/harperRules.js';
import { phrasesOf } from '../../../wording.js';

test('every reason that a rule names has its sentence', () => {
  const folder = new URL('../corrections/', import.meta.url);
  const sources = readdirSync(folder, { recursive: true }).filter((file) => /(?<!test)\.js$/.test(file));
  const named = new RegExp(`(?<=')(?:${CORRECTION_KINDS.join('|')})\\.\\w+(?=')`, 'g');
  const reasons = [
    ...sources.flatMap((file) => readFileSync(new URL(file, folder), 'utf8').match(named) ?? []),
    ...[...KIND_OF_RULE.values()].map((kind) => `${kind}.general`),
  ];
  assert.ok(reasons.length > 60);
  assert.deepEqual(
    reasons.filter((why) => !get(phrasesOf('essay', 'en').reasons, why)),
    [],
  );
});
