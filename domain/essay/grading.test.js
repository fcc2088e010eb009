import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyCorrections, bandOf, countWords, essayRequest, placeInRange } from './grading.js';

test('words are counted as an exam counts them', () => {
  assert.equal(countWords("I don't like well-known places - at all.\nIn 2020\u3000too"), 10);
  assert.equal(countWords(' 😀 … '), 0);
});

test('every score has a band', () => {
  assert.deepEqual([0, 39, 40, 69, 70, 100].map(bandOf), [
    'beginning',
    'beginning',
    'developing',
    'fair',
    'strong',
    'excellent',
  ]);
});

test('both ends of a word range are inside it, and either may be missing', () => {
  const places = [59, 60, 80, 81].map((words) => placeInRange(words, { min: 60, max: 80 }));
  assert.deepEqual(places, ['under', 'within', 'within', 'over']);
  assert.equal(placeInRange(900, { min: 60, max: null }), 'within');
  assert.equal(placeInRange(1), 'within');
});

test('corrections apply in any order', () => {
  const corrections = [
    { start: 2, end: 5, replacement: 'have' },
    { start: 6, end: 9, replacement: 'a pen' },
  ];
  assert.equal(applyCorrections('I has pen.', corrections), 'I have a pen.');
  assert.equal(applyCorrections('I has pen.', corrections.toReversed()), 'I have a pen.');
});

test('a request counts code points and refuses a range that runs backwards', () => {
  const valid = (request) => essayRequest.isValidSync(request, { strict: true });
  assert.ok(valid({ essay: '😀'.repeat(3000) }));
  assert.ok(valid({ essay: 'Hi', wordRange: { min: 60, max: null } }));
  assert.ok(!valid({ essay: 'a'.repeat(3001) }));
  assert.ok(!valid({ essay: ' ' }));
  assert.ok(!valid({ essay: 'Hi', wordRange: { min: 80, max: 60 } }));
});
