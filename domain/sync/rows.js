import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { cappedHistory, historyOf, marksOf, sinceOf, textFieldsOf, withSeen } from './history.js';
import { allPartsOf, changedParts, isSame, partOf } from './parts.js';
import { finalStamp, latest } from './stamps.js';

// A device keeps each record in a row, `{record, history?, unsent?}`. `unsent` is there until the server has taken it.
// Until an edit is first sent, its stamps are this device's own reading of the time, and `unsent` holds:
// - `fresh`: true;
// - `after`: the stamp of the version edited, which the final stamps must follow;
// - `times`: by part, when it was edited.
// A row stored by version 1.0 has no history, and its `unsent` may hold `own` and `base`, which go with it when sent.

export const tombstoneOf = ({ type, id }, updatedAt) => ({ type, id, updatedAt, deleted: true, data: {} });

export const versionOf = ({ record, history }) => ({ ...record, history });

/** The row for a version as the server sends it. */
export const pulledRow = ({ history, ...record }) => (history ? { record, history } : { record });

const stampToFollow = (row) => (row?.unsent?.fresh ? row.unsent.after : row?.record.updatedAt);

/** A row's history, made independent of its `updatedAt`, which is about to change. */
const historyBeforeEdit = (row) => ({ ...historyOf(versionOf(row)), since: sinceOf(versionOf(row)) });

/** The row for an edit or a delete made on this device. */
export function editedRow(previous, record) {
  const after = stampToFollow(previous);
  // No other device can hold a record that was never sent, so it needs no history.
  if (!after) return { record, history: {}, unsent: { fresh: true } };

  const { type, data, updatedAt } = record;
  const before = versionOf(previous);
  const earlierTimes = previous.unsent?.times ?? {};
  const wasSent = (field) => !Object.hasOwn(earlierTimes, partOf(type, field).name);
  const replaced = textFieldsOf(before).filter((field) => !isSame(before.data[field], data[field]) && wasSent(field));
  const history = withSeen(historyBeforeEdit(previous), marksOf(before, replaced));
  if (record.deleted) return { record, history: { seen: history.seen ?? [] }, unsent: { fresh: true, after } };

  // What is made again after a delete must also overwrite the fields that it leaves blank.
  const parts = before.deleted ? allPartsOf(record) : changedParts(type, before.data, data);
  const times = { ...earlierTimes, ...Object.fromEntries(parts.map(({ name }) => [name, updatedAt])) };
  return { record, history, unsent: { fresh: true, after, times } };
}

/** The row that undoes a delete. Its parts keep their stamps, so it overwrites no edit that was made meanwhile. */
export function undeletedRow(removed, tombstone, updatedAt) {
  const { type, id, data } = removed.record;
  return {
    record: { type, id, updatedAt, data },
    history: stampToFollow(removed) ? historyBeforeEdit(removed) : {},
    unsent: { fresh: true, after: stampToFollow(tombstone), times: removed.unsent?.times },
  };
}

/** A fresh row with the stamps that it keeps from now on, so that sending it twice is the same as sending it once. */
export function stampedRow({ record, history, unsent: { own, base, after, times } }, clock) {
  const final = (updatedAt) => finalStamp({ updatedAt, after }, clock);
  const edited = times && mapValues(times, final);
  const updatedAt = latest(final(record.updatedAt), ...Object.values(edited ?? {}));
  return {
    record: updatedAt === record.updatedAt ? record : { ...record, updatedAt },
    history: times ? cappedHistory({ ...history, edited: { ...history.edited, ...edited } }, updatedAt) : history,
    unsent: { own, base },
  };
}

/** The row that sends a version again as it is, to a server that may not have it. */
export function resentRow({ record: { rejected: _reason, ...record }, history, unsent }) {
  return { record, history, unsent: unsent ?? {} };
}

export const isWaiting = (row) => Boolean(row.unsent) && !row.record.rejected;

export function changeOf({ record, history, unsent }, device) {
  const { type, id, updatedAt, deleted, data } = record;
  return unsent.own && device
    ? { type, id, updatedAt, deleted, data, device, base: unsent.base }
    : { type, id, updatedAt, deleted, data, history: historyOf({ history, updatedAt }) };
}

/** Whether the row's record is still this one, with no edit since. */
export const isUnchanged = (row, record) => !row.unsent?.fresh && isEqual(row.record, record);

/** The row once the server has answered, with a `reason` if it refused. */
export const answeredRow = ({ record, history, unsent }, reason) =>
  reason ? { record: { ...record, rejected: reason }, history, unsent } : { record, history };
