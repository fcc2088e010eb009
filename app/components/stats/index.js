export { StatsScreen } from './StatsScreen';
export { useSpanName } from './useSpanName';
