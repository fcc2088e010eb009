import { number, object } from 'yup';
import { id, instant, list, requiredText, text, whole } from './fields.js';

export const deck = { schema: object({ name: requiredText(60), language: requiredText(40) }) };

export const card = {
  orderBy: 'dueAt',
  schema: object({
    deckId: id().required(),
    term: requiredText(200),
    reading: text(200).nullable(),
    meaning: requiredText(1000),
    examples: list(text(1000), 20),
    collocations: list(text(200), 20),
    ease: number().min(1.3).required(),
    intervalDays: whole(1, 36500).required(),
    dueAt: instant().required(),
  }),
};
