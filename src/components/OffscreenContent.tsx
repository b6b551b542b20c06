import type { ReactNode } from 'react';
import { useHasOpened } from '../hooks/preloading/useHasOpened';

/** Content of a stack screen that starts outside the viewport. It mounts after the screen has opened. */
export default function OffscreenContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useHasOpened() && children;
}
