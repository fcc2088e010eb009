import * as ScreenCapture from 'expo-screen-capture';
import noop from 'lodash/noop.js';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

const STRONGEST_BLUR = 1;

// iOS blurs the app as it leaves the front. Android blanks its picture, and refuses screenshots meanwhile.
const [hide, show] =
  Platform.OS === 'ios'
    ? [
        () => ScreenCapture.enableAppSwitcherProtectionAsync(STRONGEST_BLUR),
        () => ScreenCapture.disableAppSwitcherProtectionAsync(),
      ]
    : [() => ScreenCapture.preventScreenCaptureAsync(), () => ScreenCapture.allowScreenCaptureAsync()];

const inTurn = pLimit(1);
let isHidden = false;

/** Keeps what is on screen out of the system's pictures of recent apps. */
export const hideFromAppSwitcher = (hidden) =>
  inTurn(async () => {
    if (hidden === isHidden) return;
    await (hidden ? hide() : show());
    isHidden = hidden;
  }).catch(noop);
