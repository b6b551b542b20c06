import type { ReactElement } from 'react';
import { View } from 'react-native';
import Typography from '../../components/Typography';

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
              maxFontSizeMultiplier={1.3}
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
