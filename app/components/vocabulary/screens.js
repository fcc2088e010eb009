export default [
  {
    path: '/vocabulary',
    title: 'vocabulary.title',
    search: 'vocabulary',
    load: () => require('./DecksScreen').DecksScreen,
  },
  { path: '/vocabulary/new', title: 'vocabulary.deck.new', load: () => require('./DeckFormScreen').DeckFormScreen },
  {
    path: '/vocabulary/review',
    title: 'vocabulary.review.title',
    search: 'cardReview',
    load: () => require('./ReviewScreen').ReviewScreen,
  },
  {
    path: '/vocabulary/:deckId',
    title: 'vocabulary.title',
    records: { deckId: 'deck' },
    load: () => require('./DeckScreen').DeckScreen,
  },
  {
    path: '/vocabulary/:deckId/edit',
    title: 'vocabulary.deck.edit',
    records: { deckId: 'deck' },
    load: () => require('./DeckFormScreen').DeckFormScreen,
  },
  {
    path: '/vocabulary/:deckId/paste',
    title: 'vocabulary.paste.title',
    records: { deckId: 'deck' },
    load: () => require('./PasteScreen').PasteScreen,
  },
  {
    path: '/vocabulary/:deckId/cards/new',
    title: 'vocabulary.card.add',
    records: { deckId: 'deck' },
    load: () => require('./CardScreen').CardScreen,
  },
  {
    path: '/vocabulary/:deckId/cards/:cardId',
    title: 'vocabulary.card.edit',
    records: { deckId: 'deck', cardId: 'card' },
    load: () => require('./CardScreen').CardScreen,
  },
];
