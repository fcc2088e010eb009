import { DeleteAccountScreen, PasskeysScreen, PasswordScreen, RecoveryCodesScreen } from '../../components/account';
import {
  ExportScreen,
  LanguageScreen,
  NotificationsScreen,
  SettingsScreen,
  TextSizeScreen,
} from '../../components/settings';

export default [
  { path: '/settings', title: 'tabs.settings', screen: SettingsScreen },
  { path: '/settings/text-size', title: 'settings.textSize.title', screen: TextSizeScreen },
  { path: '/settings/language', title: 'settings.language.title', screen: LanguageScreen },
  { path: '/settings/notifications', title: 'settings.notifications.title', screen: NotificationsScreen },
  { path: '/settings/export', title: 'settings.export.title', screen: ExportScreen },
  { path: '/settings/password', title: 'account.password', screen: PasswordScreen },
  { path: '/settings/passkeys', title: 'account.passkeys.title', screen: PasskeysScreen },
  { path: '/settings/recovery-codes', title: 'account.codes.title', screen: RecoveryCodesScreen },
  { path: '/settings/delete-account', title: 'account.delete.title', screen: DeleteAccountScreen },
];
