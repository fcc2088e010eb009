import { object } from 'yup';
import { addDays, monthOf } from '#domain/dates.js';
import { creditsOf, TEST_RECEIPT } from '#domain/quota.js';
import { requiredText } from '#domain/records/fields.js';
import { readRequestId } from '../ai/request.js';
import { ApiError } from '../errors.js';
import { adsLeftToday, rewardAd, showsAds } from './ads.js';
import { withUserLock } from './lock.js';
import { readMonth, termsOf, setTier } from './months.js';

const purchaseSchema = object({ receipt: requiredText(10000) })
  .strict()
  .required();

/** `engine` is the name of the AI engine, which the app shows before a credit is spent. */
export async function quotaRoutes(app, { engine }) {
  const { config, db } = app;

  async function describe(user) {
    const terms = termsOf(app, user);
    const month = await readMonth(db, terms);
    const ads = showsAds(config, user);
    return {
      result: {
        tier: user.tier,
        periodStart: terms.periodStart,
        renewsOn: addDays(monthOf(terms.today).to, 1),
        limit: terms.limit,
        used: month.used + month.adUsed,
        adBonus: month.adBonus,
        ads,
        adsLeftToday: ads ? await adsLeftToday(db, terms) : 0,
        engine,
        offer: {
          freeCredits: config.freeCredits,
          subscriberCredits: config.subscriberCredits,
          ads: config.ads,
          testPurchases: config.testPurchases,
        },
      },
      creditsLeft: creditsOf(month, terms.limit),
    };
  }

  /** A store's receipt would be checked with that store here. The local one proves nothing, so it needs the setting. */
  async function changeTestTier(user, tier) {
    if (!config.testPurchases) throw new ApiError(403, 'no_store', 'This server is not connected to a store.');
    await setTier(db, user.id, tier);
    return describe({ ...user, tier });
  }

  app.get('/ai/quota', (request) => describe(request.user));

  app.post('/ai/ad-bonus', async ({ body, user }) => {
    const requestId = readRequestId(body);
    if (!showsAds(config, user)) throw new ApiError(403, 'no_ads', 'This account is shown no ads.');
    await withUserLock(db, user.id, (trx) => rewardAd(trx, termsOf(app, user), requestId));
    return describe(user);
  });

  app.post('/account/subscription', async ({ body, user }) => {
    const { receipt } = purchaseSchema.validateSync(body);
    if (receipt !== TEST_RECEIPT) throw new ApiError(403, 'bad_receipt', 'That receipt cannot be verified.');
    return changeTestTier(user, 'sub');
  });

  app.delete('/account/subscription', (request) => changeTestTier(request.user, 'free'));
}
