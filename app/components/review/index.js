export { PastReviewsScreen } from './PastReviewsScreen';
export { ReviewScreen } from './ReviewScreen';
