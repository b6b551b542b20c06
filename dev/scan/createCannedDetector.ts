import type { Detector } from '../../src/domain/detection/types';

export interface CannedScene {
  /** The confidence of each label of the Android model. */
  labels: Record<string, number>;
  text: string;
}

/** Returns a detector that finds `scene` in every region of any photo. */
export function createCannedDetector(scene: CannedScene): Detector {
  return {
    labeler: 'object_labeler',
    async labelRegions(_photoUri, regions) {
      const labels = Object.entries(scene.labels).map(([text, confidence]) => ({
        text,
        confidence,
      }));
      return regions.map(() => labels);
    },
    recognizeText: async () => scene.text,
  };
}
