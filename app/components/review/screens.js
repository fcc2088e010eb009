const loadReview = () => require('./ReviewScreen').ReviewScreen;

export default [
  { path: '/review', title: 'review.title', search: 'review', load: loadReview },
  {
    path: '/review/past',
    title: 'review.past',
    search: 'pastReviews',
    load: () => require('./PastReviewsScreen').PastReviewsScreen,
  },
  // A screen that is already in the stack is returned to, so a review opened from the list needs a link of its own.
  { path: '/review/day', title: 'review.title', load: loadReview },
];
