import isEqual from 'lodash/isEqual.js';
import { baseOf } from './keptTexts.js';
import { finalStamp } from './stamps.js';

// A device keeps each record in a row, `{record, unsent?}`. `unsent` is there until the server has taken it:
// - `own`: it was edited here, rather than being the server's version sent back;
// - `base`: the version of the text that the edit started from;
// - `fresh`: the stamp is still this device's own reading of the time;
// - `after`: the stamp of the version edited, which a fresh one must follow.

export const tombstoneOf = ({ type, id }, updatedAt) => ({ type, id, updatedAt, deleted: true, data: {} });

/** The row for an edit made on this device. `opened` is the version that the user had in front of them. */
export function editedRow(previous, record, opened) {
  const unsent = previous?.unsent;
  return {
    record,
    unsent: {
      own: true,
      base: unsent?.own ? unsent.base : baseOf(record, previous?.record, opened),
      fresh: true,
      after: unsent?.fresh ? unsent.after : previous?.record.updatedAt,
    },
  };
}

/** A fresh row with the stamp that it keeps from now on, so that sending it twice is the same as sending it once. */
export function stampedRow({ record, unsent: { own, base, after } }, clock) {
  const updatedAt = finalStamp({ updatedAt: record.updatedAt, after }, clock);
  return { record: updatedAt === record.updatedAt ? record : { ...record, updatedAt }, unsent: { own, base } };
}

/** The row for a version that the server once had, and may have lost. */
export const resentRow = (record) => ({ record, unsent: {} });

export const isWaiting = (row) => Boolean(row.unsent) && !row.record.rejected;

export function changeOf({ record, unsent }, device) {
  const { type, id, updatedAt, deleted, data } = record;
  return unsent.own ? { type, id, updatedAt, deleted, data, device, base: unsent.base } : record;
}

/** Whether the row still holds this version, with no edit since. */
export const holds = (row, record) => !row.unsent?.fresh && isEqual(row.record, record);

/** Whether a pulled record replaces the row. An unsent edit stays, and the server decides when it arrives. */
export const takesPulled = (row, record) => !row?.unsent || holds(row, record);

/** The row once the server has answered, with a `reason` if it refused. */
export const answeredRow = ({ record, unsent }, reason) =>
  reason ? { record: { ...record, rejected: reason }, unsent } : { record };
