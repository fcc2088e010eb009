import { object } from 'yup';
import { costOf } from '#domain/quota.js';
import { id, list, text } from '#domain/records/fields.js';
import { REVIEW_LIMIT } from '#domain/records/review.js';
import { SESSION_LIMITS } from '#domain/records/session.js';
import { canOrganize, reviewFingerprint, reviewWords, SESSIONS_IN_A_REVIEW } from '#domain/reviews/day.js';
import { invalidReply, refusal } from '../../errors.js';
import { fields, listOf, words } from '../../replySchema.js';
import { languageName } from '../../wording.js';
import { sortDay } from './builtIn.js';

const session = object({
  subject: text(SESSION_LIMITS.name).default(''),
  content: text(SESSION_LIMITS.content).default(''),
  notes: text(SESSION_LIMITS.notes).default(''),
  followedUp: text(SESSION_LIMITS.notes).default(''),
});

const reply = fields({
  done: listOf(words(200, 'something that the student finished or did well'), 0, 8),
  open: listOf(words(200, 'something that is unfinished or still hard'), 0, 8),
  tomorrow: listOf(words(200, 'a small, concrete thing to do tomorrow'), 0, 3),
});

export default {
  name: 'organize',
  input: object({
    reviewId: id(),
    wentWell: text(REVIEW_LIMIT).default(''),
    improve: text(REVIEW_LIMIT).default(''),
    sessions: list(session.required(), SESSIONS_IN_A_REVIEW).default([]),
  }),
  cost: () => costOf('organize'),

  studentWords: (input) => [reviewWords(input)],

  precheck(input, { concern }) {
    if (concern === 'clear') return { crisis: true, done: [], open: [], tomorrow: [] };
    if (!canOrganize(input)) throw refusal('nothing_to_organize', 'Write a line about the day first.');
  },

  builtIn: async (input, context) => ({ crisis: false, ...(await sortDay(input, context)) }),

  isFree: ({ done, open, tomorrow }) => done.length + open.length + tomorrow.length === 0,

  async connected({ wentWell, improve, sessions }, { ask, language }) {
    const sorted = await ask({
      instructions: `Sort a student's end-of-day review and session notes into done, still open, and tomorrow.
A session's "followedUp" holds notes that the student has since ticked off: they are done.
Only what they mean to do goes under tomorrow, never a worry. Leave out a line such as "nothing".
Keep their own words where you can and add nothing that they did not write. Be brief and kind, and never scold.
Write in ${languageName(language)}.`,
      data: { wentWell, improve, sessions },
      reply,
      maxTokens: 600,
    });
    if (Object.values(sorted).flat().length === 0) throw invalidReply();
    return { crisis: false, ...sorted };
  },

  standIn: () => ({
    crisis: false,
    done: ['Read chapter 3'],
    open: ['Question 7'],
    tomorrow: ['Try question 7 again'],
  }),

  record: ({ reviewId, ...words }, { done, open, tomorrow, engine }) => ({
    type: 'reviewSummary',
    data: { sourceId: reviewId, fingerprint: reviewFingerprint(words), done, open, tomorrow, engine },
  }),

  sample: {
    wentWell: 'Finished the quadratic equations worksheet.',
    improve: 'I still mix up the past perfect. Tomorrow I will reread that page.',
    sessions: [{ subject: 'Math', content: 'Chapter 3', notes: 'Ask about question 7' }],
  },
};
