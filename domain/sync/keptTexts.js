import pick from 'lodash/pick.js';
import { derivedId } from '../ids.js';
import { RECORD_TYPES } from '../records/index.js';

const keptFieldsOf = (record) => (record && !record.deleted ? RECORD_TYPES[record.type]?.keptFields : undefined);

/** Names the version of a record's text. Undefined for a record with no text to keep. */
function textVersion(record) {
  const fields = keptFieldsOf(record);
  return fields && derivedId(...fields.map((field) => record.data[field] ?? ''));
}

/**
 * The version of the text that an edit started from: the one `opened`, if the edit replaces text that came since.
 * `opened` is null for a form that was opened before the record existed, as a day's review can be.
 */
export function baseOf(edit, stored, opened = stored) {
  const replacesUnseen = (name) => ![opened?.data[name], edit.data[name]].includes(stored.data[name]);
  return textVersion(keptFieldsOf(stored)?.some(replacesUnseen) ? opened : stored);
}

/** Whether a change and the stored version are texts from two devices. It needs no `data`. */
export const mayCollide = (change, stored) =>
  Boolean(change.device && change.device !== stored.device && keptFieldsOf(change) && keptFieldsOf(stored));

/**
 * The record that keeps the losing text when a change meets another device's version. There is none if the winner's
 * author had seen that text, or if a losing change had left the text alone.
 */
export function keptTextOf(change, stored, changeWins) {
  const [winner, loser] = changeWins ? [change, stored] : [stored, change];
  const version = textVersion(loser);
  if (version === winner.base || version === change.base) return undefined;
  const lost = keptFieldsOf(loser).filter((name) => loser.data[name]?.trim() && loser.data[name] !== winner.data[name]);
  if (!lost.length) return undefined;
  return {
    type: 'keptText',
    // A change that is sent twice must not be offered back twice.
    id: derivedId('keptText', loser.id, loser.updatedAt, version),
    updatedAt: winner.updatedAt,
    data: { sourceId: loser.id, createdAt: loser.updatedAt, fields: pick(loser.data, lost) },
  };
}
