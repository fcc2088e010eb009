// A page cannot ask the system who is holding the device.
export const ownerChecks = async () => ({ biometrics: false, screenLock: false });
export const isDeviceOwner = async () => false;
