export { CrisisSheet } from './CrisisSheet';
