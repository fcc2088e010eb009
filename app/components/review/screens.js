export default [
  { path: '/review', title: 'review.title', search: 'review', load: () => require('./ReviewScreen').ReviewScreen },
  { path: '/review/past', title: 'review.past', load: () => require('./PastReviewsScreen').PastReviewsScreen },
];
