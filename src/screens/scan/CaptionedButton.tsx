import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import PressTarget, { type PressHandler } from '../../components/PressTarget';
import Typography from '../../components/Typography';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';

/** The largest scale at which "Choose photo" fits on one line beside the shutter at 320 points. */
const NARROW_MAX_FONT_SCALE = 1.15;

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
  const maxFontScale = useIsNarrowScreen()
    ? NARROW_MAX_FONT_SCALE
    : CONSTRAINED_FONT_SCALES.compactText;
  return (
    <PressTarget
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="flex-1 items-center gap-1.5 pt-1"
    >
      <View className="h-[52px] w-[52px] items-center justify-center rounded-full border border-border bg-surface">
        <Icon icon={icon} />
      </View>
      <Typography
        variant="captionBold"
        maxFontSizeMultiplier={maxFontScale}
        className="text-center"
      >
        {label}
      </Typography>
    </PressTarget>
  );
}
