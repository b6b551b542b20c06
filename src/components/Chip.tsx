import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import Icon from './Icon';
import PressTarget, { type PressHandler } from './PressTarget';
import Typography from './Typography';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  /** `radio` and `switch` announce `isSelected` as the checked state. */
  role?: 'button' | 'radio' | 'switch';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  /** A picture displayed before the label. */
  leading?: ReactNode;
}

export default function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  icon,
  leading,
}: ChipProps): ReactElement {
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <PressTarget
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border py-1',
        icon || leading ? 'pl-3 pr-3.5' : 'px-3.5',
        isSelected
          ? 'border-textPrimary bg-textPrimary'
          : 'border-border bg-surface',
        isDisabled && !isSelected && 'opacity-40',
      )}
    >
      {leading}
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Typography variant="label" color={color} className="shrink">
        {label}
      </Typography>
    </PressTarget>
  );
}
