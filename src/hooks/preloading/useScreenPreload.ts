import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { v4 as createUuid } from 'uuid';
import { shallow } from 'zustand/shallow';
import type { StackRoutes } from '../../navigation/routes';

/** Lets the current screen finish rendering, and debounces a series of changes. */
const PRELOAD_DELAY_MS = 200;

type StackNavigation = NativeStackNavigationProp<StackRoutes>;

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

/** Replaces the preloaded routes, which the navigator would otherwise keep indefinitely. */
function setPreloadedRoutes(
  stack: StackNavigation,
  routes: StackRoute[],
): void {
  const state = stack.getState();
  const preloadedRoutes = routes.map(({ name, params }) => {
    const current = state.preloadedRoutes.find(route => route.name === name);
    return current && shallow(current.params, params)
      ? current
      : { key: current?.key ?? createUuid(), name, params };
  });
  if (!shallow(state.preloadedRoutes, preloadedRoutes)) {
    stack.reset({ ...state, preloadedRoutes });
  }
}

/** While this screen is focused, mounts the screens that are likely to follow it, likeliest first. */
export function useScreenPreload(routes: StackRoute[]): void {
  const navigation = useNavigation<StackNavigation>();

  useFocusEffect(
    useCallback(() => {
      const stack =
        navigation.getParent<StackNavigation | undefined>() ?? navigation;
      const timer = setTimeout(
        () => setPreloadedRoutes(stack, routes),
        PRELOAD_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, [navigation, routes]),
  );
}
