import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import { type Tone, TONES } from './tones';
import Typography from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A read-only pill. Inside a column, give the parent `items-start` so that it does not stretch. */
export default function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-control px-2.5',
        icon ? 'py-1' : 'py-0.5',
        backgroundClass,
      )}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Typography variant="captionBold" color={color} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
