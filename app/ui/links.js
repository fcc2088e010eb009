import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import memoize from 'lodash/memoize.js';
import { useSyncExternalStore } from 'react';

export const navigationRef = createNavigationContainerRef();

let resolve;
let linkedTabs;

/** The tabs and screens that links lead to just now. */
export const currentTabs = () => linkedTabs;

/**
 * React Navigation's `linking` for `[{name, screens}]`, where a tab's first screen is its root and a route is named by
 * its path. Every stack can show every screen, so a link opens in the tab that the student is in and Back returns to
 * where they were. Only a reload, or a link from outside, opens a screen in the tab that it belongs to.
 */
export function createLinking(tabs) {
  const routes = tabs.flatMap((tab) => tab.screens.map(({ path }) => ({ path, tab })));
  // React Navigation compiles each pattern that it is given, so it gets only those that begin as the link does.
  const sectionOf = (link) => /^\/?([^/?#]*)/.exec(link)[1];
  const configFor = memoize((section) => {
    const paths = routes.map(({ path }) => path).filter((path) => sectionOf(path) === section);
    return { screens: Object.fromEntries(paths.map((path) => [path, path.slice(1)])) };
  });

  const locate = (link) => {
    const { name, params } = getStateFromPath(link, configFor(sectionOf(link)))?.routes[0] ?? tabs[0].screens[0];
    const { path, tab } = routes.find((route) => route.path === name) ?? routes[0];
    return { screen: { name: path, params }, tab: tab.name, root: tab.screens[0].path };
  };

  resolve = locate;
  linkedTabs = tabs;
  return {
    prefixes: [createURL('/')],
    getStateFromPath(link) {
      const { screen, tab, root } = locate(link);
      const stack = screen.name === root ? [screen] : [{ name: root }, screen];
      return { routes: [{ name: tab, state: { index: stack.length - 1, routes: stack } }] };
    },
    getPathFromState(state) {
      const { name, params } = findFocusedRoute(state);
      const tab = tabs.find((candidate) => candidate.name === name);
      // A tab that has not drawn its stack yet is itself the focused route.
      const screen = tab ? { name: params?.screen ?? tab.screens[0].path, params: params?.params } : { name, params };
      return getPathFromState({ routes: [screen] }, configFor(sectionOf(screen.name)));
    },
  };
}

/** Opens a link such as `/sessions/ID?x=1`. A screen that is already in the stack is returned to. */
export function go(link, { replace } = {}) {
  const { screen, tab, root } = resolve(link);
  const { name, params } = screen;
  if (name === root) {
    if (replace && navigationRef.getCurrentRoute().name !== root) navigationRef.dispatch(StackActions.pop());
    navigationRef.navigate(tab, { screen: name, params, pop: true });
  } else {
    navigationRef.dispatch(
      replace ? StackActions.replace(name, params) : CommonActions.navigate(name, params, { pop: true }),
    );
  }
}

/** `action`, put off until the screens are there to go to: the app may be starting because of it. */
export const whenNavigable = (action) => (value) => {
  if (navigationRef.isReady()) return void setTimeout(action, 0, value);
  const stop = navigationRef.addListener('ready', () => (stop(), setTimeout(action, 0, value)));
};

export const goBack = () => navigationRef.goBack();

const onNavigate = (listener) => navigationRef.addListener('state', listener);

/** The path of the screen in front, such as `/sessions/:id`. */
export const useCurrentPath = () =>
  useSyncExternalStore(onNavigate, () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined));
