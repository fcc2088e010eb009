import { createStackNavigator } from '@react-navigation/stack';
import { memo, useDeferredValue, useMemo } from 'react';
import { useDayStart } from '../stores/dayStart';
import { useRecordsLoaded } from '../stores/records';
import { Loading, useT } from '../ui';
import { FaultBoundary } from '../ui/FaultBoundary';
import { BlankScreen, RouteInfo, Screen } from '../ui/Screen';

const Stack = createStackNavigator();

// Without `flex: 1` a card on the web grows with its content, and nothing inside it scrolls.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** Two sessions are two screens, but two tabs of Stats (an optional part of the path) are one. */
const identity = (path) => {
  const names = [...path.matchAll(/:(\w+)(?=\/|$)/g)].map(([, name]) => name);
  return ({ params }) => names.map((name) => params?.[name]).join('/') || undefined;
};

const Waiting = () => (
  <Screen>
    <Loading />
  </Screen>
);

const Routed = memo(function Routed({ info, load, early, ...props }) {
  const isLoaded = useRecordsLoaded();
  // A tap is answered at once with a blank screen. React then draws the content in slices, between which it takes input.
  const isDue = useDeferredValue(true, Boolean(early));
  const Shown = !isDue ? BlankScreen : isLoaded || early ? load() : Waiting;
  // A screen starts afresh when days begin at another hour, as every total that it remembers is then stale.
  const dayStart = useDayStart();
  return (
    <RouteInfo value={info}>
      <FaultBoundary>
        <Shown key={dayStart} {...props} />
      </FaultBoundary>
    </RouteInfo>
  );
});

/** One tab's stack. It opens on the tab's root, and can show any screen that is not another tab's root. */
export function TabStack({ tab, tabs }) {
  const t = useT();
  const screens = useMemo(
    () =>
      [tab.screens[0], ...tabs.flatMap((each) => each.screens.slice(1))].map(({ path, title, load, early }, index) => {
        const info = { title, root: index === 0, tabs: tabs.length > 1 };
        return {
          path,
          title,
          getId: identity(path),
          draw: (props) => <Routed info={info} load={load} early={early} {...props} />,
        };
      }),
    [tab, tabs],
  );

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {screens.map(({ path, title, getId, draw }) => (
        <Stack.Screen key={path} name={path} getId={getId} options={() => ({ title: t(title) })}>
          {draw}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
