import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sentencesOf } from './sentences.js';

for (const marked of [
  'Mr. Sato comes at 6.30 today.| We wait.',
  'Wonder is by R. J. Palacio.| I liked it.',
  'J.K. Rowling and John F. Kennedy wrote books.| So do I.| It is fun.',
  'We chose plan B.| It worked.',
  'I read p. 42 at 6 p.m. today, e.g. the map.| I stopped at 9 p.m.| Then I slept.',
  '"Why?" she asked.| He said "No."| They left!| Really?!| yes.| ok',
  'I was tired.|I gave up.| See example.com for more.',
  '1. Read it\n|2. Write it',
  '疲れた。|「もう無理。」と思った！|でも寝る?|明日は３．５時間やる．|以上',
])
  test(`splits ${JSON.stringify(marked)}`, () =>
    assert.deepEqual(
      sentencesOf(marked.replaceAll('|', '')).map(({ text }) => text),
      marked.split('|').map((sentence) => sentence.trim()),
    ));

test('sentences quote the text, in order, and leave out only spaces', () => {
  const piece = fc.constantFrom('Mr', 'a', 'I', 'R', '6', '.', '. ', '?', '"', '。', '」', 'と', '\n', ' ', '😀');
  const check = fc.property(fc.string({ unit: piece, maxLength: 40 }), (text) => {
    const sentences = sentencesOf(text);
    for (const sentence of sentences) assert.equal(text.slice(sentence.start, sentence.end), sentence.text);
    assert.equal(sentences.flatMap((sentence) => sentence.text.split(/\s/)).join(''), text.replace(/\s/g, ''));
  });
  fc.assert(check, { seed: 1, numRuns: 500 });
});
