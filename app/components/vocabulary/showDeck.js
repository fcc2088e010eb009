import { go, goBack } from '../../ui';

/** Leaves a form for its deck, which is not behind it when a link or a reload opened the form. */
export function showDeck(deckId) {
  goBack();
  go(`/vocabulary/${deckId}`);
}
