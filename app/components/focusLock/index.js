export { useFocusLockNotice } from './useFocusLock';
