import sumBy from 'lodash/sumBy.js';
import { number, object } from 'yup';
import { toMinutes } from '#domain/numbers.js';
import { costOf } from '#domain/quota.js';
import { day, list, requiredText, text, whole } from '#domain/records/fields.js';
import { PLAN_TITLE_LIMIT } from '#domain/records/plan.js';
import { SESSION_LIMITS } from '#domain/records/session.js';
import { WEEK_LIMITS } from '#domain/reviews/week.js';
import { invalidReply, refusal } from '../../errors.js';
import { fields, words } from '../../replySchema.js';
import { languageName } from '../../wording.js';
import { withoutFigures } from './figures.js';
import { describeWeek } from './builtIn.js';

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
});

/** `sections` is `{key: text}`, in reading order. */
function reportOf(week, sections) {
  const written = Object.entries(sections).filter(([, words]) => words);
  return {
    weekStart: week.weekStart,
    totalMin: toMinutes(sumBy(week.subjects, 'seconds')),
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
    moods: list(whole(1, 5).required(), WEEK_LIMITS.moods).default([]),
  }),
  cost: () => costOf('weekly-report'),

  precheck({ subjects }) {
    if (subjects.length === 0) throw refusal('no_sessions', 'That week has no sessions to report on.');
  },

  builtIn: (week, { language }) => reportOf(week, describeWeek(week, language)),

  /** The model adds words around the computed sentences, and never a number. The PIN does not cover them, so it sees no mood. */
  async connected(week, { ask, language }) {
    const { mood, next, ...facts } = describeWeek(week, language);
    const written = await ask({
      instructions: `You are a gentle study companion. From the facts of a student's week, write an overview and a next step.
The facts are shown beside your words, so write no number, duration or percentage, in digits or in words.
Never scold, never mention streaks, and promise no grade. Write in ${languageName(language)}.`,
      data: { facts, suggestedStep: next },
      reply,
      maxTokens: 350,
    });
    const names = [...week.subjects.map(({ name }) => name), ...week.plans.map(({ title }) => title)];
    const [overview, step] = [written.overview, written.next].map((words) => withoutFigures(words, names));
    if (!overview && !step) throw invalidReply('it gives numbers of its own');
    return reportOf(week, { overview, ...facts, mood, next: step || next });
  },

  standIn: (week) => reportOf(week, { overview: 'A steady week of study.', next: 'Keep the same gentle pace.' }),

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
