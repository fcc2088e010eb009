export default [
  { path: '/settings/pin', title: 'privacy.title', search: 'pin', load: () => require('./PinScreen').PinScreen },
];
