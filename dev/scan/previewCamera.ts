import type { CameraService } from '../../src/services/camera';
import { getPreviewOption } from '../previewOptions';
import SceneViewfinder from './SceneViewfinder';

const PROMPTED_KEY = 'hasPromptedForCamera';

function hasPermission(): boolean {
  return (
    localStorage.getItem(PROMPTED_KEY) !== null &&
    getPreviewOption('camera') !== 'denied'
  );
}

/** As on a phone, permission is undetermined until the first request. */
export const previewCamera: CameraService = {
  hasPermission,
  async requestPermission() {
    localStorage.setItem(PROMPTED_KEY, 'true');
    return hasPermission();
  },
  Viewfinder: SceneViewfinder,
};
