import { object } from 'yup';
import { id, instant, text } from './fields.js';

/**
 * Text that lost to an edit or a delete by someone who had not seen it. `fields` holds it by field, and `rest` holds
 * the source's fields that are not text, so that a deleted source can be made again.
 */
export const keptText = {
  orderBy: 'createdAt',
  schema: object({
    sourceId: id().required(),
    sourceType: text(60),
    createdAt: instant().required(),
    fields: object().required(),
    rest: object().default(undefined),
  }),
};
