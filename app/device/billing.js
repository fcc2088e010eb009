import { TEST_RECEIPT } from '#domain/quota.js';

/**
 * `Billing`: `getStatus()` resolves to `{store}`, the store that this build can sell through, or null.
 * `purchase(plan)` and `restore()` resolve to `{receipt}`, which is null when nothing was bought or found. Only the
 * server decides what a receipt is worth.
 *
 * This is the local version: it reaches no store and takes no money.
 */
export const billing = {
  getStatus: async () => ({ store: null }),
  purchase: async (_plan) => ({ receipt: TEST_RECEIPT }),
  restore: async () => ({ receipt: null }),
};
