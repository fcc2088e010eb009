import orderBy from 'lodash/orderBy.js';
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';
import { boolean, number, object } from 'yup';
import { toMinutes } from '#domain/numbers.js';
import { costOf } from '#domain/quota.js';
import { BOOK_LIMITS, BOOK_UNITS } from '#domain/records/book.js';
import { choice, day, list, requiredText, text, whole } from '#domain/records/fields.js';
import { PLAN_TITLE_LIMIT } from '#domain/records/plan.js';
import { SESSION_LIMITS } from '#domain/records/session.js';
import { WEEK_LIMITS } from '#domain/reviews/week.js';
import { invalidReply, refusal } from '../../errors.js';
import { fields, words } from '../../replySchema.js';
import { languageName } from '../../wording.js';
import { describeWeek } from './builtIn.js';
import { withoutFigures } from './figures.js';
import { nextStep, recentReports, stepTextOf } from './nextStep.js';

const MOST_SECONDS = 1e9;

const subject = object({
  name: text(SESSION_LIMITS.name).default(''),
  seconds: whole(1, MOST_SECONDS).required(),
  count: whole(1, 1e6).required(),
  depth: number().min(1).max(5).required(),
});

const plan = object({
  title: requiredText(PLAN_TITLE_LIMIT),
  minutes: whole(0, MOST_SECONDS).required(),
  targetMin: whole(10, 3000).required(),
  over: boolean(),
});

const book = object({
  title: requiredText(BOOK_LIMITS.title),
  seconds: whole(1, MOST_SECONDS).required(),
  amount: whole(0, MOST_SECONDS),
  unit: choice(BOOK_UNITS).default('pages'),
  reading: boolean(),
  finished: boolean(),
});

const mostTimeFirst = (week) => ({ ...week, subjects: orderBy(week.subjects, 'seconds', 'desc') });

/** `sections` is `{key: text}`, in reading order. */
function reportOf(week, sections, stepKind) {
  const written = Object.entries(sections).filter(([, words]) => words);
  return {
    weekStart: week.weekStart,
    totalMin: toMinutes(sumBy(week.subjects, 'seconds')),
    ...(week.daySeconds && { dayMinutes: week.daySeconds.map((seconds) => toMinutes(seconds)) }),
    stepKind,
    sections: written.map(([key, words]) => ({ key, text: words })),
    body: written.map(([, words]) => words).join('\n\n'),
  };
}

const reply = fields({
  overview: words(400, 'two warm sentences on how the week went'),
  next: words(300, 'one small, concrete next step, as one sentence'),
});

export default {
  name: 'weekly-report',
  input: object({
    weekStart: day().required(),
    daysSoFar: whole(1, 7).default(7),
    daysStudied: whole(0, 7),
    previousSeconds: whole(0, MOST_SECONDS).default(0),
    subjects: list(subject.required(), WEEK_LIMITS.subjects).required(),
    plans: list(plan.required(), WEEK_LIMITS.plans).default([]),
    books: list(book.required(), WEEK_LIMITS.books).default([]),
    daySeconds: list(whole(0, MOST_SECONDS).required(), 7).length(7),
    moods: list(whole(1, 5).required(), WEEK_LIMITS.moods).default([]),
  }),
  cost: () => costOf('weekly-report'),

  precheck({ subjects }) {
    if (subjects.length === 0) throw refusal('no_sessions', 'That week has no sessions to report on.');
  },

  async builtIn(input, { language, readRecords }) {
    const week = mostTimeFirst(input);
    const step = nextStep(week, language, recentReports(await readRecords('weeklyReport')));
    return reportOf(week, { ...describeWeek(week, language), next: step.text }, step.kind);
  },

  /**
   * The model adds words around the computed sentences, and never a number. The PIN does not cover them, so it sees no
   * mood. Nor does it see a book, whose title may be a session's own words.
   */
  async connected(input, { ask, language, readRecords }) {
    const week = mostTimeFirst(input);
    const recent = recentReports(await readRecords('weeklyReport'));
    const suggested = nextStep({ ...week, books: [] }, language, recent);
    const sections = describeWeek(week, language);
    const written = await ask({
      instructions: `You are a gentle study companion. From the facts of a student's week, write an overview, and put the suggested step in your own words.
The facts are shown beside your words, so write no number, duration or percentage, in digits or in words.
Never scold, never mention streaks, and promise no grade. Write in ${languageName(language)}.`,
      data: { facts: omit(sections, 'mood', 'books'), suggestedStep: suggested.text },
      reply,
      maxTokens: 350,
    });
    const names = [...week.subjects.map(({ name }) => name), ...week.plans.map(({ title }) => title)];
    const [overview, step] = [written.overview, written.next].map((words) => withoutFigures(words, names));
    if (!overview && !step) throw invalidReply('it gives numbers of its own');
    const isNew = step && !recent.some((report) => stepTextOf(report) === step);
    return reportOf(week, { overview, ...sections, next: isNew ? step : suggested.text }, suggested.kind);
  },

  standIn: (week) =>
    reportOf(week, { overview: 'A steady week of study.', next: 'Keep the same gentle pace.' }, 'sameLength'),

  record: (_week, result) => ({ type: 'weeklyReport', data: result }),

  sample: {
    weekStart: '2026-03-02',
    daysStudied: 4,
    previousSeconds: 12_600,
    subjects: [
      { name: 'Math', seconds: 10_800, count: 4, depth: 4.25 },
      { name: 'English', seconds: 4500, count: 3, depth: 2 },
    ],
    plans: [{ title: 'TOEIC listening', minutes: 75, targetMin: 120 }],
    moods: [3, 4, 4],
  },
};
