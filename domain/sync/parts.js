import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import union from 'lodash/union.js';
import { RECORD_TYPES } from '../records/index.js';

// A part is the smallest piece of a record's `data` that an edit wins or loses: one field, the fields that its type
// lists `together`, or one key of one of its `keyedFields`. It is `{name, fields, key?}`.

const own = (object, key) => (object && Object.hasOwn(object, key) ? object[key] : undefined);

export const isBlank = (value) => value == null || value === '' || (Array.isArray(value) && !value.length);

/** A form saves an untouched field as '', null or [], and none of those is a change from leaving it out. */
export const isSame = (a, b) => (isBlank(a) && isBlank(b)) || isEqual(a, b);

export const valuesOf = (data, { fields, key }) =>
  fields.map((field) => (key === undefined ? own(data, field) : own(own(data, field), key)));

export function differsIn(part, a, b) {
  const others = valuesOf(b, part);
  return valuesOf(a, part).some((value, index) => !isSame(value, others[index]));
}

export function partOf(type, field) {
  const fields = RECORD_TYPES[type]?.together?.find((group) => group.includes(field)) ?? [field];
  return { name: fields[0], fields };
}

/** Every part that either `data` has. */
export function partsOf(type, a, b) {
  const keysOf = (one, other) => union(Object.keys(one ?? {}), Object.keys(other ?? {}));
  const parts = keysOf(a, b).flatMap((field) =>
    RECORD_TYPES[type]?.keyedFields?.includes(field)
      ? keysOf(a[field], b[field]).map((key) => ({ name: `${field}.${key}`, fields: [field], key }))
      : partOf(type, field),
  );
  return [...new Map(parts.map((part) => [part.name, part])).values()];
}

/** Every part that a record has, or that its type's schema allows. */
export const allPartsOf = ({ type, data }) =>
  partsOf(
    type,
    data,
    mapValues(RECORD_TYPES[type].schema.fields, () => null),
  );

export const changedParts = (type, before, after) =>
  partsOf(type, before, after).filter((part) => differsIn(part, before, after));

/** A copy of `data` in which these parts are as `source` has them. */
export function withParts(data, source, parts) {
  const result = { ...data };
  const put = (object, key, value) => (value === undefined ? delete object[key] : (object[key] = value));
  for (const part of parts) {
    const values = valuesOf(source, part);
    const [first] = part.fields;
    if (part.key === undefined) part.fields.forEach((field, index) => put(result, field, values[index]));
    else put((result[first] = { ...result[first] }), part.key, values[0]);
  }
  return result;
}
