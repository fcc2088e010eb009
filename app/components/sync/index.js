export { KeptTexts } from './KeptTexts';
export { mayExport } from './mayExport';
export { RejectedMark } from './RejectedMark';
export { SyncNotices } from './SyncNotices';
export { SyncStatus } from './SyncStatus';
