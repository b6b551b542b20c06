import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import type { PressHandler } from '../../components/PressTarget';
import { useToast } from '../../components/toast/ToastContext';
import Typography from '../../components/Typography';
import { useServices } from '../../services/ServicesContext';
import PhotoFrame from './PhotoFrame';
import type { CameraProblem } from './useCamera';

const PROBLEM_TEXTS: Record<CameraProblem, { title: string; message: string }> =
  {
    denied: {
      title: 'Camera access is off',
      message:
        'Allow it in Settings to scan food. Photos never leave your phone.',
    },
    unavailable: {
      title: 'No camera available',
      message: 'There isn’t one we can use, or another app is using it.',
    },
  };

interface CameraProblemPanelProps {
  problem: CameraProblem;
  errorNotice: ReactNode;
  onRetry: PressHandler;
  onChoosePhoto: PressHandler;
  onType: PressHandler;
}

export default function CameraProblemPanel({
  problem,
  errorNotice,
  onRetry,
  onChoosePhoto,
  onType,
}: CameraProblemPanelProps): ReactElement {
  const { device } = useServices();
  const showToast = useToast();
  const isNarrow = useIsNarrowScreen();
  const pictureSize = isNarrow ? 72 : 108;
  // On a narrow screen, `errorNotice` needs the height of the picture and message.
  const hasDetails = !(isNarrow && errorNotice);
  const { title, message } = PROBLEM_TEXTS[problem];

  function openSettings(): Promise<void> {
    return device.openAppSettings().catch(() =>
      showToast({
        kind: 'error',
        message: 'We couldn’t open Settings',
        detail: 'Look for Second Supper in your phone’s settings.',
      }),
    );
  }

  return (
    <>
      <PhotoFrame>
        <View
          aria-live="polite"
          className="grow items-center justify-center gap-1"
        >
          {hasDetails && (
            <View
              className="mb-2 items-center justify-center rounded-full border-surfaceMuted bg-accentSurface"
              style={{
                width: pictureSize,
                height: pictureSize,
                borderWidth: pictureSize / 9,
              }}
            >
              <Icon icon={CameraOff} size={pictureSize * 0.4} color="accent" />
            </View>
          )}
          <Typography
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            className="text-center"
          >
            {title}
          </Typography>
          {hasDetails && (
            <Typography
              variant={isNarrow ? 'caption' : 'body'}
              color="textSecondary"
              className="max-w-[264px] text-center"
            >
              {message}
            </Typography>
          )}
          {problem === 'denied' ? (
            <Button
              label="Open Settings"
              variant="text"
              onPress={openSettings}
            />
          ) : (
            <Button label="Try again" variant="text" onPress={onRetry} />
          )}
        </View>
        {errorNotice}
      </PhotoFrame>
      <View className="gap-2">
        <Button label="Add ingredients manually" onPress={onType} />
        <Button
          label="Choose photo"
          variant="secondary"
          icon={ImageIcon}
          onPress={onChoosePhoto}
        />
      </View>
    </>
  );
}
