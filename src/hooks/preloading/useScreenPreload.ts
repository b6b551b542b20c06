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

/** Preloads `routes` and unmounts any other preloaded screen, which the navigator would keep indefinitely. */
function setPreloadedRoutes(
  stack: StackNavigation,
  routes: StackRoute[],
): void {
  const state = stack.getState();
  const keptRoutes = state.preloadedRoutes.filter(({ name }) =>
    routes.some(route => route.name === name),
  );
  if (keptRoutes.length < state.preloadedRoutes.length) {
    stack.reset({ ...state, preloadedRoutes: keptRoutes });
  }

  for (const { name, params } of routes) {
    const isPreloaded = keptRoutes.some(
      route => route.name === name && shallow(route.params, params),
    );
    if (!isPreloaded) {
      stack.dispatch(CommonActions.preload(name, params));
    }
  }
}

/** While this screen is focused, mounts the screens that are likely to follow it. `listRoutes` must be memoized. */
export function useScreenPreload(listRoutes: () => StackRoute[]): void {
  const navigation = useNavigation<StackNavigation>();

  useFocusEffect(
    useCallback(() => {
      const stack =
        navigation.getParent<StackNavigation | undefined>() ?? navigation;
      const timer = setTimeout(
        () => setPreloadedRoutes(stack, listRoutes()),
        PRELOAD_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, [listRoutes, navigation]),
  );
}
