import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import Typography from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';
import type { PhotoErrorText } from './usePhotoAnalysis';

/** A failure displayed inside the frame, because a toast would cover the shutter. */
export default function PhotoErrorNotice({
  message,
  detail,
}: PhotoErrorText): ReactElement {
  useAnnouncement(`${message}. ${detail}`);
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2.5 rounded-control bg-background px-3.5 py-3"
    >
      <Icon icon={CircleAlert} color="danger" />
      <View className="flex-1">
        <Typography
          variant="captionBold"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
        >
          {message}
        </Typography>
        <Typography
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
        >
          {detail}
        </Typography>
      </View>
    </View>
  );
}
