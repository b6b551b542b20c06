import type { Services } from '../../src/services/types';
import { previewCamera } from './previewCamera';
import { previewDetector } from './previewDetector';
import { previewPhotos } from './previewPhotos';

export function createScanServices(): Pick<
  Services,
  'camera' | 'detector' | 'photos'
> {
  return {
    camera: previewCamera,
    detector: previewDetector,
    photos: previewPhotos,
  };
}
