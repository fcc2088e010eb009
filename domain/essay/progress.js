import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';
import { hasTerms, searchKeysBy, searchTerms } from '../text.js';
import { indexAttempts } from './attempts.js';
import { correctionsOf, withChoice } from './corrections.js';

const RECENT_ESSAYS = 10;

/**
 * The kinds of error found in more than one of the latest essays, the most widespread first, each with the number of
 * `essays` that had it and its newest `example`. `of` is how many essays were looked at. All the attempts at one essay
 * count once, and a dismissed correction does not count. `choicesOf(gradeId)` gives a grade's choices.
 */
export function returningKinds(grades, choicesOf) {
  const attemptsOf = indexAttempts(grades);
  const essays = uniq(grades.map(({ id }) => attemptsOf.get(id)).reverse()).slice(0, RECENT_ESSAYS);
  const found = essays.flatMap((attempts, essay) =>
    [...attempts]
      .reverse()
      .flatMap(({ id, data }) => withChoice(correctionsOf(data), choicesOf(id), 'accepted', undefined))
      .filter(({ kind }) => kind)
      .map((correction) => ({ essay, correction })),
  );
  const kinds = Object.entries(groupBy(found, 'correction.kind')).map(([kind, errors]) => ({
    kind,
    essays: uniq(errors.map(({ essay }) => essay)).length,
    example: errors[0].correction,
  }));
  return {
    of: essays.length,
    kinds: orderBy(
      kinds.filter((kind) => kind.essays > 1),
      'essays',
      'desc',
    ),
  };
}

const keyOf = searchKeysBy(({ data }) => `${data.prompt ?? ''}\n${data.essay}`);

/** The grades whose prompt or essay holds every word of the query, newest first. */
export function searchGrades(grades, query) {
  const terms = searchTerms(query);
  return grades.filter((grade) => !terms.length || hasTerms(keyOf(grade), terms)).reverse();
}
