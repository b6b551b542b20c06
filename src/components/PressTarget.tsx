import clsx from 'clsx';
import { type ReactElement, useRef } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export const DOUBLE_TAP_MS = 300;

/** A handler that returns a promise runs once for a double tap, and never concurrently. */
export type PressHandler = () => unknown;

interface PressTargetProps extends Omit<PressableProps, 'onPress'> {
  onPress: PressHandler;
  className?: string;
}

/** The base of every tappable control: a button role, press feedback and the double tap guard. */
export default function PressTarget({
  onPress,
  className,
  ...pressableProps
}: PressTargetProps): ReactElement {
  const isLocked = useRef(false);

  async function runHandler(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isLocked.current = true;
      const doubleTapDelay = new Promise<void>(resolve =>
        setTimeout(resolve, DOUBLE_TAP_MS),
      );
      await Promise.all([result, doubleTapDelay]).finally(() => {
        isLocked.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      onPress={runHandler}
      className={clsx('active:opacity-70', className)}
      {...pressableProps}
    />
  );
}
