import countBy from 'lodash/countBy.js';
import memoize from 'lodash/memoize.js';
import round from 'lodash/round.js';
import { addDays, dayOf, timeAt, toInstant } from '../dates.js';
import { MAX_INTERVAL_DAYS, MIN_EASE } from '../records/vocabulary.js';

export const ANSWERS = ['again', 'hard', 'good', 'easy'];

export const USUAL_NEW_PER_DAY = 20;

/** Whether a card's `data` came in a list and has never been answered. */
export const isQueued = ({ queuedAt, dueAt }) => Boolean(queuedAt) && queuedAt === dueAt;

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
    ...(isQueued(card) && { startedOn: dayOf(now) }),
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

/** The data of one card of a list. Cards join the reviews in the order of their `time`, which must not be in the future. */
export const queuedCard = (deckId, fields, time) => ({ ...newCard(deckId, fields, time), queuedAt: toInstant(time) });

/**
 * The cards, soonest due first, with each queued one that is past its deck's daily number shown as due on the day of
 * its turn, and marked `waits`. That day is never stored, so days off pile nothing up, and a new number applies at once.
 */
export function withDailyLimit(cards, decks, today) {
  const perDay = new Map(decks.map(({ id, data }) => [id, data.newPerDay]));
  const startedToday = countBy(
    cards.filter(({ data }) => data.startedOn === today && !isQueued(data)),
    'data.deckId',
  );
  const dueAfter = memoize((days) => toInstant(timeAt(addDays(today, Math.min(days, MAX_INTERVAL_DAYS)))));
  const places = new Map();

  function inTurn(card) {
    const { deckId } = card.data;
    const limit = perDay.get(deckId) ?? USUAL_NEW_PER_DAY;
    const place = places.get(deckId) ?? Math.min(limit, startedToday[deckId] ?? 0);
    places.set(deckId, place + 1);
    return place < limit
      ? card
      : { ...card, data: { ...card.data, dueAt: dueAfter(Math.floor(place / limit)) }, waits: true };
  }

  const spread = cards.map((card) => (isQueued(card.data) ? inTurn(card) : card));
  return places.size ? spread.sort((a, b) => (a.data.dueAt > b.data.dueAt) - (a.data.dueAt < b.data.dueAt)) : cards;
}

/** A card is due from the start of its local day. */
export function dueCards(cards, today) {
  const tomorrow = timeAt(addDays(today, 1));
  return cards.filter(({ data }) => Date.parse(data.dueAt) < tomorrow);
}
