import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import { FEELINGS, isHard, isPleasant } from '#domain/journal/feelings.js';
import { THREAD_TURNS, reflection } from '#domain/records/reflection.js';
import { readFittingSet } from '../../../../fitting/dataSets.js';
import { english } from './english/index.js';
import { reflect } from './builtIn.js';
import { japanese } from './japanese/index.js';
import { BOOKS } from './wording/index.js';

const SETTINGS = { seed: 5, numRuns: 300 };
const LINES = mapValues({ en: 'journal-en-fit', ja: 'journal-ja-fit' }, (name) =>
  readFittingSet(name).map(({ text }) => text),
);
const ODD = ['%{quote}', '$&', '😭', '...', '?!', 'constructor', 'a'.repeat(300), 'あ'.repeat(300), '👩‍👩‍👧'.repeat(30)];

const entries = fc.constantFrom('en', 'ja').chain((code) => {
  const line = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...LINES[code]) },
    fc.constantFrom(...ODD),
    fc.string({ unit: 'grapheme' }),
  );
  const text = fc
    .tuple(fc.array(line, { minLength: 1, maxLength: 5 }), fc.constantFrom(' ', '\n', ', ', ' but ', '。'))
    .map(([lines, between]) => lines.join(between).replace(/[“”「」]/g, ''))
    .filter((joined) => joined.trim());
  return fc.record({
    code: fc.constant(code),
    texts: fc.array(text, { minLength: 1, maxLength: THREAD_TURNS + 1 }),
    mood: fc.option(fc.integer({ min: 1, max: 5 })),
    feelings: fc.subarray(FEELINGS, { maxLength: 2 }),
    seed: fc.nat(),
  });
});

/** Reflects on each text in turn, as answers in one thread. */
function converse({ code = 'en', texts, seed = 1, ...picks }) {
  const turns = [];
  for (const text of texts) turns.push({ text, ...reflect({ text, ...picks, thread: [...turns] }, code, seed) });
  return turns;
}

const always = (check) => fc.assert(fc.property(entries, check), SETTINGS);
const phrasesIn = (part) => (typeof part === 'string' ? [part] : Object.values(part).flatMap(phrasesIn));

test('every reflection is a valid record, and its quotations are really in the entry', () =>
  always((entry) => {
    for (const { text, ...made } of converse(entry)) {
      reflection.schema.validateSync({ ...made, createdAt: '2027-01-06T00:00:00Z' }, { strict: true });
      assert.ok(made.summary.isWellFormed());
      for (const [, quote] of phrasesIn([made.summary, made.question, made.step])
        .join(' ')
        .matchAll(/[“「]([^”」]*)[”」]/g)) {
        assert.ok(quote && text.includes(quote), quote);
      }
    }
  }));

test('a thread never repeats a question or a step', () =>
  always((entry) => {
    const turns = converse(entry);
    for (const part of ['question', 'step']) assert.equal(new Set(turns.map((turn) => turn[part])).size, turns.length);
  }));

test('it is never cheerful at a low mood or a hard feeling that was picked', () =>
  always((entry) => {
    const { code, mood, feelings } = entry;
    fc.pre(mood === 1 || mood === 2 || feelings.some(isHard));
    const book = BOOKS[code];
    const cheer = phrasesIn([
      book.good,
      book.goodMood,
      book.guessedGood,
      book.cases.goodAgain,
      FEELINGS.filter(isPleasant).map((key) => book.feelings[key].heard),
    ]);
    for (const made of converse(entry)) {
      const said = [made.summary, made.question, made.step].join(' ');
      assert.deepEqual(
        cheer.filter((phrase) => said.includes(phrase)),
        [],
      );
      assert.ok(!isPleasant(made.feelings[0]) || feelings.includes(made.feelings[0]));
    }
  }));

test('grief, bullying and illness at home never get a study step, whatever else went well', () => {
  for (const text of [
    'I aced my test and had so much fun. My dog died.',
    'They keep bullying me. I will redo the quiz.',
    '満点でうれしい。母が入院した。',
  ]) {
    const [made] = converse({ code: /[ぁ-ん]/.test(text) ? 'ja' : 'en', texts: [text] });
    assert.deepEqual([isHard(made.feelings[0]), made.stepIsStudy], [true, false], text);
  }
});

test('the wording varies between requests, and one seed gives one wording', () => {
  const wordings = (seeds) =>
    new Set(seeds.map((seed) => JSON.stringify(reflect({ text: "I'm worried about the exam" }, 'en', seed))));
  assert.ok(wordings([1, 2, 3, 4, 5, 6]).size >= 5);
  assert.equal(wordings([1, 1]).size, 1);
});

test('an answer that names a piece of work becomes the step', () => {
  const [, made] = converse({ texts: ['I have so much homework', 'the lab report'] });
  assert.match(made.step, /“the lab report”/);
  assert.equal(made.stepIsStudy, true);
});

test('an answer is read in the light of its thread, and "idk" gets an easier question', () => {
  const [, scared, unsure] = converse({ texts: ['Exam tomorrow', 'scared', 'idk'] });
  assert.ok(BOOKS.en.troubles.exam.out.includes(scared.outOfHands[0]));
  assert.ok(BOOKS.en.cases.dontKnow.questions.includes(unsure.question));
});

test('the student’s own plan becomes the step', () => {
  const [made] = converse({ texts: ["I don't understand moles. Maybe I could ask Priya tomorrow."] });
  assert.match(made.step, /“Maybe I could ask Priya tomorrow”/);
});

test('both languages have wording for every feeling and topic, and none of it diagnoses', () => {
  for (const { code, troubles, goodTopics } of [english, japanese]) {
    const book = BOOKS[code];
    assert.deepEqual(Object.keys(book.feelings).sort(), FEELINGS.toSorted());
    assert.deepEqual(Object.keys(book.troubles).sort(), Object.keys(troubles).sort());
    assert.deepEqual(Object.keys(book.good).sort(), [...Object.keys(goodTopics), 'general'].sort());
    assert.doesNotMatch(phrasesIn(book).join(' '), /depress|disorder|adhd|diagnos|therap|うつ|障害|診断/i);
  }
  assert.deepEqual(Object.keys(BOOKS.ja), Object.keys(BOOKS.en));
});
