import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import { followTimeZone } from './device/timeZone';
import { onUncaughtError } from './device/uncaught';
import { logError } from './stores/errorLog';

onUncaughtError((error) => logError(error, 'uncaught'));
followTimeZone();
SplashScreen.preventAutoHideAsync();
registerRootComponent(App);
