import { array, object } from 'yup';
import { instant, requiredText, whole } from './fields.js';

export const questionSet = {
  orderBy: 'createdAt',
  schema: object({
    subject: requiredText(100),
    style: requiredText(100),
    difficulty: whole(1, 5).required(),
    items: array().required(),
    createdAt: instant(),
  }),
};
