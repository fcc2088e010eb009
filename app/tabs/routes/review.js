import { PastReviewsScreen, ReviewScreen } from '../../components/review';

export default [
  { path: '/review', title: 'review.title', screen: ReviewScreen },
  { path: '/review/past', title: 'review.past', screen: PastReviewsScreen },
];
