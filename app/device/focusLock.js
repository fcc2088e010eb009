import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Only Android lets an app see which other app is in front. */
export const hasFocusLock = Platform.OS === 'android';

/** The module in modules/focus-lock, or null where the build lacks it, as Expo Go does. */
export const focusLockModule = () => requireOptionalNativeModule('FocusLock');
