import { draft } from '../../stores/drafts';
import { records } from '../../stores/records';
import { toast, translate, trySaving } from '../../ui';

/** Deletes a record and what was made from it, and offers them back. Resolves to whether it did. */
export async function removeWithUndo(id, message, options) {
  const undo = await trySaving(() => records.remove(id, options));
  if (undo) toast(message, { undo });
  return Boolean(undo);
}

export const editDraftName = (id) => `entry/${id}`;

/** An unsaved edit goes with its entry, so that no deleted words stay on the device. */
export async function removeEntry(id, options) {
  const removed = await removeWithUndo(id, translate('journal.deleted'), options);
  if (removed) draft(editDraftName(id)).set(null);
  return removed;
}
