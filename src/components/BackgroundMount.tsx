import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue } from 'react';

interface BackgroundMountProps {
  /** Whether `children` are hidden even while their screen is focused. */
  isHidden?: boolean;
  children: ReactNode;
}

/** Mounts `children` at once if they are visible, and otherwise in an interruptible render. */
export default function BackgroundMount({
  isHidden = false,
  children,
}: BackgroundMountProps): ReactNode {
  const isVisible = useIsFocused() && !isHidden;
  const isMounted = useDeferredValue(true, isVisible);
  return (isMounted || isVisible) && children;
}
