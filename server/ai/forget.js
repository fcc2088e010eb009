/** In `ai_results.result`, for a result whose record was deleted. */
export const FORGOTTEN = '';

/**
 * Drops the replay copies of any AI results that these versions delete, in the transaction that stores them. A result
 * that can be reused keeps its row without its text: if Undo brings the record back, it is still paid for.
 */
export async function forgetResults(trx, userId, versions) {
  const ids = versions.filter(({ deleted }) => deleted).map(({ id }) => id);
  if (ids.length === 0) return;
  const ofDeleted = (query) => query.where('user_id', '=', userId).where('record_id', 'in', ids);
  await ofDeleted(trx.deleteFrom('ai_results')).where('reuse_hash', 'is', null).execute();
  await ofDeleted(trx.updateTable('ai_results')).set({ result: FORGOTTEN, follow_up_outputs: null }).execute();
}
