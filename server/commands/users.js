import { toInstant } from '#domain/dates.js';
import { closeAccount, removeClosedAccount } from '../auth/deletion.js';
import { addRecoveryCode } from '../auth/recoveryCodes.js';
import { findUserRow } from '../auth/users.js';
import { openExistingDatabase } from '../db/existing.js';

export const usage = 'users [suspend|resume|delete|recovery-code EMAIL]';
export const summary = 'List the accounts with their size and last use, or act on one';

/** Not even a name is read: the email is the only thing here that a student typed. */
async function list(db) {
  const rows = await db
    .selectFrom('users')
    .leftJoin('records', 'records.user_id', 'users.id')
    .select(['users.email', 'users.tier', 'users.used_at', 'users.suspended_at'])
    .select(({ fn }) => [fn.sum('records.bytes').as('bytes'), fn.count('records.id').as('records')])
    .where('users.deleted_at', 'is', null)
    .groupBy('users.id')
    .orderBy('users.email')
    .execute();
  if (!rows.length) return 'There are no accounts.';

  const line = (records, size, used, state, email) =>
    [records.padStart(8), size.padStart(10), used.padEnd(10), state.padEnd(9), email].join('  ');
  const lineOf = (row) =>
    line(
      String(row.records),
      `${((row.bytes ?? 0) / 2 ** 20).toFixed(1)} MB`,
      row.used_at ? toInstant(row.used_at).slice(0, 10) : 'unknown',
      row.suspended_at ? 'suspended' : row.tier,
      row.email,
    );
  return [line('RECORDS', 'SIZE', 'LAST USE', 'STATE', 'EMAIL'), ...rows.map(lineOf)].join('\n');
}

const setSuspension = (db, { id }, since) =>
  db.updateTable('users').set({ suspended_at: since }).where('id', '=', id).execute();

/** Each gives what to print. */
const ACTIONS = {
  async suspend(db, user) {
    await setSuspension(db, user, Date.now());
    return `${user.email} is suspended: it cannot sign in or sync, and keeps its records.`;
  },

  async resume(db, user) {
    await setSuspension(db, user, null);
    return `${user.email} can be used again.`;
  },

  async delete(db, user, { confirmed }) {
    if (!confirmed) throw new Error(`This deletes ${user.email} and all its records for good. Add --yes to do it.`);
    await closeAccount(db, user.id, Date.now());
    await removeClosedAccount(db, user.id);
    return `${user.email} is deleted.`;
  },

  async 'recovery-code'(db, user) {
    return `${await addRecoveryCode(db, user.id)}\nIt sets a new password for ${user.email} once, under "Forgot password?".`;
  },
};

export async function run({ args, config }) {
  const words = args.filter((word) => word !== '--yes');
  const [action, email] = words;
  if (args.length && !(words.length === 2 && Object.hasOwn(ACTIONS, action)))
    throw new Error(`Usage: reading-timer ${usage}`);

  const db = await openExistingDatabase(config);
  try {
    if (!action) return console.log(await list(db));
    const user = await findUserRow(db, email);
    if (!user) throw new Error(`No account has the email ${email}.`);
    console.log(await ACTIONS[action](db, user, { confirmed: args.includes('--yes') }));
  } finally {
    await db.destroy();
  }
}
