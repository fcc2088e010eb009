export { CrisisMessage, CrisisSheet } from './CrisisMessage';
export { HelpScreen } from './HelpScreen';
