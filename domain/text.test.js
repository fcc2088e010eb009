import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { hasTerms, nameKey, searchKey, searchTerms, textLength } from './text.js';

test('length is in code points', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => textLength(text) === [...text].length),
    { seed: 1 },
  );
});

test('names match after trimming, NFKC and case folding', () => {
  assert.equal(nameKey(' Ｍａｔｈ　'), nameKey('MATH'));
  assert.equal(nameKey('Straße'), nameKey('STRASSE'));
  assert.notEqual(nameKey('Maths'), nameKey('Math'));
});

test('a search ignores width, case and the kana script, and needs every term', () => {
  const key = searchKey('ハリー・ポッター Chapter ３');
  assert.ok(hasTerms(key, searchTerms('ぽったー　chapter 3')));
  assert.ok(hasTerms(key, searchTerms('ﾎﾟｯﾀｰ')));
  assert.ok(!hasTerms(key, searchTerms('ポッター 4')));
});
