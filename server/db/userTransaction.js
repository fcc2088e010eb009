import pLimit from 'p-limit';

const LONGEST_WAIT_MS = 8000;

const lines = new WeakMap();

/**
 * A transaction that will lock one user's records. A user's take turns in this process, so that one whose lock is stuck
 * ties up one connection and not the pool.
 */
export async function inUserTransaction(db, userId, work) {
  const byUser = lines.get(db) ?? lines.set(db, new Map()).get(db);
  const line = byUser.get(userId) ?? byUser.set(userId, { inTurn: pLimit(1), length: 0 }).get(userId);
  const deadline = performance.now() + LONGEST_WAIT_MS;
  line.length += 1;
  try {
    return await line.inTurn(() => {
      if (performance.now() > deadline) throw Object.assign(new Error('The turn came too late'), { code: 'ETIMEDOUT' });
      return db.transaction().execute(work);
    });
  } finally {
    if (--line.length === 0) byUser.delete(userId);
  }
}
