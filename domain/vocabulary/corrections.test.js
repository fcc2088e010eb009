import assert from 'node:assert/strict';
import { test } from 'node:test';
import { card } from '../records/vocabulary.js';
import { correctionCard } from './corrections.js';

test('a correction becomes its own sentence, before and after', () => {
  const fields = { before: 'Hello. 😀 I ', quote: 'has', after: ' a pen. It is red.', replacement: 'have' };
  assert.deepEqual(correctionCard({ ...fields, reason: 'Use "have" after "I".' }), {
    term: '😀 I has a pen.',
    meaning: '😀 I have a pen.\nUse "have" after "I".',
  });
});

test('a sentence of ordinary length is whole, and a very long one shows where it was cut', () => {
  const before = 'In autumn, which is my favorite season of all, the weather is cool, so I ';
  const fields = { quote: 'likes', after: ' to walk.', replacement: 'like', reason: 'Agreement.' };
  assert.equal(correctionCard({ ...fields, before }).term, `${before}likes to walk.`);
  const long = correctionCard({ ...fields, before: 'again '.repeat(40), after: ' again'.repeat(40) });
  assert.match(long.term, /^…(again )+likes( again)+…$/);
});

test('a removed word leaves no gap', () => {
  const fields = { before: 'We discussed ', quote: 'about', after: ' it.', replacement: '', reason: 'No preposition.' };
  assert.equal(correctionCard(fields).meaning, 'We discussed it.\nNo preposition.');
});

test('the longest correction still makes a valid card', () => {
  const long = 'word '.repeat(600);
  const fields = correctionCard({ before: long, quote: long, after: long, replacement: long, reason: long });
  assert.ok(card.schema.pick(['term', 'meaning']).isValidSync(fields));
});

test('a card keeps "Mr." and "6.30" inside its sentence', () => {
  const mistake = { before: 'Hello. Mr. Sato ', quote: 'come', after: ' at 6.30 today. We wait.' };
  assert.equal(correctionCard({ ...mistake, replacement: 'comes', reason: '' }).term, 'Mr. Sato come at 6.30 today.');
});
