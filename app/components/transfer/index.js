export { ExportSessionsSection } from './ExportSessionsSection';
export { TransferScreen } from './TransferScreen';
