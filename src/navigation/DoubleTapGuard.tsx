import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_MS } from '../components/PressTarget';
import { useIsPreloaded } from '../hooks/preloading/useIsPreloaded';

/** Covers a stack screen as it opens, so that the second tap of a double tap presses nothing on it. */
export default function DoubleTapGuard(): ReactElement {
  const isPreloaded = useIsPreloaded();
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    if (isPreloaded) {
      return undefined;
    }
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isPreloaded]);

  return (
    <View
      collapsable={false}
      className={isActive ? 'absolute inset-0' : 'hidden'}
    />
  );
}
