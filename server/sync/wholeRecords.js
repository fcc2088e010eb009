import { derivedId } from '#domain/ids.js';
import { historyOf, marksOf, textFieldsOf, withSeen } from '#domain/sync/history.js';

// A change with no `history` does not say what it changed, and overwrites every field. Version 1.0 of the app sends
// such changes with its `device` and, for these types, a hash of the texts that its edit started from, as `base`.
const BASE_FIELDS = { mood: ['text'], session: ['content', 'notes'], review: ['wentWell', 'improve'] };

const baseOf = ({ type, deleted, data }) =>
  deleted ? null : derivedId(...BASE_FIELDS[type].map((field) => data[field] ?? ''));

/** The stored fields whose text the sender is taken to have seen. With no evidence, only a newer app's edit is not. */
function seenFields(change, stored) {
  const fields = textFieldsOf(stored);
  if (!change.device || change.device === stored.device) return fields;
  if (BASE_FIELDS[change.type]) return change.base === baseOf(stored) ? fields : [];
  return fields.filter((field) => !stored.history?.edited?.[field]);
}

/** A change with the history that it is merged by. */
export const withHistory = (change, stored) =>
  change.history
    ? change
    : { ...change, history: withSeen(historyOf(change), marksOf(stored, seenFields(change, stored))) };

/** Whether a change's text may be its sender's own writing, which is kept if it loses. */
export function bringsText(change, stored) {
  if (change.history) return true;
  if (!change.device || change.device === stored?.device) return false;
  return BASE_FIELDS[change.type] ? change.base !== baseOf(change) : !stored?.deleted;
}
