export { currentAccount } from './account';
export { Skipped } from './preview/Skipped';
export { listed } from './words';
