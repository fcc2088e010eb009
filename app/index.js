import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import { onUncaughtError } from './device/uncaught';
import { logError } from './stores/errorLog';

onUncaughtError((error) => logError(error, 'uncaught'));
SplashScreen.preventAutoHideAsync();
registerRootComponent(App);
