import type { ConfirmedItem } from '../foods/types';

/** One food on the Confirm screen. Only a checked row is confirmed. */
export interface FoodRow {
  id: string;
  item: ConfirmedItem;
  isChecked: boolean;
}

export type DetectionOutcome = 'found' | 'empty' | 'timeout' | 'failed';

/** The list that the user is confirming, with the photos it came from. */
export interface ScanSession {
  /** Newest first. */
  rows: FoodRow[];
  photoUris: string[];
  /** The result for the last photo, or null if no photo was analysed. */
  detectionOutcome: DetectionOutcome | null;
  /** The items of the last list that became tonight's dinner. */
  previousItems: ConfirmedItem[];
}

export const EMPTY_SCAN_SESSION: ScanSession = {
  rows: [],
  photoUris: [],
  detectionOutcome: null,
  previousItems: [],
};

/** A detected item with a lower confidence starts unchecked. */
export const MIN_CHECKED_CONFIDENCE = 0.4;
