import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import { type Tone, TONES } from './tones';
import Typography from './Typography';

interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  /** A bold first sentence. */
  title?: string;
  message: string;
}

export default function Notice({
  tone,
  icon,
  title,
  message,
}: NoticeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={clsx(
        'flex-row gap-2.5 rounded-control px-3.5 py-3',
        backgroundClass,
      )}
    >
      <Icon icon={icon} size={18} color={color} />
      <Typography variant="caption" color={color} className="flex-1">
        {title !== undefined && (
          <Typography
            variant="captionBold"
            color={color}
          >{`${title} `}</Typography>
        )}
        {message}
      </Typography>
    </View>
  );
}
