import { isValidRecord } from '#domain/records/validate.js';
import { revivalEdit, swapEdit } from '#domain/sync/keptTexts.js';
import { copyText } from '../../device/clipboard';
import { records } from '../../stores/records';
import { toast, translate, trySaving } from '../../ui';

export const asLines = (text) => [text].flat().join('\n');

/** The kept text goes only once its words are saved in their record. Resolves to whether they were. */
const putBack = (kept, edits, message) =>
  trySaving(async () => {
    await records.save(edits);
    await records.remove(kept.id);
    toast(translate(message));
    return true;
  });

export const swapIn = (kept, source) => putBack(kept, swapEdit(kept, source), 'sync.kept.swapped');

/** The saves that make a kept text's deleted record again, or undefined if too little of it is left. */
function revivalOf(kept) {
  const edit = revivalEdit(kept);
  const { sourceId } = edit.data;
  if (!isValidRecord({ ...edit, updatedAt: kept.updatedAt })) return undefined;
  if (!sourceId || records.get(sourceId)) return [edit];
  if (edit.type !== 'card') return undefined;
  const deck = { name: translate('sync.kept.deck'), language: translate('vocabulary.english') };
  return [{ type: 'deck', id: sourceId, data: deck }, edit];
}

export const canRevive = (kept) => Boolean(revivalOf(kept));

export const revive = (kept) => putBack(kept, revivalOf(kept), 'sync.kept.revived');

export async function copy({ data }) {
  const copied = await copyText(Object.values(data.fields).map(asLines).join('\n\n'));
  toast(translate(copied ? 'sync.kept.copied' : 'sync.kept.notCopied'));
}

export async function discard(kept) {
  const undo = await trySaving(() => records.remove(kept.id));
  if (undo) toast(translate('sync.kept.discarded'), { undo });
}
