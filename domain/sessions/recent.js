import findLast from 'lodash/findLast.js';
import maxBy from 'lodash/maxBy.js';
import { nameKey } from '../text.js';
import { endOf } from './range.js';

// Each of these walks back from the newest session and stops as soon as it can, so ten years cost what a week does.

const TITLES_LOOKED_AT = 200;
const ENDS_LOOKED_AT = 10;
const JUST_NOW_MS = 20 * 60_000;

export const isIn = (subject) => (session) => subject.ids.includes(session.data.subjectId);

/** The session that ended in the last few minutes, if one did. */
export function justStudied(sorted, now) {
  const latest = maxBy(sorted.slice(-ENDS_LOOKED_AT), endOf);
  return latest && Math.abs(now - endOf(latest)) < JUST_NOW_MS ? latest : undefined;
}

/** The subjects that are not archived, the most recently used first. */
export function subjectsByUse(sorted, subjects) {
  const used = new Set();
  for (let index = sorted.length - 1; index >= 0 && used.size < subjects.active.length; index--) {
    const subject = subjects.of(sorted[index].data.subjectId);
    if (subject.name && !subject.archived) used.add(subject);
  }
  return [...new Set([...used, ...subjects.active])];
}

/** What a new session starts from: the last subject and mode, and the depth last used in that subject. */
export function lastChoices(sorted, subjects, subjectId) {
  const byUse = subjectsByUse(sorted, subjects);
  const obvious = sorted.length > 0 || byUse.length === 1;
  const subject = subjectId ? subjects.of(subjectId) : obvious ? byUse[0] : undefined;
  const last = (subject && findLast(sorted, isIn(subject))) ?? sorted.at(-1);
  return { subjectId: subject?.id, mode: last?.data.mode ?? 'direct', depth: last?.data.depth ?? 3 };
}

/**
 * The book that a new session in a subject starts with: that of the last one which says what it was about, while that is
 * being read. With no such session, it is the subject's only open book.
 */
export function usualBook(sorted, shelf, subject) {
  const inSubject = isIn(subject);
  const tells = ({ data }) => data.content || data.bookId !== undefined;
  const last = findLast(sorted, (session) => inSubject(session) && tells(session));
  const open = shelf.all.filter(({ state, subjectId }) => state === 'reading' && subject.ids.includes(subjectId));
  if (last) return open.find((book) => book === shelf.of(last));
  return open.length === 1 ? open[0] : undefined;
}

/** The latest different contents of the `wanted` sessions. */
export function recentContents(sorted, wanted, count) {
  const contents = new Map();
  for (let index = sorted.length - 1, looked = 0; index >= 0 && looked < TITLES_LOOKED_AT; index--) {
    const { content } = sorted[index].data;
    if (!content || !wanted(sorted[index])) continue;
    looked += 1;
    if (!contents.has(nameKey(content))) contents.set(nameKey(content), content);
    if (contents.size === count) break;
  }
  return [...contents.values()];
}
