import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { useFocusLockNotice } from '../components/focusLock';
import { TimerKeeper } from '../components/timer';
import { describePage } from '../device/page';
import { useColors, useLayout, useT } from '../ui';
import { createLinking, navigationRef } from '../ui/links';
import { navigationTheme } from '../ui/theme';
import { TabBar } from './TabBar';
import { tabsFor } from './table';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

export function Navigation({ signedIn }) {
  const t = useT();
  const colors = useColors();
  const { rail } = useLayout();
  const tabs = useMemo(() => tabsFor({ signedIn, platform: Platform.OS }), [signedIn]);
  useFocusLockNotice();
  const linking = useMemo(() => createLinking(tabs), [tabs]);
  const theme = useMemo(() => navigationTheme(colors), [colors]);

  useEffect(() => {
    const retitle = (options) =>
      describePage({ screen: [options?.title, t('common.appName')].filter(Boolean).join(' · ') });
    if (navigationRef.isReady()) retitle(navigationRef.getCurrentOptions());
    return navigationRef.addListener('options', ({ data }) => retitle(data.options));
  }, [t]);

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      {signedIn && <TimerKeeper />}
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
        tabBar={(props) => signedIn && <TabBar tabs={tabs} {...props} />}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.name}>
            {() => <TabStack tab={tab} tabs={tabs} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
