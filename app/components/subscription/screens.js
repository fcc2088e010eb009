export default [
  {
    path: '/settings/subscription',
    title: 'subscription.title',
    search: 'subscription',
    load: () => require('./SubscriptionScreen').SubscriptionScreen,
  },
];
