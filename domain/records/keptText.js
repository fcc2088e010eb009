import { object } from 'yup';
import { id, instant } from './fields.js';

/** The text of an edit that lost to another device's. `fields` holds the source type's `keptFields`. */
export const keptText = {
  orderBy: 'createdAt',
  schema: object({ sourceId: id().required(), createdAt: instant().required(), fields: object().required() }),
};
