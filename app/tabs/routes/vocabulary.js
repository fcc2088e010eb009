import {
  CardScreen,
  DeckFormScreen,
  DeckScreen,
  DecksScreen,
  PasteScreen,
  ReviewScreen,
} from '../../components/vocabulary';

export default [
  { path: '/vocabulary', title: 'vocabulary.title', screen: DecksScreen },
  { path: '/vocabulary/new', title: 'vocabulary.deck.new', screen: DeckFormScreen },
  { path: '/vocabulary/review', title: 'vocabulary.review.title', screen: ReviewScreen },
  { path: '/vocabulary/:deckId', title: 'vocabulary.title', screen: DeckScreen },
  { path: '/vocabulary/:deckId/edit', title: 'vocabulary.deck.edit', screen: DeckFormScreen },
  { path: '/vocabulary/:deckId/paste', title: 'vocabulary.paste.title', screen: PasteScreen },
  { path: '/vocabulary/:deckId/cards/new', title: 'vocabulary.card.add', screen: CardScreen },
  { path: '/vocabulary/:deckId/cards/:cardId', title: 'vocabulary.card.edit', screen: CardScreen },
];
