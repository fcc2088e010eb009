import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { derivedId } from '../ids.js';
import { RECORD_TYPES } from '../records/index.js';
import { marksOf, stampOf } from './history.js';
import { isSame, partOf } from './parts.js';
import { latest } from './stamps.js';

/** The record that keeps these fields of a version. */
export function keptTextOf(version, fields) {
  const { type, id, updatedAt, data } = version;
  const { schema, keptFields } = RECORD_TYPES[type];
  return {
    type: 'keptText',
    // A change that is sent twice must not be offered back twice.
    id: derivedId('keptText', id, ...marksOf(version, fields)),
    updatedAt,
    data: {
      sourceId: id,
      sourceType: type,
      createdAt: latest(...fields.map((field) => stampOf(version, partOf(type, field)))),
      fields: pick(data, fields),
      rest: omit(pick(data, Object.keys(schema.fields)), keptFields),
    },
  };
}

/** A kept text has nothing to offer once its record holds the same text. */
export const isOnOffer = ({ data }, source) =>
  !source || Object.entries(data.fields).some(([field, text]) => !isSame(text, source.data[field]));

/** When the type of its source is not known, a kept text may be from the journal. */
export function isUnderPin({ data }, source) {
  const type = RECORD_TYPES[source?.type ?? data.sourceType];
  return !type || Boolean(type.underPin);
}

/** The save that puts a kept text into its record. It has not seen the text that is there, which is kept in turn. */
export function swapEdit({ data }, source) {
  const opened = { ...source, data: omit(source.data, Object.keys(data.fields)) };
  return { type: source.type, id: source.id, data: data.fields, opened };
}

/** The save that makes a deleted record again from its kept text. It is invalid if a required text was not kept. */
export const revivalEdit = ({ data }) => ({
  type: data.sourceType,
  id: data.sourceId,
  data: { ...data.rest, ...data.fields },
});
