import { withDailyLimit } from '#domain/vocabulary/schedule.js';
import { useMemo } from 'react';
import { useRecords } from '../../stores/records';
import { useToday } from '../../ui';

/** The cards of one deck, or of every deck, the soonest due first. New cards are due at their deck's daily number. */
export function useCards(deckId) {
  const decks = useRecords('deck');
  const cards = useRecords('card');
  const today = useToday();
  return useMemo(() => {
    const ids = new Set(deckId ? [deckId] : decks.map(({ id }) => id));
    return withDailyLimit(
      cards.filter(({ data }) => ids.has(data.deckId)),
      decks,
      today,
    );
  }, [cards, decks, deckId, today]);
}
