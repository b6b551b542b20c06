import type { ReactElement } from 'react';
import { View } from 'react-native';
import Spinner from '../../components/Spinner';
import Typography from '../../components/Typography';

interface FrameCaptionProps {
  text: string;
  isBusy: boolean;
}

/** An opaque pill that keeps `text` legible over any photo. */
export default function FrameCaption({
  text,
  isBusy,
}: FrameCaptionProps): ReactElement {
  return (
    <View
      aria-live="polite"
      pointerEvents="none"
      className="max-w-full flex-row items-center gap-2.5 self-center rounded-card bg-background px-4 py-2.5"
    >
      {isBusy && <Spinner />}
      <Typography variant="captionBold" className="shrink text-center">
        {text}
      </Typography>
    </View>
  );
}
