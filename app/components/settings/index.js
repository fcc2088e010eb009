export { ExportScreen } from './ExportScreen';
export { LanguageScreen } from './LanguageScreen';
export { NotificationsScreen } from './NotificationsScreen';
export { SettingsScreen } from './SettingsScreen';
export { TextSizeScreen } from './TextSizeScreen';
