export { CrisisSheet } from './CrisisSheet';
export { HelpScreen } from './HelpScreen';
