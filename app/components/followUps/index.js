export { FollowUpRow, useFollowUps } from './FollowUpRow';
