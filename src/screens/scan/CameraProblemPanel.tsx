import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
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
  onRetry: PressHandler;
  onChoosePhoto: PressHandler;
  onType: PressHandler;
}

export default function CameraProblemPanel({
  problem,
  onRetry,
  onChoosePhoto,
  onType,
}: CameraProblemPanelProps): ReactElement {
  const { device } = useServices();
  const showToast = useToast();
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
          <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full border-8 border-surfaceMuted bg-accentSurface">
            <Icon icon={CameraOff} size={28} color="accent" />
          </View>
          <Typography role="heading" variant="heading" className="text-center">
            {title}
          </Typography>
          <Typography
            variant="caption"
            color="textSecondary"
            className="max-w-[240px] text-center"
          >
            {message}
          </Typography>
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
