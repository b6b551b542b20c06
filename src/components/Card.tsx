import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../theme/tokens';
import PressTarget, { type PressHandler } from './PressTarget';

const VARIANT_CLASSES = {
  regular: 'rounded-card',
  hero: 'overflow-hidden rounded-hero',
};

interface CardProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Makes the whole card one button, named by its text. */
  onPress?: PressHandler;
  /** Layout classes only. */
  className?: string;
  children: ReactNode;
}

export default function Card({
  variant = 'regular',
  onPress,
  className,
  children,
}: CardProps): ReactElement {
  const classes = clsx('bg-surface', VARIANT_CLASSES[variant], className);
  if (onPress) {
    return (
      <PressTarget onPress={onPress} className={classes} style={SHADOWS.card}>
        {children}
      </PressTarget>
    );
  }
  return (
    <View className={classes} style={SHADOWS.card}>
      {children}
    </View>
  );
}
