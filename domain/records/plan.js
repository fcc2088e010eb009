import { object } from 'yup';
import { choice, day, id, requiredText, whole } from './fields.js';

export const PLAN_TITLE_LIMIT = 100;

export const plan = {
  orderBy: 'endDate',
  keptFields: ['title'],
  schema: object({
    title: requiredText(PLAN_TITLE_LIMIT),
    subjectId: id().required(),
    weeklyTargetMin: whole(10, 3000).required(),
    // The day on which it was made. Earlier weeks are not held to it.
    startDate: day(),
    endDate: day().required(),
    status: choice(['active', 'done', 'archived']).required(),
  }),
};
