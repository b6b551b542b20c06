import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import PressTarget, { type PressHandler } from './PressTarget';
import Typography from './Typography';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-2';

interface ListItemProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** A picture displayed before the text. */
  leading?: ReactNode;
  /** A badge, value or control. Pass no control together with `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: PressHandler;
}

export default function ListItem({
  title,
  detail,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListItemProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1">
        <Typography
          variant="label"
          color={isDestructive ? 'danger' : 'textPrimary'}
        >
          {title}
        </Typography>
        {detail !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {detail}
          </Typography>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <PressTarget onPress={onPress} className={ROW_CLASSES}>
      {content}
    </PressTarget>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
