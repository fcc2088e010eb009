import { inUserTransaction } from '../db/userTransaction.js';
import { openLedger } from '../sync/ledger.js';

/** A transaction that no other writer of this user's credits or records runs beside. One lock for both cannot deadlock. */
export const withUserLock = (db, userId, work) =>
  inUserTransaction(db, userId, async (trx) => {
    await openLedger(trx, userId);
    return work(trx);
  });
