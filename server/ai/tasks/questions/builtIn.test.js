import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { builtInTopic, EXAM_STYLES } from '#domain/questions/topics.js';
import { question } from '#domain/records/questionSet.js';
import { makeQuestions } from './builtIn.js';
import { equation, rightOptions, solutions } from './testing/solve.js';

const requests = fc.record({
  style: fc.constantFrom(...EXAM_STYLES),
  difficulty: fc.integer({ min: 1, max: 5 }),
  count: fc.integer({ min: 1, max: 10 }),
  seed: fc.uuid(),
});
const forAll = (...args) => fc.assert(fc.property(...args), { seed: 1, numRuns: 150 });

function assertWellFormed(items, { style, count }) {
  assert.equal(new Set(items.map(({ stem, texts, chart }) => JSON.stringify([stem, texts, chart]))).size, count);
  for (const item of items) {
    question.validateSync(item, { strict: true });
    assert.equal(new Set(item.options).size, style === 'entrance' ? 5 : 4);
    assert.ok(item.options.includes(item.answer));
  }
}

/** Each line of working must be true, for the solution when it has unknowns. */
function assertWorking({ stem, explanation }) {
  const [x, y] = stem.includes('=') ? solutions(stem).at(-1) : [];
  for (const line of explanation.split('\n').filter((text) => text.includes('=')))
    assert.ok(equation(line)(x, y), `${stem}: ${line}`);
}

for (const topic of ['math', 'arithmetic', 'algebra', 'charts', 'reading']) {
  test(`${topic}: an independent solver finds the answer, and no other option, right`, () => {
    forAll(requests, (request) => {
      const items = makeQuestions({ ...request, topic, language: 'en' });
      assertWellFormed(items, request);
      for (const item of items) {
        assert.deepEqual(rightOptions(item), [item.answer], JSON.stringify(item));
        assertWorking(item);
      }
    });
  });

  test(`${topic}: Japanese gives the same questions, with true working`, () => {
    forAll(requests, (request) => {
      const [english, japanese] = ['en', 'ja'].map((language) => makeQuestions({ ...request, topic, language }));
      const place = ({ options, answer }) => options.indexOf(answer);
      assert.deepEqual(japanese.map(place), english.map(place));
      assert.doesNotMatch(JSON.stringify([english, japanese]), /undefined|NaN|%\{/);
      for (const item of japanese) {
        assert.match(item.explanation, /[ぁ-ん]/);
        assertWorking(item);
      }
    });
  });
}

test('the answer is as likely in one place as in another', () => {
  const places = [0, 0, 0, 0];
  for (let seed = 0; seed < 200; seed += 1) {
    const items = makeQuestions({ topic: 'math', style: 'school', difficulty: 3, count: 10, language: 'en', seed });
    for (const { options, answer } of items) places[options.indexOf(answer)] += 1;
  }
  assert.ok(Math.min(...places) > 440 && Math.max(...places) < 560, String(places));
});

const cardsOf = (rows) =>
  builtInTopic('Words', {
    decks: [{ id: 'words', data: { name: 'Words' } }],
    cards: rows.map((row) => ({ data: { deckId: 'words', ...row } })),
  }).cards;

test('cards: exactly one option belongs with the question, on any card of the deck', () => {
  const word = (mark) => fc.nat(60).map((number) => `${mark}${number}`);
  const decks = fc.array(fc.record({ term: word('t'), meaning: word('m') }), { minLength: 10, maxLength: 25 });
  forAll(requests, decks, (request, rows) => {
    const cards = cardsOf(rows);
    fc.pre(Boolean(cards));
    const items = makeQuestions({ ...request, topic: 'cards', cards, language: 'en' });
    assertWellFormed(items, request);
    for (const { stem, options, answer } of items) {
      const asked = /“(.+)”/.exec(stem)[1];
      const paired = (option) => rows.some((row) => [asked, option].every((side) => Object.values(row).includes(side)));
      assert.deepEqual(options.filter(paired), [answer]);
    }
  });
});

test('cards: a hard set blanks the whole term out of its example, and takes any text as text', () => {
  const cards = cardsOf([
    { term: 'art', meaning: '芸術', examples: ['Start now.', 'Art is long, and art is kind.'] },
    { term: '猫', meaning: 'cat', examples: ['猫が好きです。'] },
    { term: 'C++ (', meaning: '%{term} $&', examples: ['I write C++ ( daily'] },
    { term: 'go', meaning: '行く', examples: ['She went home.'] },
    { term: 'see', meaning: '見る' },
  ]);
  const items = makeQuestions({ topic: 'cards', cards, style: 'school', difficulty: 5, count: 5, language: 'en' });
  assert.deepEqual(Object.fromEntries(items.map(({ answer, stem }) => [answer, stem])), {
    art: 'Which term, meaning “芸術”, fills the blank?\n______ is long, and ______ is kind.',
    猫: 'Which term, meaning “cat”, fills the blank?\n______が好きです。',
    'C++ (': 'Which term, meaning “%{term} $&”, fills the blank?\nI write ______ daily',
    go: 'Which term means “行く”?',
    see: 'Which term means “見る”?',
  });
});

test('a card that shares a sense with the answer is no wrong option while others will do', () => {
  const meanings = {
    big: 'large, important',
    major: 'chief, important',
    red: '赤',
    blue: '青',
    wet: 'damp',
    dry: 'arid',
  };
  const cards = Object.entries(meanings).map(([term, meaning]) => ({ term, meaning: `adj.\n${meaning}` }));
  const paper = { topic: 'cards', cards, style: 'school', difficulty: 3, count: 6, language: 'en' };
  for (const seed of ['a', 'b', 'c']) {
    const { options } = makeQuestions({ ...paper, seed }).find(({ answer }) => answer === 'big');
    assert.deepEqual([options.length, options.includes('major')], [4, false]);
  }
});
