import pick from 'lodash/pick.js';
import { derivedId } from '../ids.js';
import { RECORD_TYPES } from '../records/index.js';

const keptFieldsOf = (record) => (record && !record.deleted ? RECORD_TYPES[record.type]?.keptFields : undefined);

/** Names the version of a record's text. Undefined for a record with no text to keep. */
export function textVersion(record) {
  const fields = keptFieldsOf(record);
  return fields && derivedId(...fields.map((field) => record.data[field] ?? ''));
}

/** The record that keeps a losing edit's text, or undefined when the winner leaves none of that text out. */
export function keptTextOf(loser, winner, stamp) {
  const lost = keptFieldsOf(loser).filter(
    (field) => loser.data[field]?.trim() && loser.data[field] !== winner.data[field],
  );
  if (!lost.length) return undefined;
  return {
    type: 'keptText',
    // A change that is sent twice must not be offered back twice.
    id: derivedId('keptText', loser.id, loser.updatedAt, textVersion(loser)),
    updatedAt: stamp,
    data: { sourceId: loser.id, createdAt: loser.updatedAt, fields: pick(loser.data, lost) },
  };
}
