import { type ReactNode, useDeferredValue } from 'react';
import { useIsPreloaded } from '../hooks/preloading/useIsPreloaded';

/** Content of a stack screen that starts outside the viewport. It mounts after the screen has opened. */
export default function OffscreenContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(!useIsPreloaded(), false) && children;
}
