import type {
  NavigationAction,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import type { StackRoutes } from './routes';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<StackRoutes>,
  Action
>;

/**
 * Overrides `router` so that opening a preloaded route discards those preloaded before it.
 * Keeping them would reorder the native screens, which Android treats as a removal.
 */
export function preventScreenReordering<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const newState = router.getStateForAction(state, action, options);
      const openedIndex = state.preloadedRoutes.findIndex(
        ({ key }) => key === newState?.routes.at(-1)?.key,
      );
      return newState && openedIndex > 0
        ? {
            ...newState,
            preloadedRoutes: state.preloadedRoutes.slice(openedIndex + 1),
          }
        : newState;
    },
  };
}
