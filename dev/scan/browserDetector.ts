import type { Detector } from '../../src/domain/detection/types';
import { showMissingModelNote } from './showMissingModelNote';

/** Real recognition in the browser. Each library loads on first use; without a model, no region has labels. */
export const browserDetector: Detector = {
  labeler: 'object_labeler',
  async labelRegions(photoUri, regions) {
    if (!import.meta.env.HAS_LABELER_MODEL) {
      showMissingModelNote();
      return regions.map(() => []);
    }
    const { labelRegions } = await import('./labelRegions');
    return labelRegions(photoUri, regions);
  },
  async recognizeText(photoUri) {
    const { recognizeText } = await import('./recognizeText');
    return recognizeText(photoUri);
  },
};
