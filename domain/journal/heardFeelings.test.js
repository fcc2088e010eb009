import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entryFingerprint } from '../records/reflection.js';
import { chosenAfterTap, countedFeelings, feelingsToTap, hasNewFeelings } from './heardFeelings.js';

const ENTRY = { text: 'Sat for four hours' };
const fingerprint = entryFingerprint(ENTRY);
const NAMED = { fingerprint, feelings: ['sad', 'tired'], offeredFeelings: ['bored', 'angry', 'calm'] };
const UNSURE = { fingerprint, feelings: [], offeredFeelings: ['bored', 'angry', 'calm'] };

const tapped = (reflection, ...taps) =>
  taps.reduce((data, feeling) => ({ ...data, chosenFeelings: chosenAfterTap(data, feeling) }), reflection);

test('feelings that are only offered are not counted until one is tapped', () => {
  assert.deepEqual(feelingsToTap(ENTRY, UNSURE), ['bored', 'angry', 'calm']);
  assert.deepEqual(countedFeelings(ENTRY, UNSURE), []);
  assert.deepEqual(countedFeelings(ENTRY, tapped(UNSURE, 'calm')), ['calm']);
});

test('one tap replaces a guess, or takes back a part of it, and further taps add', () => {
  const counted = (...taps) => countedFeelings(ENTRY, tapped(NAMED, ...taps));
  assert.deepEqual(counted(), ['sad', 'tired']);
  assert.deepEqual(counted('bored'), ['bored']);
  assert.deepEqual(counted('sad'), ['tired']);
  assert.deepEqual(counted('sad', 'tired'), []);
  assert.deepEqual(counted('bored', 'tired'), ['bored', 'tired']);
});

test('the feelings to tap keep their places when one is tapped', () =>
  assert.deepEqual(feelingsToTap(ENTRY, tapped(NAMED, 'angry', 'proud')), ['sad', 'tired', 'bored', 'angry', 'proud']));

test('an edit of the entry drops a guess, but not what the student tapped', () => {
  const edited = { text: 'Sat for five hours' };
  assert.deepEqual(countedFeelings(edited, NAMED), []);
  assert.deepEqual(countedFeelings(edited, tapped(NAMED, 'bored')), ['bored']);
});

test('feelings picked on the entry are neither questioned nor joined by a guess', () => {
  const picked = { ...ENTRY, feelings: ['proud'] };
  assert.deepEqual([feelingsToTap(picked, NAMED), countedFeelings(picked, NAMED)], [[], ['proud']]);
});

test('only a feeling that it had not heard is a reason to reflect again', () =>
  assert.deepEqual([NAMED, tapped(NAMED, 'sad'), tapped(NAMED, 'bored')].map(hasNewFeelings), [false, false, true]));
