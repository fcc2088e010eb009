import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Whether this device knows its owner by `biometrics` (a face or fingerprint), and by any `screenLock` at all. */
export async function ownerChecks() {
  const level = await getEnrolledLevelAsync();
  return { biometrics: level > SecurityLevel.SECRET, screenLock: level > SecurityLevel.NONE };
}

/** Shows the system's prompt. The device's passcode is accepted only with `orPasscode`. */
export async function isDeviceOwner({ prompt, cancel, orPasscode = false }) {
  const { success } = await authenticateAsync({
    promptMessage: prompt,
    cancelLabel: cancel,
    disableDeviceFallback: !orPasscode,
    // An empty label hides iOS's own "Enter Password" button.
    ...(!orPasscode && { fallbackLabel: '' }),
  });
  return success;
}
