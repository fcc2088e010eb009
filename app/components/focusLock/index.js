export { BlockedAppsScreen } from './BlockedAppsScreen';
export { FocusLockScreen } from './FocusLockScreen';
export { useFocusLockNotice } from './useFocusLock';
