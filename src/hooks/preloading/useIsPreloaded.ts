import { useNavigationState, useRoute } from '@react-navigation/native';

/** Returns whether this stack screen is mounted but has not been opened yet. */
export function useIsPreloaded(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) =>
    routes.every(route => route.key !== key),
  );
}
