import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changesBetween } from './changes.js';
import { correctedSentences, correctionsOf, inSentence, markedPieces } from './corrections.js';
import { correctionsIn } from './testing/grades.js';

const RUNS = { seed: 4, numRuns: 300 };
const text = fc.string({ unit: fc.constantFrom('a', 'is', ' ', ' ', '.', '\n', '。', '本', '😀'), maxLength: 30 });

const sentencesOf = (essay, edits) =>
  correctedSentences(essay, correctionsIn(essay, edits)).map(({ start, end }) => essay.slice(start, end));

test('only "has" is marked after two emoji', () => {
  const essay = 'Hello. 😀😀 I has a pen.';
  const pieces = markedPieces(essay, { corrections: correctionsIn(essay, [['has', 'have']]) });
  assert.deepEqual(
    pieces.map((piece) => [piece.text, Boolean(piece.correction)]),
    [
      ['Hello. 😀😀 I ', false],
      ['has', true],
      [' a pen.', false],
    ],
  );
});

test('there is one card for each corrected sentence, and none for a clean one', () => {
  const essay = 'Dear Sam\nMr. Lee go to the U.S. at 3.30 and buy it. It is fine. "She like it!" 本を読む。私わ好き。';
  const edits = [
    ['go', 'goes'],
    ['buy', 'buys'],
    ['like', 'likes'],
    ['わ', 'は'],
  ];
  assert.deepEqual(sentencesOf(essay, edits), [
    'Mr. Lee go to the U.S. at 3.30 and buy it.',
    '"She like it!"',
    '私わ好き。',
  ]);
});

test('a correction across two sentences joins them', () => {
  assert.deepEqual(sentencesOf('Fine. I left. Because it rained.', [['left. Because', 'left because']]), [
    'I left. Because it rained.',
  ]);
});

test('a correction that misquotes the essay or overlaps another is left out', () => {
  const [first, second] = correctionsIn('I has a apple', [
    ['has a', 'have a'],
    ['apple', 'pear'],
  ]);
  const corrections = [second, first, { ...first, start: 6, quote: 'a' }, { ...second, start: 0, end: 1 }];
  assert.deepEqual(correctionsOf({ essay: 'I has a apple', corrections }), [first, second]);
});

test("a starred correction's sentence has its other errors mended, unless they were dismissed", () => {
  const essay = 'Hello. He go to a old colour shop. Bye.';
  const corrections = correctionsIn(essay, [
    ['go', 'goes'],
    ['a old', 'an old'],
    ['colour', 'color'],
  ]);
  const { before, quote, after } = inSentence(
    essay,
    corrections,
    { [corrections[2].start]: 'dismissed' },
    corrections[1],
  );
  assert.deepEqual([before, quote, after], ['He goes to ', 'a old', ' colour shop.']);
});

test('every correction is on exactly one card, and the pieces spell the essay', () => {
  fc.assert(
    fc.property(text, fc.array(fc.tuple(fc.nat(30), fc.nat(5))), (essay, spans) => {
      const quoted = spans.map(([start, length]) => ({
        start,
        end: start + length,
        quote: essay.slice(start, start + length),
      }));
      const corrections = correctionsOf({ essay, corrections: quoted });
      const spelt = (part) =>
        markedPieces(essay, part)
          .map((piece) => piece.text)
          .join('');
      const sentences = correctedSentences(essay, corrections);
      assert.equal(spelt({ corrections }), essay);
      assert.deepEqual(
        sentences.flatMap((sentence) => sentence.corrections),
        corrections,
      );
      for (const sentence of sentences) assert.equal(spelt(sentence), essay.slice(sentence.start, sentence.end));
      for (const each of corrections) assert.equal(inSentence(essay, corrections, {}, each).quote, each.quote);
    }),
    RUNS,
  );
});

test('a diff shows whole words and phrases, and single Japanese characters', () => {
  assert.deepEqual(changesBetween('She go at school.', 'She goes to school.'), [
    { same: 'She ' },
    { removed: 'go at', added: 'goes to' },
    { same: ' school.' },
  ]);
  assert.deepEqual(changesBetween('私わ学生', '私は学生'), [
    { same: '私' },
    { removed: 'わ', added: 'は' },
    { same: '学生' },
  ]);
});

test('two long texts with nothing in common are one change', () => {
  const [before, after] = ['あ'.repeat(3000), 'い'.repeat(3000)];
  assert.deepEqual(changesBetween(before, after), [{ removed: before, added: after }]);
});

test('a diff spells both of its texts', () => {
  fc.assert(
    fc.property(text, text, (before, after) => {
      const side = (name) =>
        changesBetween(before, after)
          .map((change) => change.same ?? change[name])
          .join('');
      assert.deepEqual([side('removed'), side('added')], [before, after]);
    }),
    RUNS,
  );
});
