import { VisionCamera } from 'react-native-vision-camera';
import type { CameraService } from '../camera';
import Viewfinder from './Viewfinder';

export const camera: CameraService = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  Viewfinder,
};
