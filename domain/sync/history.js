import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import { derivedId } from '../ids.js';
import { isInstant } from '../records/fields.js';
import { RECORD_TYPES } from '../records/index.js';
import { isTooLarge } from './limits.js';
import { isBlank, partOf, valuesOf } from './parts.js';

// A version is a record with its `history`, whose fields are all optional:
// - `edited`: by part, when it was last written;
// - `since`: the same for every other part that has a value. It is `updatedAt` until the record is first edited;
// - `whole`: when a sender that did not say what it changed last wrote every part, the blank ones too;
// - `seen`: the marks of the texts that were replaced or deleted by someone who had seen them.

// A text whose mark has dropped off the list is at worst offered back when it need not be.
const MARKS_KEPT = 40;
const MARK = /^[0-9a-f]{8}$/;

/** A record with no history was written whole. */
export const historyOf = ({ history, updatedAt }) => history ?? { whole: updatedAt };

export function sinceOf(version) {
  const { since, whole } = historyOf(version);
  return since ?? whole ?? version.updatedAt;
}

/** When a part was written. Undefined for a blank one that nobody has written, which overwrites nothing. */
export function stampOf(version, part) {
  const { edited, whole } = historyOf(version);
  if (edited && Object.hasOwn(edited, part.name)) return edited[part.name];
  return valuesOf(version.data, part).every(isBlank) ? whole : sinceOf(version);
}

const hasText = (value) => [value].flat().some((line) => typeof line === 'string' && line.trim());

/** The fields of a record that hold text which a student typed. */
export const textFieldsOf = ({ type, data }) =>
  (RECORD_TYPES[type]?.keptFields ?? []).filter((field) => hasText(data[field]));

/** Names one writing of one field's text. */
export const markOf = (version, field) =>
  derivedId(field, Date.parse(stampOf(version, partOf(version.type, field))), version.data[field]).slice(0, 8);

export const marksOf = (version, fields = textFieldsOf(version)) => fields.map((field) => markOf(version, field));

export const hasSeen = ({ history }, version, field) => Boolean(history?.seen?.includes(markOf(version, field)));

/** A history that has also seen these marks. */
export function withSeen(history, marks = []) {
  if (!marks.length) return history;
  const earlier = (history.seen ?? []).filter((mark) => !marks.includes(mark));
  return { ...history, seen: [...earlier, ...new Set(marks)].slice(-MARKS_KEPT) };
}

export function isHistory(history) {
  if (!isPlainObject(history)) return false;
  const { since, whole, edited = {}, seen = [], ...rest } = history;
  return (
    !Object.keys(rest).length &&
    [since, whole].every((stamp) => stamp === undefined || isInstant(stamp)) &&
    isPlainObject(edited) &&
    Object.values(edited).every(isInstant) &&
    Array.isArray(seen) &&
    seen.length <= MARKS_KEPT &&
    seen.every((mark) => typeof mark === 'string' && MARK.test(mark)) &&
    !isTooLarge(JSON.stringify(edited))
  );
}

/** No part was written later than its record. */
export function cappedHistory({ since, whole, edited, seen }, updatedAt) {
  const cap = (stamp) => (stamp && Date.parse(stamp) > Date.parse(updatedAt) ? updatedAt : stamp);
  return { since: cap(since), whole: cap(whole), edited: edited && mapValues(edited, cap), seen };
}
