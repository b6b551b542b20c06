import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { EmojiName } from './illustration/emoji';
import EmojiIcon from './illustration/EmojiIcon';
import { useIsNarrowScreen } from './layout/useIsNarrowScreen';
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
  const pictureSize = useIsNarrowScreen() ? 88 : 144;
  return (
    <View className="grow items-center justify-center gap-2 p-2">
      <View
        className="mb-1 items-center justify-center rounded-full border-accentSurface bg-surface"
        style={{
          width: pictureSize,
          height: pictureSize,
          borderWidth: pictureSize / 9,
        }}
      >
        <EmojiIcon name={emojiName} size={pictureSize / 2} />
      </View>
      <Typography
        role="heading"
        variant="title"
        className="max-w-[264px] text-center"
      >
        {title}
      </Typography>
      <Typography color="textSecondary" className="text-center">
        {message}
      </Typography>
      <View className="mt-3 gap-2 self-stretch">{children}</View>
    </View>
  );
}
