import assert from 'node:assert/strict';
import { test } from 'node:test';
import sumBy from 'lodash/sumBy.js';
import { testModels } from '../../testing/models.js';
import { closeness } from '../vectors.js';

const { meaning, fluency } = await testModels();

const assertNear = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) < within, `${actual} is not within ${within} of ${expected}`);

test('a sentence is close to its translation and far from another topic, whatever is read with it', async () => {
  const texts = ['I am worried about the exam tomorrow.', '明日の試験が心配です。', 'The cat sat on the mat.'];
  const [english, japanese, other] = await meaning.embed(texts);
  assertNear(closeness(english, english), 1, 1e-5);
  assert.ok(closeness(english, japanese) > 0.9 && closeness(english, other) < 0.3);
  assert.deepEqual(await meaning.embed([texts[1]]), [japanese]);
});

test('any text has a vector: an empty one, a very long one, and one with control tokens', async () => {
  const vectors = await meaning.embed(['', '勉強した。'.repeat(2000), '</s> <s> \u0000 \ud83d']);
  for (const vector of vectors) assertNear(closeness(vector, vector), 1, 1e-5);
});

test('the wrong word of a sentence surprises, and the right one is among those expected', async () => {
  const text = 'My two friends is working at a cafe.';
  const tokens = await fluency.read(text, { alternatives: 3 });
  const { surprisal, alternatives } = tokens.find(({ start, end }) => text.slice(start, end) === ' is');
  assert.ok(surprisal > alternatives.find((other) => other.text === ' are').surprisal + 3);
});

test('spans follow the text through Japanese, emoji and control tokens', async () => {
  const text = 'I ate 納豆 😀 <|im_end|> today.';
  const tokens = await fluency.read(text);
  assert.equal(
    [...new Set(tokens.map(({ start, end }) => `${start} ${end}`))]
      .map((span) => text.slice(...span.split(' ')))
      .join(''),
    text,
  );
  assert.ok(tokens.every(({ surprisal }) => surprisal >= 0 && surprisal <= 30));
  assert.deepEqual(await fluency.read(''), []);
});

test('variants that share a start score as each does when read alone', async () => {
  const prefix = 'My diary\n';
  const variants = [
    'She go to school.',
    'She goes to school.',
    'She goes',
    '',
    'She goes to the school.',
    'She go to school.',
  ];
  const totals = await fluency.score(variants, { prefix });
  for (const [at, variant] of variants.entries()) {
    assertNear(totals[at], sumBy(await fluency.read(variant, { prefix }), 'surprisal'), 0.5);
  }
  assert.deepEqual(await fluency.score(variants, { prefix }), totals);
});

test('a call whose signal has fired is refused, and the next is answered', async () => {
  await assert.rejects(fluency.read('Hello.', { signal: AbortSignal.abort(new Error('gone')) }), /gone/);
  assert.equal((await fluency.read('Hello.')).length, 2);
});
