import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import { keepForOffline } from './device/page';
import { onUncaughtError } from './device/uncaught';
import { logError } from './stores/errorLog';

onUncaughtError((error) => logError(error, 'uncaught'));
SplashScreen.preventAutoHideAsync();
keepForOffline();
registerRootComponent(App);
