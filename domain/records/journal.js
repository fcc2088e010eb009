import { object } from 'yup';
import { day, instant, requiredText, text, whole } from './fields.js';

export const ENTRY_LIMIT = 2000;

export const mood = {
  orderBy: 'createdAt',
  keptFields: ['text'],
  schema: object({
    createdAt: instant().required(),
    date: day(),
    text: text(ENTRY_LIMIT),
    mood: whole(1, 5).nullable(),
  }).test('textOrMood', 'an entry needs text or a mood', (entry) => Boolean(entry?.mood || entry?.text?.trim?.())),
};

export const companion = { schema: object({ name: requiredText(20) }) };
