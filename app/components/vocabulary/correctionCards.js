import { correctionCard, correctionCardId, CORRECTIONS_DECK_ID } from '#domain/vocabulary/corrections.js';
import { newCard } from '#domain/vocabulary/schedule.js';
import { records } from '../../stores/records';
import { translate } from '../../ui';

/**
 * Makes a card of a starred essay correction, `{id, before, quote, after, replacement, reason}`, and its deck when
 * that is missing. `before` and `after` are the essay on each side of the quote. A card that exists keeps its progress.
 */
export async function addCorrectionCard({ id, ...correction }) {
  const cardId = correctionCardId(id);
  if (records.get(cardId)) return;
  const card = { type: 'card', id: cardId, data: newCard(CORRECTIONS_DECK_ID, correctionCard(correction), Date.now()) };
  const deck = {
    type: 'deck',
    id: CORRECTIONS_DECK_ID,
    data: { name: translate('vocabulary.correctionsDeck'), language: translate('vocabulary.english') },
  };
  await records.save(records.get(deck.id) ? [card] : [deck, card]);
}

export const removeCorrectionCard = (id) => records.remove(correctionCardId(id));
