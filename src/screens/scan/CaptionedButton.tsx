import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import PressTarget, { type PressHandler } from '../../components/PressTarget';
import Typography from '../../components/Typography';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';

interface CaptionedButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: PressHandler;
}

export default function CaptionedButton({
  label,
  icon,
  onPress,
}: CaptionedButtonProps): ReactElement {
  return (
    <PressTarget
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1.5"
    >
      <View className="h-[52px] w-[52px] items-center justify-center rounded-full border border-border bg-surface">
        <Icon icon={icon} />
      </View>
      <Typography
        variant="captionBold"
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
        className="text-center"
      >
        {label}
      </Typography>
    </PressTarget>
  );
}
