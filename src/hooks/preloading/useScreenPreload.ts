import {
  CommonActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';
import type { StackRoutes } from '../../navigation/routes';

/** Lets the current screen finish rendering, and debounces a series of changes. */
const PRELOAD_DELAY_MS = 200;

type StackNavigation = NativeStackNavigationProp<StackRoutes>;

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

/** Preloads `route` in place of any other screen, which the navigator would keep indefinitely. */
function setPreloadedRoute(
  stack: StackNavigation,
  route: StackRoute | null,
): void {
  const state = stack.getState();
  const currentRoute = state.preloadedRoutes.at(0);
  const isSameScreen = currentRoute?.name === route?.name;
  if (currentRoute && !isSameScreen) {
    stack.reset({ ...state, preloadedRoutes: [] });
  }
  if (route && !(isSameScreen && shallow(currentRoute?.params, route.params))) {
    stack.dispatch(CommonActions.preload(route.name, route.params));
  }
}

/**
 * While this screen is focused, mounts the screen that is likely to follow it. `getRoute` must be memoized.
 * Only one is preloaded: opening the second of two reorders native screens, which Android treats as a removal.
 */
export function useScreenPreload(getRoute: () => StackRoute | null): void {
  const navigation = useNavigation<StackNavigation>();

  useFocusEffect(
    useCallback(() => {
      const stack =
        navigation.getParent<StackNavigation | undefined>() ?? navigation;
      const timer = setTimeout(
        () => setPreloadedRoute(stack, getRoute()),
        PRELOAD_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, [getRoute, navigation]),
  );
}
