import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMORY_ID, isMemoryOn, withMemory } from './memory.js';

const RECORDS = {
  worry: { data: { date: '2027-05-03', text: 'So worried about the test' } },
  reply: { data: { step: 'Try one question.' } },
  helped: { data: { date: '2027-05-04', text: 'the walk\nhelped, $& %{date}' } },
};
const REFLECTION = {
  language: 'en',
  summary: 'Tests loom.',
  question: 'Which topic?',
  recalls: [
    { entryId: 'worry', reflectionId: 'reply', wording: 'On %{date} it was: %{step}', question: 'How did it go?' },
    { entryId: 'helped', wording: 'You wrote “%{quote}”.' },
  ],
};

const shownWith = (changes) => {
  const { summary, question } = withMemory(REFLECTION, (id) => ({ ...RECORDS, ...changes })[id]);
  return [...summary.split('\n\n'), question];
};

test('a recall is filled in from the earlier records, and asks its own question', () =>
  assert.deepEqual(shownWith({}), [
    'Tests loom.',
    'On May 3 it was: Try one question.',
    'You wrote “the walk helped, $& %{date}”.',
    'How did it go?',
  ]));

test('a recall goes with its entry or its reflection', () => {
  assert.deepEqual(shownWith({ worry: undefined, helped: undefined }), ['Tests loom.', 'Which topic?']);
  assert.deepEqual(shownWith({ reply: undefined, helped: undefined }), ['Tests loom.', 'Which topic?']);
});

test('words that were edited out of an entry are no longer quoted', () =>
  assert.equal(shownWith({ helped: { data: { date: '2027-05-04', text: 'tea' } } })[2], 'You wrote “tea”.'));

test('memory is on until it is turned off', () => {
  const off = (id) => (id === MEMORY_ID ? { data: { on: false } } : undefined);
  assert.deepEqual([isMemoryOn(() => undefined), isMemoryOn(off)], [true, false]);
});
