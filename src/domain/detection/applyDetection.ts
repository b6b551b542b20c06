import {
  type DetectionOutcome,
  MIN_CHECKED_CONFIDENCE,
  type ScanSession,
} from '../confirmation/types';
import { type ConfirmedItem, MAX_ITEM_COUNT } from '../foods/types';

export interface DetectionResult {
  outcome: DetectionOutcome;
  /** One item per food, best first. */
  items: ConfirmedItem[];
}

interface AnalysedPhoto extends DetectionResult {
  /** Prefixes the ids of the photo's rows. */
  id: string;
  uri: string;
}

interface SessionUpdate {
  session: ScanSession;
  /** New foods that did not fit within MAX_ITEM_COUNT. */
  droppedItems: ConfirmedItem[];
}

/**
 * Adds `photo` and its foods to `session`. Existing rows are unchanged, and a food that is already
 * listed in either state is skipped, because the user may have corrected its state.
 */
export function applyDetection(
  session: ScanSession,
  photo: AnalysedPhoto,
): SessionUpdate {
  const newItems = photo.items.filter(
    item => !session.rows.some(row => row.item.foodKey === item.foodKey),
  );
  const freeRowCount = MAX_ITEM_COUNT - session.rows.length;
  const newRows = newItems.slice(0, freeRowCount).map(item => ({
    id: `${photo.id}-${item.foodKey}`,
    item,
    isChecked: (item.confidence ?? 0) >= MIN_CHECKED_CONFIDENCE,
  }));

  return {
    session: {
      ...session,
      rows: [...newRows, ...session.rows],
      photoUris: [...session.photoUris, photo.uri],
      detectionOutcome: photo.outcome,
    },
    droppedItems: newItems.slice(freeRowCount),
  };
}
