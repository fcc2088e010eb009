import countBy from 'lodash/countBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { nameKey } from '../text.js';
import { CORRECTIONS_DECK_ID } from '../vocabulary/corrections.js';

/** Five cards give every question its wrong options and, asked both ways, a full set of ten. */
export const MIN_CARDS = 5;

// Whole names only: "English history" and "Mathematical logic" are not subjects that the built-in engine knows.
const NAMES = {
  math: ['math', 'maths', 'mathematics', '数学', '算数'],
  arithmetic: ['arithmetic', '計算', '四則計算'],
  algebra: ['algebra', 'equations', '代数', '方程式'],
  charts: ['chart reading', 'charts', 'graphs', 'グラフ', 'グラフの読み取り'],
  reading: ['english reading', 'english', 'reading', 'toeic', '英語', '英語読解', '英文読解'],
  cards: ['vocabulary', 'my cards', '単語', '語彙', '単語カード'],
};

export const BUILT_IN_TOPICS = Object.keys(NAMES);

export const EXAM_STYLES = ['school', 'entrance', 'toeic'];

/** The API takes any words for a style, and those it does not know count as a school exam. */
export function examStyleOf(style) {
  if (/toeic/.test(nameKey(style))) return 'toeic';
  return /entrance|入試|受験/.test(nameKey(style)) ? 'entrance' : 'school';
}

/** The pieces of a card's meaning: its senses, and any label such as "noun". */
export const sensesOf = ({ meaning }) =>
  uniq(
    meaning
      .split(/[,;、，；/\n]/)
      .map(nameKey)
      .filter(Boolean),
  );

/**
 * The cards that no other could pass for: the term is the card's alone, and so is some piece of the meaning. A copy of a
 * card, also one with its sides reversed, counts once.
 */
function unambiguous(cards) {
  const distinct = uniqBy(cards, ({ term, meaning }) => [term, meaning].map(nameKey).sort().join('\n'));
  const keyed = distinct.map((card) => ({ card, term: nameKey(card.term), senses: sensesOf(card) }));
  const uses = countBy(keyed.flatMap(({ term, senses }) => uniq([term, ...senses])));
  const isOwn = (key) => uses[key] === 1;
  return keyed.filter(({ term, senses }) => isOwn(term) && senses.some(isOwn)).map(({ card }) => card);
}

function fromCards(decks, cards) {
  const deckIds = new Set(decks.map(({ id }) => id));
  const usable = unambiguous(cards.map(({ data }) => data).filter(({ deckId }) => deckIds.has(deckId)));
  return usable.length >= MIN_CARDS ? { topic: 'cards', cards: usable } : { refusal: 'too_few_cards' };
}

const wordDecksOf = (decks) => decks.filter(({ id }) => id !== CORRECTIONS_DECK_ID);
const decksNamed = (key, decks) => wordDecksOf(decks).filter(({ data }) => nameKey(data.name) === key);

/** The decks whose cards a subject could draw on. For most subjects there are none, and no card need be read. */
export function decksFor(subject, decks) {
  const key = nameKey(subject);
  return NAMES.cards.includes(key) ? wordDecksOf(decks) : decksNamed(key, decks);
}

/**
 * What the built-in engine would make of a subject: `{topic, cards?}`, or `{refusal}`. The app asks before
 * Generate, and the server before it reserves credits. A deck that has enough cards comes before a topic.
 */
export function builtInTopic(subject, { decks, cards }) {
  const key = nameKey(subject);
  const named = decksNamed(key, decks);
  const fromDeck = named.length ? fromCards(named, cards) : { refusal: 'unsupported_subject' };
  const topic = BUILT_IN_TOPICS.find((name) => NAMES[name].includes(key));
  if (fromDeck.topic || !topic) return fromDeck;
  return topic === 'cards' ? fromCards(wordDecksOf(decks), cards) : { topic };
}
