import { textVersion } from './keptTexts.js';

// A device keeps each record in a row, `{record, unsent?}`. `unsent` is there until the server has answered:
// - `fresh`: the stamp is still this device's own reading of the time;
// - `after`: the stamp of the version edited, which this one must follow;
// - `own`: it was edited here, rather than being the server's version sent back;
// - `base`: the version of the text that the edit started from.

export const tombstoneOf = ({ type, id }, updatedAt) => ({ type, id, updatedAt, deleted: true, data: {} });

/** The row for an edit made on this device. `opened` is the version that the user had in front of them. */
export function editedRow(previous, record, opened = previous?.record) {
  const unsent = previous?.unsent;
  return {
    record,
    unsent: {
      fresh: true,
      after: unsent?.fresh ? unsent.after : previous?.record.updatedAt,
      own: true,
      base: unsent?.own ? unsent.base : textVersion(opened),
    },
  };
}

/** The row for a version that the server once had, and may have lost. Its stamp never changes. */
export const resentRow = (record) => ({ record, unsent: {} });

export const isWaiting = (row) => Boolean(row.unsent) && !row.record.rejected;
