/**
 * `RewardedAd`: `show()` resolves to `{completed}` once the ad has closed. This is the local version, which plays
 * nothing and always completes. An ad network's version takes its place here, with `local` false.
 */
export const rewardedAd = {
  local: true,
  show: async () => ({ completed: true }),
};
