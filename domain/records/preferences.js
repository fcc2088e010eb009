import { object } from 'yup';
import { day, requiredText, whole } from './fields.js';

export const LATEST_DAY_START = 6;
export const GOAL_TITLE_LIMIT = 60;

// An account has at most one of each, under an id that is derived from the type's name.

/** "My day starts at". It is a record so that every device adds up the same days. */
export const dayStart = { schema: object({ hour: whole(0, LATEST_DAY_START).required() }) };

/** A date to work towards, such as an exam. */
export const goal = {
  keptFields: ['title'],
  schema: object({ title: requiredText(GOAL_TITLE_LIMIT), date: day().required() }),
};
