export const ADS_PER_DAY = 5;
const QUESTIONS_PER_CREDIT = 5;

/** What the local `Billing` gives in place of a store's receipt. */
export const TEST_RECEIPT = 'test-purchase';

// The app shows a price on its button, offline too, and the server charges it.
const PRICES = {
  essay: () => 2,
  organize: () => 1,
  questions: (input) => (input?.count > QUESTIONS_PER_CREDIT ? 2 : 1),
  reflect: () => 1,
  'weekly-report': () => 1,
};

/** What a call of an AI task costs, in credits. */
export function costOf(task, input) {
  if (!Object.hasOwn(PRICES, task)) throw new Error(`The AI task "${task}" has no price.`);
  return PRICES[task](input);
}

// A month is `{used, adBonus, adUsed}`. Ad credits are counted apart, since the limit falls below `used` when a
// subscription ends, and an ad watched after that must still give a credit.

const allowanceLeft = (month, limit) => Math.max(0, limit - month.used);
const adCreditsLeft = (month) => month.adBonus - month.adUsed;

export const creditsOf = (month, limit) => allowanceLeft(month, limit) + adCreditsLeft(month);

/** The month after a charge. The allowance is spent before the credits from ads. */
export function spend(month, limit, cost) {
  const fromAds = Math.min(adCreditsLeft(month), Math.max(0, cost - allowanceLeft(month, limit)));
  return { ...month, used: month.used + cost - fromAds, adUsed: month.adUsed + fromAds };
}

/** How many ads would pay for `cost`: 0 when the balance covers it. */
export const adsNeeded = (creditsLeft, cost) => Math.max(0, cost - creditsLeft);
