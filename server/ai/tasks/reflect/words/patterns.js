import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';

/** A language's word lists as regular expressions over its `plain` text, compiled on first use. */
export const patternsOf = memoize((language) => {
  const compile = (source, flags) => new RegExp(language.pattern(source), flags);
  const topics = (table) => mapValues(table, (kinds) => mapValues(kinds, (source) => compile(source)));
  return {
    feelings: Object.entries(language.feelingWords).flatMap(([feeling, kinds]) =>
      Object.entries(kinds).map(([kind, sources]) => ({ feeling, kind, pattern: compile(sources.join('|'), 'g') })),
    ),
    troubles: topics(language.troubles),
    fiction: compile(language.fiction),
  };
});
