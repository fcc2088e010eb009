import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countWords } from './grading.js';
import { asTyped } from './pasted.js';

const typed = (text) => asTyped(text, (word) => word !== 'wellknown').text;

test('pasted text reads as it would have been typed', () => {
  const cases = [
    ['We need infor-\nmation.', 'We need information.'],
    ['It is well-\r\nknown.', 'It is well-known.'],
    ['in\u00adfor\u200bma\u2060tion\ufeff is ﬁne', 'information is fine'],
    ['Yes，it is．Ｉ agree！So（really）do you？', 'Yes, it is. I agree! So (really) do you?'],
    ['  One\u00a0 two\u3000three.\r\n\r\n\tFour. ', 'One two three.\nFour.'],
    ['Dear Ms Sato,\nthank you.\nBest,\nYuki', 'Dear Ms Sato,\nthank you.\nBest,\nYuki'],
    [
      'Last summer my family and some of\nour friends went by train to see\nKyoto, which none of us had seen.\nIt rained.\n\nWe went home.',
      'Last summer my family and some of our friends went by train to see Kyoto, which none of us had seen. It rained.\nWe went home.',
    ],
  ];
  for (const [pasted, expected] of cases) assert.equal(typed(pasted), expected);
});

test('words are counted as they would have been typed', () => {
  assert.equal(countWords('Infor-\nmation，ne\u200bws。Good'), 3);
});

test('every character of the typed text leads back to the essay, in order', () => {
  const pieces = ['a', 'word', 'B', ' ', '\n', '\r\n', '-', '\u00ad', '\u200b', '，', '（', 'ﬁ', '😀', '.', '\ufeff'];
  const property = fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 30 }), (parts) => {
    const essay = parts.join('');
    const { text, sources } = asTyped(essay);
    assert.equal(sources.length, text.length);
    sources.forEach(([start, end], at) => {
      assert.ok(start < end && end <= essay.length && start >= (sources[at - 1]?.[0] ?? 0));
      if (/[a-eB]/.test(text[at])) assert.equal(essay.slice(start, end), text[at]);
    });
  });
  fc.assert(property, { seed: 4 });
});
