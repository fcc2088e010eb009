export default [
  {
    path: '/settings/subscription',
    title: 'subscription.title',
    search: 'subscription',
    load: () => require('../account').needingAccount(require('./SubscriptionScreen').SubscriptionScreen),
  },
];
