import { readFileSync } from 'node:fs';

function bookOf(code) {
  const part = (name) => JSON.parse(readFileSync(new URL(`${code}/${name}.json`, import.meta.url), 'utf8'));
  return {
    ...part('frames'),
    feelings: part('feelings'),
    troubles: { ...part('study'), ...part('life') },
    good: part('good'),
  };
}

/**
 * Each language's phrases, with several ways to say each thing. A feeling, a topic or a case may have: `heard`, `in`
 * and `out` (of your hands), `questions`, `narrowing` questions whose answer names a piece of work, `steps`, and
 * `studySteps` that suit a timer. Quotation marks are kept for the student's own words.
 */
export const BOOKS = { en: bookOf('en'), ja: bookOf('ja') };
