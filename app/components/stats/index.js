export { useSpanName } from './useSpanName';
