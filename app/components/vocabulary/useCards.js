import { useMemo } from 'react';
import { useRecords } from '../../stores/records';

/** The cards of one deck, or of every deck, the soonest due first. */
export function useCards(deckId) {
  const decks = useRecords('deck');
  const cards = useRecords('card');
  return useMemo(() => {
    const ids = new Set(deckId ? [deckId] : decks.map(({ id }) => id));
    return cards.filter(({ data }) => ids.has(data.deckId));
  }, [cards, decks, deckId]);
}
