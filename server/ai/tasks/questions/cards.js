import countBy from 'lodash/countBy.js';
import escapeRegExp from 'lodash/escapeRegExp.js';
import sortBy from 'lodash/sortBy.js';
import { sensesOf } from '#domain/questions/topics.js';

const BLANK = '______';
const MOST_OPTIONS = 5;
/** A piece of a meaning that more cards share than this is a label, such as "noun". */
const MOST_SYNONYMS = 3;

/** The first example that holds the term as a whole word, with the term blanked out. */
function blanked({ term, examples }) {
  const word = new RegExp(`(?<!\\p{Script=Latin})${escapeRegExp(term.trim())}(?!\\p{Script=Latin})`, 'giu');
  return examples?.find((example) => example.match(word))?.replace(word, BLANK);
}

/** The cards that make the best wrong options come first: none close in meaning, and those of the same deck. */
function rivalsOf(card, cards) {
  const uses = countBy(cards.flatMap(sensesOf));
  const senses = sensesOf(card).filter((sense) => uses[sense] <= MOST_SYNONYMS);
  const isClose = (other) => sensesOf(other).some((sense) => senses.includes(sense));
  return sortBy(cards, [isClose, ({ deckId }) => deckId !== card.deckId]);
}

function ask(card, side, { cards, difficulty, say }) {
  const sentence = side === 'term' && difficulty >= 4 && blanked(card);
  const others = rivalsOf(card, cards).slice(0, MOST_OPTIONS);
  const { term, meaning, reading, examples } = card;
  return {
    key: sentence ? 'cardBlank' : { meaning: 'cardMeaning', term: 'cardTerm' }[side],
    values: {
      term,
      meaning,
      sentence,
      reading: reading ? say('cardReading', { reading }) : '',
      example: examples?.[0] ? say('cardExample', { example: examples[0] }) : '',
    },
    answer: card[side],
    wrong: others.map((other) => other[side]),
  };
}

/**
 * Questions from cards that cannot pass for one another (see `builtInTopic`). Easy sets ask for the meaning and
 * harder ones for the term. A card is asked the other way round only when there are fewer cards than questions.
 */
export function fromCards(dice, { cards, difficulty, count, say }) {
  // A few dozen are plenty for ten questions and their wrong options, however large the deck.
  const drawn = dice.some(cards, 50);
  return (difficulty <= 2 ? ['meaning', 'term'] : ['term', 'meaning'])
    .flatMap((side) => drawn.map((card) => ({ card, side })))
    .slice(0, count)
    .map(({ card, side }) => ask(card, side, { cards: dice.shuffle(drawn), difficulty, say }));
}
