import type { Detector } from '../../src/domain/detection/types';
import { getPreviewOption } from '../previewOptions';
import { browserDetector } from './browserDetector';
import { createCannedDetector } from './createCannedDetector';
import { SCENES } from './scenes';

async function selectDetector(photoUri: string): Promise<Detector> {
  switch (getPreviewOption('detector')) {
    case 'timeout':
      return new Promise(() => {});
    case 'error':
      throw new Error('preview option detector=error');
    case 'empty':
      return createCannedDetector({ labels: {}, text: '' });
    case 'working': {
      const scene = SCENES.find(({ imageUri }) =>
        photoUri.startsWith(imageUri),
      );
      return scene ? createCannedDetector(scene) : browserDetector;
    }
  }
}

/** Gives canned labels to the drawn scenes only. A chosen photo is a JPEG, so it never matches one. */
export const previewDetector: Detector = {
  labeler: 'object_labeler',
  labelRegions: async (photoUri, regions) =>
    (await selectDetector(photoUri)).labelRegions(photoUri, regions),
  recognizeText: async photoUri =>
    (await selectDetector(photoUri)).recognizeText(photoUri),
};
