import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import Typography from '../../components/Typography';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';

interface FrameNoteProps {
  icon: LucideIcon;
  text: string;
}

export default function FrameNote({
  icon,
  text,
}: FrameNoteProps): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={icon} size={14} color="textSecondary" />
      <Typography
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
        className="shrink"
      >
        {text}
      </Typography>
    </View>
  );
}
