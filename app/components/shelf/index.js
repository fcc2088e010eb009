export { Finished } from './Finished';
export { ReadingNow } from './ReadingNow';
