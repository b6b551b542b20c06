import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `effect` on mount and whenever the app returns to the foreground. `effect` must be memoized. */
export function useForegroundEffect(effect: () => unknown): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        effect();
      }
    });
    return () => subscription.remove();
  }, [effect]);
}
