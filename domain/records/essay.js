import { object } from 'yup';
import { id, instant } from './fields.js';

export { essayGrade } from './essayGrade.js';

/** Which of a grade's corrections the student accepted or dismissed. */
export const essayChoices = { schema: object({ sourceId: id().required() }) };

/** A starred correction. It outlives its essay, so it has no `sourceId`. */
export const savedCorrection = { orderBy: 'createdAt', schema: object({ createdAt: instant().required() }) };
