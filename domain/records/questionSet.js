import { number, object } from 'yup';
import { choice, instant, list, requiredText, text, whole } from './fields.js';

export const MAX_QUESTIONS = 10;
export const QUESTION_SUBJECT_LIMIT = 100;

const passage = object({ title: text(200), body: requiredText(4000) });

const chart = object({
  kind: choice(['bar', 'line']).required(),
  title: requiredText(200),
  points: list(object({ label: requiredText(60), value: number().min(0).required() }), 12)
    .min(2)
    .required(),
});

/** `answer` is the text of the right option. Questions on the same `texts` or `chart` each carry a copy. */
export const question = object({
  stem: requiredText(3000),
  options: list(requiredText(1000), 6).min(2).required(),
  answer: requiredText(1000),
  explanation: requiredText(4000),
  texts: list(passage, 3),
  chart: chart.nullable().default(undefined),
});

export const questionRequest = object({
  subject: requiredText(QUESTION_SUBJECT_LIMIT),
  style: requiredText(100),
  difficulty: whole(1, 5).required(),
  count: whole(1, MAX_QUESTIONS).required(),
});

export const questionSet = {
  orderBy: 'createdAt',
  schema: questionRequest.omit(['count']).shape({
    items: list(question, MAX_QUESTIONS).min(1).required(),
    createdAt: instant(),
  }),
};
