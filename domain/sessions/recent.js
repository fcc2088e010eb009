import findLast from 'lodash/findLast.js';
import { nameKey } from '../text.js';

// Each of these walks back from the newest session and stops as soon as it can, so ten years cost what a week does.

const TITLES_LOOKED_AT = 200;

export const isIn = (subject) => (session) => subject.ids.includes(session.data.subjectId);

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

/** The latest different titles in a subject, each as `{content, page}` with the last page that was noted for it. */
export function recentTitles(sorted, subject, count) {
  const titles = new Map();
  const inSubject = isIn(subject);
  for (let index = sorted.length - 1, looked = 0; index >= 0 && looked < TITLES_LOOKED_AT; index--) {
    const { content, page } = sorted[index].data;
    if (!inSubject(sorted[index]) || !(content || page)) continue;
    looked += 1;
    const key = nameKey(content ?? '');
    if (titles.has(key)) titles.get(key).page ??= page;
    else if (titles.size < count) titles.set(key, { content: content ?? '', page });
  }
  return [...titles.values()];
}
