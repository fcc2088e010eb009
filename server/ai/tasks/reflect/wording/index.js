import { LANGUAGES } from '#domain/languages.js';
import { phrasesOf } from '../../../wording.js';

/**
 * Each language's phrases, with several ways to say each thing. A feeling, a topic or a case may have: `heard`, `in`
 * and `out` (of your hands), `questions`, `narrowing` questions whose answer names a piece of work, `steps`, and
 * `studySteps` that suit a timer. Quotation marks are kept for the student's own words.
 */
export const BOOKS = Object.fromEntries(LANGUAGES.map((language) => [language, phrasesOf('reflect', language)]));
