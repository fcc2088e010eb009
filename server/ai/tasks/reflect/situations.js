import { DEFAULT_LANGUAGE } from '#domain/languages.js';
import { phrasesOf } from '../../wording.js';

export const bookOf = (language) => phrasesOf('reflect', language);

const KINDS = new Map(
  Object.entries(bookOf(DEFAULT_LANGUAGE).situations).flatMap(([kind, situations]) =>
    Object.keys(situations).map((name) => [name, kind]),
  ),
);

export const SITUATIONS = [...KINDS.keys()];

/**
 * "care" (grief, illness, bullying and the like: it points to a person, and never to study), "life", "study", "choice"
 * or "good". The wording file groups the situations by these.
 */
export const kindOf = (situation) => KINDS.get(situation);

/** A situation's wording in a book. */
export const pageOf = (book, situation) => book.situations[kindOf(situation)]?.[situation];
