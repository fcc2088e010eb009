import { textFieldsOf } from './history.js';
import { keptTextOf } from './keptTexts.js';
import { changedParts, isSame, withParts } from './parts.js';
import { versionOf } from './rows.js';

// An edit is `{type, id, data, opened?}`. `opened` is the record as the student had it in front of them, or null if
// there was none yet. Without it, they are taken to have seen what is stored.

/** The `data` after an edit. Where the stored record has changed since it was opened, only what was edited replaces it. */
export function applyEdit(stored, { type, data, opened }) {
  if (opened === undefined) return { ...stored?.data, ...data };
  const before = opened?.data ?? {};
  const edited = { ...before, ...data };
  if (!stored || stored.deleted) return edited;
  return withParts(stored.data, edited, changedParts(type, before, edited));
}

/** The kept text for what `record` replaces in a row, where the student had seen something else. */
export function keptBefore(row, record, opened) {
  if (!row || opened === undefined) return undefined;
  const stored = versionOf(row);
  const isUnseen = (field) =>
    [opened?.data[field], record.data[field]].every((text) => !isSame(text, stored.data[field]));
  const fields = textFieldsOf(stored).filter(isUnseen);
  return fields.length ? { ...keptTextOf(stored, fields), updatedAt: record.updatedAt } : undefined;
}
