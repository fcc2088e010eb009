import { sortDay } from '../builtIn.js';

export const sortFields = (fields, context) =>
  sortDay({ wentWell: '', improve: '', sessions: [], ...fields }, { language: 'en', ...context });

/** The list that a line of a field is put in whole, or else `none` or `split`. */
export async function sortLine(field, text, models) {
  const fields = field === 'notes' ? { sessions: [{ subject: '', content: '', notes: text }] } : { [field]: text };
  const sorted = await sortFields(fields, { models });
  const list = Object.keys(sorted).find((name) =>
    sorted[name].some((line) => line.toLowerCase() === text.toLowerCase()),
  );
  return list ?? (Object.values(sorted).flat().length ? 'split' : 'none');
}
