import chunk from 'lodash/chunk.js';

const IDS_IN_A_QUERY = 1000;

/** Drops the copies of AI results that are kept for replay. Call it in the transaction that deletes their records. */
export async function forgetResults(trx, userId, recordIds) {
  for (const ids of chunk(recordIds, IDS_IN_A_QUERY)) {
    await trx.deleteFrom('ai_results').where('user_id', '=', userId).where('record_id', 'in', ids).execute();
  }
}
