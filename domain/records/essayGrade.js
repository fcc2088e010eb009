import { boolean, object, string } from 'yup';
import { CEFR_LEVELS, CORRECTION_KINDS, ESSAY_LIMIT, NOTICE_KINDS, TRAITS, essayRequest } from '../essay/grading.js';
import { choice, instant, list, text, whole } from './fields.js';

const score = () => whole(0, 100).required();
const remark = () => text(2000);
const offset = () => whole(0, 2 * ESSAY_LIMIT).required();

const trait = object({ score: score(), comment: remark().defined() });

const correction = object({
  start: offset(),
  end: offset(),
  quote: text(ESSAY_LIMIT).defined(),
  replacement: text(ESSAY_LIMIT).defined(),
  reason: remark().defined(),
  kind: choice(CORRECTION_KINDS),
  late: boolean(),
});

const point = object({ key: text(100).required(), met: boolean().nullable(), quote: text(4 * ESSAY_LIMIT) });
const level = () => choice(CEFR_LEVELS).required();
const MOST_POINTS = 20;

/**
 * One graded attempt, written by the server. Beside the request's `prompt`, `essay`, `wordRange` and `previousId`:
 *
 * - `score`: 0–100; `bandOf` names its band.
 * - `comments`: a short paragraph on the whole essay.
 * - `traits`: `{task: {score, comment}, …}` for each of `TRAITS`, scored 0–100.
 * - `strengths`: up to three sentences on what went well.
 * - `nextSteps`: up to three sentences, the most useful first.
 * - `notices`: `[{kind, text}]`, why the score was held down (`NOTICE_KINDS`). Usually empty.
 * - `corrections`: `[{start, end, quote, replacement, reason, kind}]`, in order and never overlapping, where
 *   `essay.slice(start, end) === quote`. A quote is never empty: an insertion takes in the word beside it.
 * - `revision`: the essay with every correction applied.
 * - `engine`: which engine graded it.
 *
 * Every sentence is in the language of the request. The server always writes all of these, but only the score is
 * required of a pushed record. These may be absent:
 *
 * - `grader`: changes when scores stop being comparable with earlier ones.
 * - `meaningChecked`: false when the models were missing, and only the language was graded.
 * - `closeReading`: pending, done or none. It adds corrections marked `late`, and changes no earlier one.
 * - `checklist`, `sampleAnswer`: for a prompt of the bank. A point's `met` is null when it could not be told.
 * - `cefr`: the likeliest `level` of the writing, and the range `from` … `to` that it may be in.
 */
export const essayGrade = {
  orderBy: 'createdAt',
  schema: essayRequest.shape({
    createdAt: instant().required(),
    score: score(),
    comments: remark(),
    traits: object(Object.fromEntries(TRAITS.map((key) => [key, trait]))).default(undefined),
    strengths: list(remark(), 3),
    nextSteps: list(remark(), 3),
    notices: list(object({ kind: choice(NOTICE_KINDS).required(), text: remark().defined() }), NOTICE_KINDS.length),
    corrections: list(correction, ESSAY_LIMIT),
    revision: text(4 * ESSAY_LIMIT),
    engine: string(),
    grader: text(100),
    meaningChecked: boolean(),
    closeReading: choice(['pending', 'done', 'none']),
    checklist: list(point, MOST_POINTS),
    sampleAnswer: text(2 * ESSAY_LIMIT),
    cefr: object({ level: level(), from: level(), to: level() }).default(undefined),
  }),
};
