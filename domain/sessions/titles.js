import memoize from 'lodash/memoize.js';
import { nameKey } from '../text.js';
import { totalSeconds } from './range.js';
import { isIn } from './recent.js';

/**
 * The time and pages spent on one title in a subject. Pages count forward from each "up to page" to the next, so
 * going back to reread takes none away.
 */
export function titleTotals(sorted, subject, title) {
  const keyOf = memoize(nameKey);
  const inSubject = isIn(subject);
  const sessions = sorted.filter((session) => inSubject(session) && keyOf(session.data.content ?? '') === keyOf(title));
  const marks = sessions.map(({ data }) => data.page).filter(Boolean);
  const pages = marks.reduce((sum, page, index) => sum + Math.max(0, page - (marks[index - 1] ?? 0)), 0);
  return { sessions, seconds: totalSeconds(sessions), pages, lastPage: marks.at(-1) };
}
