import round from 'lodash/round.js';
import { addDays, dayOf, timeAt, toInstant } from '../dates.js';
import { MAX_INTERVAL_DAYS, MIN_EASE } from '../records/vocabulary.js';

export const ANSWERS = ['again', 'hard', 'good', 'easy'];

/** Drops the noise of binary fractions: 50 × 1.1 is 55 days, not a hair over and so 56. */
const exact = (number) => round(number, 9);

const GROWTH = { hard: () => 1.2, good: (ease) => ease, easy: (ease) => ease * 1.3 };

export function nextInterval({ intervalDays, ease }, answer) {
  if (answer === 'again') return 1;
  return Math.min(MAX_INTERVAL_DAYS, Math.ceil(exact(intervalDays * GROWTH[answer](ease))));
}

/** The fields of a card that an answer changes. */
export function answerCard(card, answer, now) {
  const intervalDays = nextInterval(card, answer);
  return {
    ease: answer === 'again' ? Math.max(MIN_EASE, exact(card.ease - 0.2)) : card.ease,
    intervalDays,
    dueAt: toInstant(timeAt(addDays(dayOf(now), intervalDays))),
  };
}

/** The data of a card that has never been reviewed, and so is due at once. */
export const newCard = (deckId, fields, now) => ({
  examples: [],
  collocations: [],
  ...fields,
  deckId,
  sourceId: deckId,
  ease: 2.5,
  intervalDays: 1,
  dueAt: toInstant(now),
});

/** A card is due from the start of its local day. */
export function dueCards(cards, today) {
  const tomorrow = timeAt(addDays(today, 1));
  return cards.filter(({ data }) => Date.parse(data.dueAt) < tomorrow);
}
