import { addDays, daysBetween, weekOf } from '../dates.js';
import { writtenIn } from '../journal/lookingBack.js';
import { activePlans, planProgress } from '../plans/progress.js';
import { sessionsInRange, totalSeconds } from '../sessions/range.js';
import { secondsByDay, subjectTotals } from '../stats/totals.js';

export const WEEK_LIMITS = { subjects: 200, plans: 20, moods: 500 };

const plansIn = ({ from, to }, plans) => activePlans(plans, from).filter(({ data }) => (data.startDate ?? from) <= to);

/**
 * A week as totals, which is all that a weekly report is told: no content, note or journal text.
 * A week still under way is compared with the same days of the week before, not with all seven.
 * `sessions` are sorted by start, `subjects` comes from `indexSubjects`, and `entries` are moods and reviews.
 */
export function summarizeWeek({ day, today, sessions, subjects, plans, entries }) {
  const week = weekOf(day);
  const daysSoFar = Math.max(1, Math.min(7, daysBetween(week.from, today) + 1));
  const studied = sessionsInRange(sessions, week);
  const before = { from: addDays(week.from, -7), to: addDays(week.from, daysSoFar - 8) };
  return {
    weekStart: week.from,
    daysSoFar,
    daysStudied: Object.keys(secondsByDay(studied)).length,
    previousSeconds: totalSeconds(sessionsInRange(sessions, before)),
    subjects: subjectTotals(studied, subjects)
      .slice(0, WEEK_LIMITS.subjects)
      .map(({ subject, seconds, count, depth }) => ({ name: subject.name, seconds, count, depth })),
    plans: plansIn(week, plans)
      .slice(0, WEEK_LIMITS.plans)
      .map((plan) => {
        const { minutes, targetMin } = planProgress(plan, { sessions, subjects, day });
        return { title: plan.data.title, minutes, targetMin };
      }),
    moods: writtenIn(entries, week)
      .flatMap(({ data }) => data.mood ?? [])
      .slice(-WEEK_LIMITS.moods),
  };
}
