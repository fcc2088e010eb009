export default [
  {
    path: '/settings',
    title: 'tabs.settings',
    search: 'settings',
    load: () => require('./SettingsScreen').SettingsScreen,
  },
  {
    path: '/settings/text-size',
    title: 'settings.textSize.title',
    search: 'textSize',
    load: () => require('./TextSizeScreen').TextSizeScreen,
  },
  {
    path: '/settings/language',
    title: 'settings.language.title',
    search: 'language',
    load: () => require('./LanguageScreen').LanguageScreen,
  },
  {
    path: '/settings/day-start',
    title: 'dayStart.title',
    search: 'dayStart',
    load: () => require('./DayStartScreen').DayStartScreen,
  },
  {
    path: '/settings/notifications',
    title: 'settings.notifications.title',
    search: 'notifications',
    load: () => require('./NotificationsScreen').NotificationsScreen,
  },
];
