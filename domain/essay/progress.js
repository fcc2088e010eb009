import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';
import { hasTerms, searchKeysBy, searchTerms } from '../text.js';
import { indexAttempts, isSameGrader } from './attempts.js';
import { correctionsOf, withChoice } from './corrections.js';

const RECENT_ESSAYS = 10;
const TREND_LENGTH = 20;

/**
 * The latest grades for a chart, oldest first, as `{grade, isRevision, isNewGrader, joins}`. Grading the first text
 * again is no revision. `joins` is the index of the point that a line comes from: the first attempt before this one, or
 * for a revision the attempt that it revises. No line crosses a change of grader.
 */
export function trendOf(grades) {
  const attemptsOf = indexAttempts(grades);
  const points = [];
  let graderBegan = 0;
  for (const grade of grades.slice(-TREND_LENGTH)) {
    const isRevision = grade.data.essay !== attemptsOf.get(grade.id)[0].data.essay;
    const isNewGrader = points.length > 0 && !isSameGrader(points.at(-1).grade.data, grade.data);
    if (isNewGrader) graderBegan = points.length;
    const from = points.findLastIndex((point) =>
      isRevision ? point.grade.id === grade.data.previousId : !point.isRevision,
    );
    points.push({ grade, isRevision, isNewGrader, joins: from >= graderBegan ? from : null });
  }
  return points;
}

/**
 * The kinds of error found in more than one of the latest essays, the most widespread first, each with the number of
 * `essays` that had it and its `errors` as `{grade, correction}`, newest first. `of` is how many essays were looked at.
 * All the attempts at one essay count once, and a dismissed correction does not count. `choicesOf(gradeId)` gives a
 * grade's choices.
 */
export function returningKinds(grades, choicesOf) {
  const attemptsOf = indexAttempts(grades);
  const essays = uniq(grades.map(({ id }) => attemptsOf.get(id)).reverse()).slice(0, RECENT_ESSAYS);
  const found = essays.flatMap((attempts, essay) =>
    [...attempts].reverse().flatMap((grade) =>
      withChoice(correctionsOf(grade.data), choicesOf(grade.id), 'accepted', undefined)
        .filter(({ kind }) => kind)
        .map((correction) => ({ essay, grade, correction })),
    ),
  );
  const kinds = Object.entries(groupBy(found, 'correction.kind')).map(([kind, errors]) => ({
    kind,
    essays: uniq(errors.map(({ essay }) => essay)).length,
    errors,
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
