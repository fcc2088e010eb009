import { number, object } from 'yup';
import { day, id, instant, list, requiredText, text, whole } from './fields.js';

export const DECK_LIMITS = { name: 60, language: 40, newPerDay: 1_000_000 };
export const CARD_LIMITS = { term: 300, reading: 300, meaning: 1000, line: 1000, lines: 20 };
export const MIN_EASE = 1.3;
export const MAX_INTERVAL_DAYS = 36500;

export const deck = {
  keptFields: ['name'],
  schema: object({
    name: requiredText(DECK_LIMITS.name),
    language: requiredText(DECK_LIMITS.language),
    newPerDay: whole(1, DECK_LIMITS.newPerDay),
  }),
};

export const card = {
  orderBy: 'dueAt',
  keptFields: ['term', 'reading', 'meaning', 'examples', 'collocations'],
  together: [
    ['ease', 'intervalDays', 'dueAt'],
    ['deckId', 'sourceId'],
  ],
  schema: object({
    deckId: id().required(),
    /** The deck again, so that a card edited offline does not outlive a deck deleted elsewhere. */
    sourceId: id(),
    term: requiredText(CARD_LIMITS.term),
    reading: text(CARD_LIMITS.reading).nullable(),
    meaning: requiredText(CARD_LIMITS.meaning),
    examples: list(text(CARD_LIMITS.line).defined(), CARD_LIMITS.lines),
    collocations: list(text(CARD_LIMITS.line).defined(), CARD_LIMITS.lines),
    ease: number().typeError('${path} must be a number').min(MIN_EASE).required(),
    intervalDays: whole(1, MAX_INTERVAL_DAYS).required(),
    dueAt: instant().required(),
    // A card that came in a list waits its turn for as long as `dueAt` is still this, and is first answered on `startedOn`.
    queuedAt: instant(),
    startedOn: day(),
  }),
};
