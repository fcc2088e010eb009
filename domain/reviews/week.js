import orderBy from 'lodash/orderBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { sittingsOf } from '../books/progress.js';
import { addDays, daysBetween, weekOf } from '../dates.js';
import { writtenIn } from '../journal/lookingBack.js';
import { planAsOf, planProgress, planStatus } from '../plans/progress.js';
import { sessionsInRange, totalSeconds } from '../sessions/range.js';
import { secondsByDay, subjectTotals } from '../stats/totals.js';

export const WEEK_LIMITS = { subjects: 200, plans: 20, books: 10, moods: 500 };

/** The plans that ran in a week, on that week's terms. One that is `over` has ended since. */
function plansIn({ from, to }, plans, { today, ...study }) {
  return plans.flatMap((plan) => {
    const then = planAsOf(plan, from);
    if (planStatus(then, from) !== 'active' || then.data.startDate > to) return [];
    const { minutes, targetMin } = planProgress(then, { ...study, day: from });
    return { title: plan.data.title, minutes, targetMin, over: planStatus(plan, today) !== 'active' };
  });
}

/** The books that a week's sessions were spent on, those finished first and then by time. */
function booksIn({ from, to }, studied, shelf) {
  const ofWeek = new Set(studied);
  const books = uniq(studied.map(shelf.of).filter(Boolean)).map((book) => {
    const sittings = sittingsOf(book).filter(({ session }) => ofWeek.has(session));
    return {
      title: book.title,
      seconds: sumBy(sittings, 'session.data.durationSec'),
      amount: sumBy(sittings, 'pages'),
      unit: book.unit,
      reading: book.state === 'reading',
      finished: book.finishedOn >= from && book.finishedOn <= to,
    };
  });
  return orderBy(books, ['finished', 'seconds'], ['desc', 'desc']);
}

/**
 * A week as totals, which is all that a weekly report is told: book titles, but no note or journal text.
 * A week still under way is compared with the same days of the week before, not with all seven.
 * `sessions` are sorted by start, `subjects` and `shelf` come from `indexSubjects` and `indexShelf`, and `entries` are
 * moods and reviews.
 */
export function summarizeWeek({ day, today, sessions, subjects, shelf, plans, entries }) {
  const week = weekOf(day);
  const daysSoFar = Math.max(1, Math.min(7, daysBetween(week.from, today) + 1));
  const studied = sessionsInRange(sessions, week);
  const before = { from: addDays(week.from, -7), to: addDays(week.from, daysSoFar - 8) };
  const byDay = secondsByDay(studied);
  return {
    weekStart: week.from,
    daysSoFar,
    daysStudied: Object.keys(byDay).length,
    daySeconds: range(7).map((index) => byDay[addDays(week.from, index)] ?? 0),
    previousSeconds: totalSeconds(sessionsInRange(sessions, before)),
    subjects: subjectTotals(studied, subjects)
      .slice(0, WEEK_LIMITS.subjects)
      .map(({ subject, seconds, count, depth }) => ({ name: subject.name, seconds, count, depth })),
    books: booksIn(week, studied, shelf).slice(0, WEEK_LIMITS.books),
    plans: plansIn(week, plans, { today, sessions, subjects }).slice(0, WEEK_LIMITS.plans),
    moods: writtenIn(entries, week)
      .flatMap(({ data }) => data.mood ?? [])
      .slice(-WEEK_LIMITS.moods),
  };
}
