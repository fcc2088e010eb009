import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { describePage } from '../device/page';
import { useColors, useLayout, useT } from '../ui';
import { createLinking, navigationRef } from '../ui/links';
import { navigationTheme } from '../ui/theme';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

export function Navigation({ tabs, tabBar: TabBar, children }) {
  const t = useT();
  const colors = useColors();
  const { rail } = useLayout();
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
      {children}
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
        tabBar={(props) => TabBar && <TabBar tabs={tabs} {...props} />}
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
