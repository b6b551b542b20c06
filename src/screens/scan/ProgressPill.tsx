import type { ReactElement } from 'react';
import { View } from 'react-native';
import Spinner from '../../components/Spinner';
import Typography from '../../components/Typography';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';

/** A spinner and `text` on an opaque pill, which is legible over any photo. */
export default function ProgressPill({ text }: { text: string }): ReactElement {
  return (
    <View
      aria-live="polite"
      pointerEvents="none"
      className="max-w-full flex-row items-center gap-2.5 self-center rounded-card bg-background px-4 py-2.5"
    >
      <Spinner />
      <Typography
        variant="captionBold"
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
        className="shrink text-center"
      >
        {text}
      </Typography>
    </View>
  );
}
