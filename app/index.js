import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import { keepForOffline } from './device/page';

SplashScreen.preventAutoHideAsync();
keepForOffline();
registerRootComponent(App);
