import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import Icon from './Icon';
import PressTarget, { type PressHandler } from './PressTarget';
import Spinner from './Spinner';
import Typography, { type TextColor } from './Typography';

const VARIANTS = {
  primary: { classes: 'min-h-[52px] px-4 bg-accent', color: 'onAccent' },
  secondary: {
    classes: 'min-h-[52px] px-4 border border-border bg-surface',
    color: 'textPrimary',
  },
  danger: { classes: 'min-h-[52px] px-4 bg-dangerSurface', color: 'danger' },
  text: { classes: 'min-h-11 min-w-11', color: 'accent' },
} satisfies Record<string, { classes: string; color: TextColor }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  /** Displays a spinner in place of `icon` and disables the button. */
  isBusy?: boolean;
  /** Layout classes only. */
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactElement {
  const { classes, color } = VARIANTS[variant];
  return (
    <PressTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-hero py-1.5',
        classes,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon icon={icon} color={color} />}
      <Typography variant="label" color={color} className="shrink text-center">
        {label}
      </Typography>
      {trailingIcon && <Icon icon={trailingIcon} color={color} />}
    </PressTarget>
  );
}
