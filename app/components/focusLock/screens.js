export default [
  {
    path: '/settings/focus-lock',
    title: 'focusLock.title',
    search: 'focusLock',
    platform: 'android',
    load: () => require('./FocusLockScreen').FocusLockScreen,
  },
  {
    path: '/settings/focus-lock/apps',
    title: 'focusLock.apps',
    platform: 'android',
    load: () => require('./BlockedAppsScreen').BlockedAppsScreen,
  },
];
