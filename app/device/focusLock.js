import { requireOptionalNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

/** Only Android lets an app see which other app is in front. */
export const hasFocusLock = Platform.OS === 'android';

/** From Android 13, an app installed outside a store cannot be given accessibility access without one more step. */
export const mayBeRestricted = () => Platform.Version >= 33;

/**
 * The module in modules/focus-lock, or null where the build lacks it, as Expo Go does. It has
 * `read()` → `{enabled, blockedPackages, permitted}`, `write(enabled, blockedPackages)` and
 * `listApps()` → `[{packageName, label}]`, all async.
 */
export const focusLockModule = () => requireOptionalNativeModule('FocusLock');

export const openAccessibilitySettings = () => Linking.sendIntent('android.settings.ACCESSIBILITY_SETTINGS');
export const openAppInfo = () => Linking.openSettings();
