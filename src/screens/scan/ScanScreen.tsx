import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ScrollContent from '../../components/layout/ScrollContent';
import TabScreenLayout from '../../components/layout/TabScreenLayout';
import { useScreenPreload } from '../../hooks/preloading/useScreenPreload';
import type { TabRouteProps } from '../../navigation/routes';
import type { ViewfinderHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import CameraFrame from './CameraFrame';
import CameraProblemPanel from './CameraProblemPanel';
import CaptureControls from './CaptureControls';
import CurrentListCard from './CurrentListCard';
import FrameNote from './FrameNote';
import PhotoErrorNotice from './PhotoErrorNotice';
import { useCamera } from './useCamera';
import { usePhotoAnalysis } from './usePhotoAnalysis';
import { useSaveDetection } from './useSaveDetection';

const CAPTURE_ERROR_TEXT = {
  message: 'We couldn’t take that photo',
  detail: 'Try again, or type it in.',
};
const PICK_ERROR_TEXT = {
  message: 'We couldn’t open that as a photo',
  detail: 'Choose another picture, or type it in.',
};

export default function ScanScreen({
  navigation,
  route,
}: TabRouteProps<'Scan'>): ReactElement {
  function openConfirm(): void {
    navigation.navigate('Confirm');
  }

  const { photos } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const shouldAppend = route.params?.shouldAppend ?? false;
  const cameraState = useCamera();
  const { status } = cameraState;
  const saveDetection = useSaveDetection(shouldAppend);
  const { photoUri, errorText, analysePhoto, cancelAnalysis } =
    usePhotoAnalysis((uri, result) => {
      saveDetection(uri, result);
      openConfirm();
    });
  const isAnalysing = photoUri !== null;
  const errorNotice = errorText && <PhotoErrorNotice {...errorText} />;

  useScreenPreload([{ name: 'Confirm' }]);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        if (shouldAppend) {
          navigation.setParams({ shouldAppend: false });
        }
      }),
    [navigation, shouldAppend],
  );

  function startCamera(): Promise<void> {
    cancelAnalysis();
    return cameraState.startCamera();
  }

  function takePhoto(): Promise<void> {
    return analysePhoto({
      getPhoto: async () => viewfinderRef.current?.capturePhoto() ?? null,
      errorText: CAPTURE_ERROR_TEXT,
    });
  }

  function choosePhoto(): Promise<void> {
    return analysePhoto({
      getPhoto: () => photos.pickPhoto(),
      errorText: PICK_ERROR_TEXT,
    });
  }

  return (
    <TabScreenLayout
      subtitle={shouldAppend ? 'What else have you got?' : 'What have you got?'}
      title="Scan"
    >
      <ScrollContent>
        <CurrentListCard isAppending={shouldAppend} onPress={openConfirm} />
        {!isAnalysing && (status === 'denied' || status === 'unavailable') ? (
          <CameraProblemPanel
            problem={status}
            errorNotice={errorNotice}
            onRetry={startCamera}
            onChoosePhoto={choosePhoto}
            onType={openConfirm}
          />
        ) : (
          <>
            <CameraFrame
              cameraState={cameraState}
              viewfinderRef={viewfinderRef}
              photoUri={photoUri}
              errorNotice={errorNotice}
            />
            {status === 'ready' && !isAnalysing ? (
              <FrameNote icon={Lightbulb} text="Spread it out, labels up" />
            ) : (
              <FrameNote icon={Lock} text="Photos never leave your phone" />
            )}
            <View className="min-h-[84px] justify-center">
              {isAnalysing ? (
                <Button
                  label="Cancel"
                  variant="secondary"
                  onPress={cancelAnalysis}
                />
              ) : (
                <CaptureControls
                  isShutterDisabled={status === 'starting'}
                  onShutterPress={status === 'ready' ? takePhoto : startCamera}
                  onChoosePhoto={choosePhoto}
                  onType={openConfirm}
                />
              )}
            </View>
          </>
        )}
      </ScrollContent>
    </TabScreenLayout>
  );
}
