import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CORRECTIONS_DECK_ID } from '../vocabulary/corrections.js';
import { builtInTopic, examStyleOf } from './topics.js';

const decks = [
  { id: 'verbs', data: { name: 'Verbs' } },
  { id: CORRECTIONS_DECK_ID, data: { name: 'Essay corrections' } },
];
const cardsIn = (deckId, pairs) => pairs.map(([term, meaning]) => ({ data: { deckId, term, meaning } }));
const FIVE = ['constructor', 'eat', 'sleep', 'read', 'swim'].map((term) => [term, `to ${term}`]);
const topicOf = (subject, cards = []) => builtInTopic(subject, { decks, cards });

test('knows its topics by whole name, in either language', () => {
  assert.deepEqual(
    [' ＭＡＴＨ ', '数学', 'Algebra', 'TOEIC', '英語'].map((subject) => topicOf(subject).topic),
    ['math', 'math', 'algebra', 'reading', 'reading'],
  );
  for (const subject of ['History', 'English history', 'Mathematical logic', '', 'constructor'])
    assert.deepEqual(topicOf(subject), { refusal: 'unsupported_subject' });
});

test('a deck needs five cards, and corrections and cards of a deleted deck do not count', () => {
  assert.equal(topicOf('verbs', cardsIn('verbs', FIVE)).cards.length, 5);
  assert.equal(topicOf('Vocabulary', cardsIn('verbs', FIVE)).cards.length, 5);
  for (const cards of [cardsIn('verbs', FIVE.slice(1)), cardsIn(CORRECTIONS_DECK_ID, FIVE), cardsIn('gone', FIVE)])
    assert.deepEqual(topicOf('Vocabulary', cards), { refusal: 'too_few_cards' });
});

test('a deck named like a topic is what is asked about, once it has enough cards', () => {
  const topicWith = (pairs) =>
    builtInTopic('TOEIC', { decks: [{ id: 'own', data: { name: 'TOEIC' } }], cards: cardsIn('own', pairs) }).topic;
  assert.deepEqual([topicWith(FIVE), topicWith(FIVE.slice(1))], ['cards', 'reading']);
});

test('cards that could pass for one another are left out, and a plain or reversed copy counts once', () => {
  const alike = [
    ['big', 'large, important'],
    ['major', 'Important'],
    ['run', '走る'],
    ['Run', '経営する'],
  ];
  const { cards } = topicOf('Verbs', cardsIn('verbs', [...FIVE, ...alike, FIVE[1], FIVE[2].toReversed()]));
  assert.deepEqual(
    cards.map(({ term }) => term),
    [...FIVE.map(([term]) => term), 'big'],
  );
});

test('any words name an exam style', () => {
  assert.deepEqual(['TOEIC Part 7', '大学入試', 'entrance', 'quiz'].map(examStyleOf), [
    'toeic',
    'entrance',
    'entrance',
    'school',
  ]);
});

test('meanings may share a label or a word, however it is set apart', () => {
  for (const label of ['noun ', 'noun\n', 'noun, ', 'n.; ', '名詞、', 'an animal / ']) {
    const pairs = Object.entries({ cat: '猫', dog: '犬', bird: '鳥', fish: '魚', cow: '牛' });
    const labelled = pairs.map(([term, meaning]) => [term, label + meaning]);
    assert.equal(topicOf('Verbs', cardsIn('verbs', labelled)).cards?.length, 5, label);
  }
});
