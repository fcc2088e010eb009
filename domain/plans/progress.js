import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';
import { weekOf } from '../dates.js';
import { toMinutes } from '../numbers.js';
import { EARLIER_TERMS_LIMIT } from '../records/plan.js';
import { sessionsInRange, totalSeconds } from '../sessions/range.js';

/**
 * A plan runs through its end date and is `done` the day after. That is worked out on reading and never saved,
 * as a save made by the calendar could win over an edit on another device.
 */
export const planStatus = ({ data }, today) =>
  data.status === 'active' && data.endDate < today ? 'done' : data.status;

export const activePlans = (plans, today) => plans.filter((plan) => planStatus(plan, today) === 'active');

const termsOf = (data) => pick(data, 'subjectId', 'weeklyTargetMin', 'endDate');

/** What to save for an edit made `today`. It applies from this week on, and the weeks before keep their terms. */
export function editedPlan(stored, edit, today) {
  const before = weekOf(today).from;
  const { earlierTerms = [], startDate } = stored;
  const hasPastWeeks = !(startDate >= before) && !(earlierTerms.at(-1)?.before >= before);
  if (!hasPastWeeks || isMatch(stored, termsOf(edit))) return edit;
  return { ...edit, earlierTerms: [...earlierTerms, { before, ...termsOf(stored) }].slice(-EARLIER_TERMS_LIMIT) };
}

/** A plan as it stood in the week of `day`. */
export function planAsOf(plan, day) {
  const terms = plan.data.earlierTerms?.find(({ before }) => day < before);
  return { ...plan, data: { ...plan.data, ...termsOf(terms) } };
}

/**
 * A plan's progress in the week of `day`: `{seconds, minutes, targetMin, percent, filled}`.
 * `percent` may pass 100, while `filled`, the bar's 0 to 1, stops there.
 * `sessions` are sorted by start, and `subjects` comes from `indexSubjects`.
 */
export function planProgress({ data }, { sessions, subjects, day }) {
  const { ids } = subjects.of(data.subjectId);
  const seconds = totalSeconds(
    sessionsInRange(sessions, weekOf(day)).filter((session) => ids.includes(session.data.subjectId)),
  );
  const minutes = toMinutes(seconds);
  const targetMin = data.weeklyTargetMin;
  const share = seconds / (targetMin * 60);
  // Rounding must not show 100% beside minutes that are still short of the target.
  const percent = minutes < targetMin ? Math.min(99, Math.round(share * 100)) : Math.max(100, Math.round(share * 100));
  return { seconds, minutes, targetMin, percent, filled: Math.min(1, share) };
}
