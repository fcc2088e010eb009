// There is no focus lock on the web, and this keeps expo-notifications out of its bundle.
export const showFocusLockNotice = async () => {};
export const hideFocusLockNotice = async () => {};
export const canShowNotice = async () => false;
