import clsx from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import PressTarget, { type PressHandler } from '../../components/PressTarget';
import CaptionedButton from './CaptionedButton';

interface CaptureControlsProps {
  isShutterDisabled: boolean;
  onShutterPress: PressHandler;
  onChoosePhoto: PressHandler;
  onType: PressHandler;
}

export default function CaptureControls({
  isShutterDisabled,
  onShutterPress,
  onChoosePhoto,
  onType,
}: CaptureControlsProps): ReactElement {
  return (
    <View className="-mx-3 flex-row">
      <CaptionedButton
        label="Choose photo"
        icon={ImageIcon}
        onPress={onChoosePhoto}
      />
      <PressTarget
        aria-label="Take photo"
        disabled={isShutterDisabled}
        onPress={onShutterPress}
        className={clsx(
          'h-[84px] w-[84px] rounded-full border-[3px] border-accent p-1',
          isShutterDisabled && 'opacity-40',
        )}
      >
        <View className="grow items-center justify-center rounded-full bg-accent">
          <Icon icon={Camera} size={30} color="onAccent" />
        </View>
      </PressTarget>
      <CaptionedButton label="Type it in" icon={Keyboard} onPress={onType} />
    </View>
  );
}
