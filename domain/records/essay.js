import { object } from 'yup';
import { id, instant, requiredText, text, whole } from './fields.js';

export const ESSAY_LIMIT = 3000;

export const essayGrade = {
  orderBy: 'createdAt',
  schema: object({
    prompt: text(1000),
    essay: requiredText(ESSAY_LIMIT),
    score: whole(0, 100).required(),
    createdAt: instant().required(),
  }),
};

/** Which of a grade's corrections the student accepted or dismissed. */
export const essayChoices = { schema: object({ sourceId: id().required() }) };

/** A starred correction. It outlives its essay, so it has no `sourceId`. */
export const savedCorrection = { orderBy: 'createdAt', schema: object({ createdAt: instant().required() }) };
