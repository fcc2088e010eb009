import { monthOf } from '#domain/dates.js';
import { creditsOf, spend } from '#domain/quota.js';

const NEW_MONTH = { used: 0, adBonus: 0, adUsed: 0 };

/**
 * The terms of a user's quota at this moment: `{userId, now, today, periodStart, limit}`.
 * Days and months turn on the server's clock, in the time zone given at sign-up.
 */
export function termsOf({ config, now }, user) {
  const time = now();
  // Sweden writes dates as YYYY-MM-DD.
  const today = new Date(time).toLocaleDateString('sv-SE', { timeZone: user.timeZone });
  const limit = user.tier === 'sub' ? config.subscriberCredits : config.freeCredits;
  return { userId: user.id, now: time, today, periodStart: monthOf(today).from, limit };
}

export async function readMonth(db, { userId, periodStart }) {
  const month = await db
    .selectFrom('ai_months')
    .select(['used', 'ad_bonus as adBonus', 'ad_used as adUsed'])
    .where('user_id', '=', userId)
    .where('period_start', '=', periodStart)
    .executeTakeFirst();
  return month ?? NEW_MONTH;
}

/** The balance. A request that is still running has not been charged, and so is not in it. */
export const readCredits = async (db, terms) => creditsOf(await readMonth(db, terms), terms.limit);

/** The caller holds the user's lock. */
async function changeMonth(trx, terms, change) {
  const { used, adBonus, adUsed } = change(await readMonth(trx, terms));
  const counts = { used, ad_bonus: adBonus, ad_used: adUsed };
  await trx
    .insertInto('ai_months')
    .values({ user_id: terms.userId, period_start: terms.periodStart, ...counts })
    .onConflict((conflict) => conflict.columns(['user_id', 'period_start']).doUpdateSet(counts))
    .execute();
}

export const charge = (trx, terms, cost) => changeMonth(trx, terms, (month) => spend(month, terms.limit, cost));

export const addAdCredit = (trx, terms) =>
  changeMonth(trx, terms, (month) => ({ ...month, adBonus: month.adBonus + 1 }));

export const TIERS = ['free', 'sub'];

export const setTier = (db, userId, tier) => db.updateTable('users').set({ tier }).where('id', '=', userId).execute();
