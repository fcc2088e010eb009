import assert from 'node:assert/strict';
import { test } from 'node:test';
import { concernOf } from '../crisis.js';
import { COMBINATIONS } from './combinations.js';
import { expressionOf } from './notation.js';
import { passagesOf } from './passages.js';
import { PATTERNS, rulesOf } from './sentence.js';

const found = (text, field) => passagesOf(text).flatMap((passage) => passage[field]);

for (const language of PATTERNS) {
  for (const { about, kind, phrases, example, lookAlike } of rulesOf(language)) {
    test(`${language.code}: "${about}" matches its example and not its look-alike`, () => {
      const matches = (text) => found(text, 'rules').some((rule) => rule.phrases === phrases);
      assert.deepEqual([matches(example), matches(lookAlike)], [true, false]);
      assert.notEqual(concernOf(lookAlike), 'clear', lookAlike);
      if (kind === 'clear') assert.equal(concernOf(example), 'clear');
      else if (kind !== 'hint') assert.notEqual(concernOf(example), 'none');
    });
  }

  for (const combination of COMBINATIONS) {
    test(`${language.code}: "${combination.about}" is met by its example and not by its look-alike`, () => {
      const [example, lookAlike] = combination.examples[language.code];
      const meets = (text) => found(text, 'combinations').includes(combination);
      assert.deepEqual([meets(example), meets(lookAlike)], [true, false]);
      assert.notEqual(concernOf(lookAlike), 'clear', lookAlike);
    });
  }

  test(`${language.code}: every idea of a combination has words`, () => {
    const ideas = Object.values(language.risks).flatMap((risk) => Object.keys(risk.ideas));
    assert.deepEqual(new Set(ideas), new Set(COMBINATIONS.flatMap(({ parts }) => parts.flat())));
  });
}

test('the notation cannot write a repeat without a bound', () => {
  const { source } = expressionOf(['a* b+ <word> <30> <some words>#'], { names: {} });
  assert.doesNotMatch(source, /[*+]/);
  assert.doesNotMatch(JSON.stringify(PATTERNS), /\{\d+,\}/);
});

test('a phrase with an unknown name is refused', () => {
  assert.throws(() => expressionOf(['<typo>'], { names: {} }), /<typo>/);
});
