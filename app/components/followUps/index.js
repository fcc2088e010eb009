export { FollowUpRow } from './FollowUpRow';
export { useFollowUps } from './useFollowUps';
