import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorToken } from '../theme/tokens';
import Icon from './Icon';
import PressTarget, { type PressHandler } from './PressTarget';

const VARIANTS = {
  outlined: {
    classes: 'border border-border bg-surface',
    color: 'textPrimary',
  },
  raised: { classes: 'bg-surface', color: 'textPrimary' },
  inset: {
    classes: 'border-[3px] border-surfaceMuted bg-surfaceRaised',
    color: 'textPrimary',
  },
  plain: { classes: '', color: 'textSecondary' },
} satisfies Record<string, { classes: string; color: ColorToken }>;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  /** Fills the icon with the accent colour. `label` must state the difference too. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { classes, color } = VARIANTS[variant];
  return (
    <PressTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        classes,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon
        icon={icon}
        color={isFilled ? 'accent' : color}
        isFilled={isFilled}
      />
    </PressTarget>
  );
}
