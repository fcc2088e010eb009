import { randomBytes } from 'node:crypto';

// `sync_commits` lets the server tell a cursor of this database from one that a restore has cut off. A row stands for a
// run of commits that share a random mark, and holds the run's last `seq`. Only the process that began a run extends
// it, and only from where it left it, so a restored database, which counts through the same numbers, gets a new mark.

/** A device whose cursor is older than all of an account's runs starts over, as after a restore. */
export const RUNS_KEPT = 1000;
const OPEN_RUNS = 10_000;

/** By mark, the last `seq` of the runs that this process may extend, the least recently used first. */
const openRuns = new Map();

const ofUser = (query, userId) => query.where('user_id', '=', userId);

async function beginRun(trx, userId, seq) {
  const mark = randomBytes(9).toString('base64url');
  await trx.insertInto('sync_commits').values({ user_id: userId, seq, mark }).execute();
  const newestToDrop = ofUser(trx.selectFrom('sync_commits'), userId)
    .select('seq')
    .orderBy('seq', 'desc')
    .limit(1)
    .offset(RUNS_KEPT);
  await ofUser(trx.deleteFrom('sync_commits'), userId).where('seq', '<=', newestToDrop).execute();
  return mark;
}

async function extendRun(trx, userId, head, seq) {
  await ofUser(trx.updateTable('sync_commits'), userId).set({ seq }).where('seq', '=', head.seq).execute();
  return head.mark;
}

/** Notes that the account moves from `head` to `seq`, and gives the mark of that commit. */
export async function noteCommit(trx, userId, head, seq) {
  const isOpen = openRuns.get(head.mark) === head.seq;
  openRuns.delete(head.mark);
  const mark = await (isOpen ? extendRun(trx, userId, head, seq) : beginRun(trx, userId, seq));
  openRuns.set(mark, seq);
  if (openRuns.size > OPEN_RUNS) openRuns.delete(openRuns.keys().next().value);
  return mark;
}

export async function isKnownCommit(db, userId, { seq, mark }, head) {
  if (seq === 0 || (mark === head.mark && seq <= head.seq)) return true;
  const run = await ofUser(db.selectFrom('sync_commits'), userId)
    .select('mark')
    .where('seq', '>=', seq)
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
  return run?.mark === mark;
}
