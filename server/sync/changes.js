import { ValidationError } from 'yup';
import { isId } from '#domain/records/fields.js';
import { validateRecord } from '#domain/records/validate.js';
import { cappedHistory, isHistory } from '#domain/sync/history.js';
import { LIMITS } from '#domain/sync/limits.js';
import { clampStamp } from '#domain/sync/stamps.js';
import { ApiError } from '../errors.js';
import { pushTooLong, recordTooLarge } from './refusals.js';
import { toVersion } from './rows.js';

const idOf = (change) => (typeof change?.id === 'string' ? change.id : null);

function faultOf(change) {
  try {
    validateRecord(change);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    if (error.type === 'tooLarge') throw recordTooLarge(change.id);
    // yup's own message for a wrong type goes on to print the whole value.
    return error.message.split(', but the final value')[0];
  }
  if (change.history != null && !isHistory(change.history)) return 'history must be as the app writes it';
  const misnamed = ['device', 'base'].find((name) => change[name] != null && !isId(change[name]));
  return misnamed && `${misnamed} must be a UUID`;
}

/** Sorts a push into the `versions` to merge and the `rejected`. Past a limit it refuses the whole push. */
export function readChanges(changes, now) {
  if (!Array.isArray(changes)) throw new ApiError(400, 'invalid', 'changes must be a list', { field: 'changes' });
  if (changes.length > LIMITS.pushRecords) throw pushTooLong();

  const read = { versions: [], rejected: [], clamped: false };
  for (const change of changes) {
    const reason = faultOf(change);
    if (reason) {
      read.rejected.push({ id: idOf(change), reason });
      continue;
    }
    const updatedAt = clampStamp(change.updatedAt, now);
    read.clamped ||= updatedAt !== change.updatedAt;
    const history = change.history ? cappedHistory(change.history, updatedAt) : undefined;
    read.versions.push(toVersion({ ...change, updatedAt, history }));
  }
  return read;
}
