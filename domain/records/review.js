import { object } from 'yup';
import { day, id, instant, text, whole } from './fields.js';

export const review = {
  orderBy: 'date',
  keptFields: ['wentWell', 'improve'],
  schema: object({ date: day().required(), wentWell: text(2000), improve: text(2000), mood: whole(1, 5).nullable() }),
};

export const reviewSummary = {
  orderBy: 'createdAt',
  schema: object({ createdAt: instant().required(), sourceId: id() }),
};

export const weeklyReport = {
  orderBy: 'createdAt',
  schema: object({ weekStart: day().required(), body: text(10000).required(), createdAt: instant().required() }),
};
