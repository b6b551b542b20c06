import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { EmojiName } from './illustration/emoji';
import EmojiIcon from './illustration/EmojiIcon';
import Typography from './Typography';

interface StatusPanelProps {
  emojiName: EmojiName;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

/** An empty or failed state: a picture, an explanation and the next action. */
export default function StatusPanel({
  emojiName,
  title,
  message,
  children,
}: StatusPanelProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      <View className="mb-3 h-36 w-36 items-center justify-center rounded-full bg-accentSurface">
        <View className="h-28 w-28 items-center justify-center rounded-full bg-surface">
          <EmojiIcon name={emojiName} size={68} />
        </View>
      </View>
      <Typography role="heading" variant="title" className="text-center">
        {title}
      </Typography>
      <Typography color="textSecondary" className="text-center">
        {message}
      </Typography>
      <View className="mt-3 gap-2 self-stretch">{children}</View>
    </View>
  );
}
