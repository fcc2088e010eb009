import { tokensOf } from './changes.js';
import { TRAITS } from './grading.js';

const SHARED_WORDING = 0.4;

/**
 * Each grade's id with all the attempts at its essay, oldest first. `grades` are in that order too, so an attempt
 * is always met after the one that it revises.
 */
export function indexAttempts(grades) {
  const attemptsOf = new Map();
  for (const grade of grades) {
    const attempts = attemptsOf.get(grade.data.previousId) ?? [];
    attempts.push(grade);
    attemptsOf.set(grade.id, attempts);
  }
  return attemptsOf;
}

/** Whether two grades' data came from the same grader, without which their scores cannot be compared. */
export const isSameGrader = (one, other) =>
  one.engine === other.engine &&
  one.grader === other.grader &&
  (one.meaningChecked === false) === (other.meaningChecked === false);

/** The change in the score, and in each trait that both attempts have, from one grade's data to another's. */
export const scoreChanges = (from, to) => ({
  score: to.score - from.score,
  traits: Object.fromEntries(
    TRAITS.filter((key) => from.traits?.[key] && to.traits?.[key]).map((key) => [
      key,
      to.traits[key].score - from.traits[key].score,
    ]),
  ),
});

/** The edits that keep the other attempts linked when this one is deleted, and the edits that take them back. */
export function relinking(grades, { id, data }) {
  const revisions = grades.filter((grade) => grade.data.previousId === id);
  const linkTo = (previousId) => revisions.map((grade) => ({ type: grade.type, id: grade.id, data: { previousId } }));
  return { apply: linkTo(data.previousId ?? null), undo: linkTo(id) };
}

function wordPairs(essay) {
  const words = tokensOf(essay.toLowerCase()).filter((token) => token.trim());
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

/** Whether a text is another attempt at a graded one: it answers the same prompt, or keeps much of the wording. */
export function isAnotherAttempt(graded, { prompt, essay }) {
  if (prompt.trim() && prompt.trim() === graded.prompt?.trim()) return true;
  const [before, after] = [wordPairs(graded.essay), wordPairs(essay)];
  const shared = [...after].filter((pair) => before.has(pair)).length;
  return shared > 0 && shared >= SHARED_WORDING * Math.min(before.size, after.size);
}
