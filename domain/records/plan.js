import { object } from 'yup';
import { choice, day, id, list, requiredText, whole } from './fields.js';

export const PLAN_TITLE_LIMIT = 100;

export const EARLIER_TERMS_LIMIT = 100;

const terms = {
  subjectId: id().required(),
  weeklyTargetMin: whole(10, 3000).required(),
  endDate: day().required(),
};

export const plan = {
  orderBy: 'endDate',
  keptFields: ['title'],
  schema: object({
    title: requiredText(PLAN_TITLE_LIMIT),
    ...terms,
    // The day on which it was made. Earlier weeks are not held to it.
    startDate: day(),
    // What it asked of the weeks `before` a Monday, the oldest first. An edit does not change how they are judged.
    earlierTerms: list(object({ before: day().required(), ...terms }), EARLIER_TERMS_LIMIT),
    status: choice(['active', 'done', 'archived']).required(),
  }),
};
