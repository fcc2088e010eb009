export { KeptTexts } from './KeptTexts';
export { RejectedMark } from './RejectedMark';
export { SyncStatus } from './SyncStatus';
