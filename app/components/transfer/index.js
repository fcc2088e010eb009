export { ExportSessionsSection } from './ExportSessionsSection';
