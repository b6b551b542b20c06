import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../camera';
import { toFileUri } from './fileUri';

export default function Viewfinder({
  ref,
  isActive,
  onReady,
  onUnavailable,
}: ViewfinderProps): ReactElement | null {
  const [cameraDevice, setCameraDevice] = useState<CameraDevice>();
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  // `useCameraDevice` returns undefined both while loading and when there is no camera.
  const reportUnavailable = useEffectEvent(() => onUnavailable());
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera =>
        backCamera ? setCameraDevice(backCamera) : reportUnavailable(),
      () => reportUnavailable(),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return toFileUri(filePath);
    },
  }));

  if (!cameraDevice) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={cameraDevice}
      outputs={[photoOutput]}
      isActive={isActive}
      // Android's default SurfaceView ignores the rounded corners of its parent.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onUnavailable}
    />
  );
}
