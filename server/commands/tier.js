import { findUserRow } from '../auth/users.js';
import { openExistingDatabase } from '../db/existing.js';
import { setTier, TIERS } from '../quota/months.js';

export const usage = 'tier EMAIL sub|free';
export const summary = 'Make an account a subscriber, or a free user';

export async function run({ args, config }) {
  const [email, tier] = args;
  if (args.length !== 2 || !TIERS.includes(tier)) throw new Error(`Usage: reading-timer ${usage}`);
  const db = await openExistingDatabase(config);
  try {
    const user = await findUserRow(db, email);
    if (!user) throw new Error(`No account has the email ${email}.`);
    await setTier(db, user.id, tier);
    console.log(`${user.email} is now ${tier === 'sub' ? 'a subscriber' : 'a free user'}.`);
  } finally {
    await db.destroy();
  }
}
