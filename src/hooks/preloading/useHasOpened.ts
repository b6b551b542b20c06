import { useDeferredValue } from 'react';
import { useIsPreloaded } from './useIsPreloaded';

/** Turns true in an interruptible render after this stack screen opens. */
export function useHasOpened(): boolean {
  return useDeferredValue(!useIsPreloaded(), false);
}
