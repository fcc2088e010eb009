export { FollowUpsScreen } from './FollowUpsScreen';
export { HomeScreen } from './HomeScreen';
