import isPlainObject from 'lodash/isPlainObject.js';
import memoize from 'lodash/memoize.js';
import { ValidationError } from 'yup';
import { isTooLarge, LIMITS } from '../sync/limits.js';
import { isId, isInstant } from './fields.js';
import { RECORD_TYPES } from './index.js';
import { quickCheck } from './quickCheck.js';

// Strict, because a record is stored as it is given: "3" must not pass for 3.
const OPTIONS = { strict: true, disableStackTrace: true };

const RESERVED_KEYS = ['__proto__', 'prototype'];

const quickCheckOf = memoize((type) => quickCheck(RECORD_TYPES[type].schema));

function check(isValid, path, message, type = 'record') {
  if (!isValid) throw new ValidationError(message, undefined, path, type);
}

/** Unknown fields are kept, so they too must be safe to copy, to turn into JSON and to send. */
function checkNesting(value, depth) {
  if (typeof value !== 'object' || value === null) return;
  check(depth <= LIMITS.recordDepth, 'data', `data must be nested at most ${LIMITS.recordDepth} deep`);
  for (const key of RESERVED_KEYS) check(!Object.hasOwn(value, key), 'data', `data must have no field named ${key}`);
  for (const inner of Object.values(value)) checkNesting(inner, depth + 1);
}

/** Throws yup's `ValidationError` unless this is a well-formed record or tombstone of a known type. */
export function validateRecord(record) {
  check(isPlainObject(record), '', 'a record must be an object');
  const { type, id, updatedAt, deleted, data } = record;
  check(isId(id), 'id', 'id must be a UUID');
  check(typeof type === 'string' && Object.hasOwn(RECORD_TYPES, type), 'type', 'type is not a known type of record');
  check(isInstant(updatedAt), 'updatedAt', 'updatedAt must be an ISO 8601 time in UTC');
  check(deleted == null || typeof deleted === 'boolean', 'deleted', 'deleted must be true or false');
  if (deleted) return;
  check(isPlainObject(data), 'data', 'data must be an object');
  check(data.sourceId == null || isId(data.sourceId), 'sourceId', 'sourceId must be a UUID');
  checkNesting(data, 1);
  check(!isTooLarge(JSON.stringify(data)), 'data', `data must be at most ${LIMITS.recordBytes / 1024} KB`, 'tooLarge');
  if (quickCheckOf(type)(data)) return;
  try {
    RECORD_TYPES[type].schema.validateSync(data, OPTIONS);
  } catch (error) {
    // yup runs a test of the whole object before it checks the fields, so that test can meet anything in them.
    check(!(error instanceof TypeError), 'data', 'data has a field of the wrong type');
    throw error;
  }
}

export function isValidRecord(record) {
  try {
    validateRecord(record);
    return true;
  } catch (error) {
    if (error instanceof ValidationError) return false;
    throw error;
  }
}
