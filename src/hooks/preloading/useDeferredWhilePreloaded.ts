import { useDeferredValue } from 'react';
import { useIsPreloaded } from './useIsPreloaded';

/** Returns `value`. While the screen is only preloaded, a change is applied in an interruptible render. */
export function useDeferredWhilePreloaded<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsPreloaded() ? deferredValue : value;
}
