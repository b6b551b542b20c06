import type { ReactElement } from 'react';
import { View } from 'react-native';
import Typography from '../../components/Typography';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';

export default function SetupSteps({
  steps,
}: {
  steps: string[];
}): ReactElement {
  return (
    <View className="gap-3 py-1">
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-start gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-accentSurface">
            <Typography
              variant="captionBold"
              color="accent"
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.stepNumber}
            >
              {index + 1}
            </Typography>
          </View>
          <Typography className="flex-1 pt-0.5">{step}</Typography>
        </View>
      ))}
    </View>
  );
}
