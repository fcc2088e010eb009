import { object } from 'yup';
import { id, instant, text } from './fields.js';

export const reflection = { orderBy: 'createdAt', schema: object({ createdAt: instant().required(), sourceId: id() }) };

/** A student's report that an AI result was wrong or hurtful. */
export const resultReport = {
  orderBy: 'createdAt',
  schema: object({ createdAt: instant().required(), sourceId: id().required(), reason: text(30).required() }),
};
