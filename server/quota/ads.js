import { ADS_PER_DAY } from '#domain/quota.js';
import { ApiError } from '../errors.js';
import { addAdCredit } from './months.js';

export const showsAds = (config, user) => config.ads && user.tier === 'free';

const viewsOf = (db, userId) => db.selectFrom('ad_views').select('request_id').where('user_id', '=', userId);

export async function adsLeftToday(db, { userId, today }) {
  const views = await viewsOf(db, userId).where('day', '=', today).execute();
  return ADS_PER_DAY - views.length;
}

/** One credit for one ad, however often its request is sent. The caller holds the user's lock. */
export async function rewardAd(trx, terms, requestId) {
  if (await viewsOf(trx, terms.userId).where('request_id', '=', requestId).executeTakeFirst()) return;
  if ((await adsLeftToday(trx, terms)) <= 0) {
    throw new ApiError(429, 'ad_limit', `Ads give at most ${ADS_PER_DAY} credits a day.`);
  }
  await trx.insertInto('ad_views').values({ user_id: terms.userId, request_id: requestId, day: terms.today }).execute();
  await addAdCredit(trx, terms);
}
