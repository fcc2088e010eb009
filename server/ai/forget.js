/** Drops the replay copies of any AI results that these versions delete, in the transaction that stores them. */
export async function forgetResults(trx, userId, versions) {
  const ids = versions.filter(({ deleted }) => deleted).map(({ id }) => id);
  if (ids.length)
    await trx.deleteFrom('ai_results').where('user_id', '=', userId).where('record_id', 'in', ids).execute();
}
