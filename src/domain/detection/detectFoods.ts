import type { ConfirmedItem } from '../foods/types';
import type { DetectionResult } from './applyDetection';
import { findPackageItems } from './matchPackageText';
import { mergeLabels } from './mergeLabels';
import { PHOTO_REGIONS } from './regions';
import type { Detector } from './types';

function removeDuplicateFoods(items: ConfirmedItem[]): ConfirmedItem[] {
  return items.filter(
    item => item === items.find(({ foodKey }) => foodKey === item.foodKey),
  );
}

/** Returns the catalog foods in the photo at `photoUri`. If one recognizer fails, the other's are used. */
export async function detectFoods(
  detector: Detector,
  photoUri: string,
): Promise<DetectionResult> {
  // Package items come first because only they carry a count and a state.
  const results = await Promise.allSettled([
    detector.recognizeText(photoUri).then(findPackageItems),
    detector
      .labelRegions(photoUri, PHOTO_REGIONS)
      .then(labelsByRegion => mergeLabels(detector.labeler, labelsByRegion)),
  ]);
  const items = removeDuplicateFoods(
    results.flatMap(result =>
      result.status === 'fulfilled' ? result.value : [],
    ),
  ).sort((first, second) => (second.confidence ?? 0) - (first.confidence ?? 0));

  if (items.length > 0) {
    return { outcome: 'found', items };
  }
  const hasFailed = results.some(result => result.status === 'rejected');
  return { outcome: hasFailed ? 'failed' : 'empty', items };
}
