import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entryFingerprint, isOutdated } from './reflection.js';

const entry = { text: 'Long day', mood: 2, feelings: ['tired', 'sad'], date: '2027-01-05' };
const reflection = { fingerprint: entryFingerprint(entry) };

test('a reflection is outdated when the text, the mood or the feelings change', () => {
  for (const change of [{ text: 'Long week' }, { mood: null }, { feelings: ['tired'] }]) {
    assert.equal(isOutdated(reflection, { ...entry, ...change }), true);
  }
});

test('a new date, outer spaces or the order of feelings leave it current', () => {
  assert.equal(isOutdated(reflection, { text: ' Long day\n', mood: 2, feelings: ['sad', 'tired'] }), false);
});
