import { BlockedAppsScreen, FocusLockScreen } from '../../components/focusLock';
import { hasFocusLock } from '../../device/focusLock';

export default hasFocusLock
  ? [
      { path: '/settings/focus-lock', title: 'focusLock.title', screen: FocusLockScreen },
      { path: '/settings/focus-lock/apps', title: 'focusLock.apps', screen: BlockedAppsScreen },
    ]
  : [];
