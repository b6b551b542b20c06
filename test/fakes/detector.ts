import { createCannedDetector } from '../../dev/scan/createCannedDetector';

/** Finds `scene` in every photo. Tests change its `labels` and `text`. */
export function createFakeDetector() {
  const scene = { labels: { Carrot: 0.9, Broccoli: 0.85, Egg: 0.8 }, text: '' };
  const { labeler, labelRegions, recognizeText } = createCannedDetector(scene);
  return {
    scene,
    labeler,
    labelRegions: jest.fn(labelRegions),
    recognizeText: jest.fn(recognizeText),
  };
}
