import { MAX_ITEM_COUNT, MAX_PIECES, MIN_PIECES } from '../foods/types';
import type { RowLimit } from './rows';

export const LIMIT_MESSAGES: Record<RowLimit, string> = {
  item_count: `A list holds up to ${MAX_ITEM_COUNT} foods. Delete one to add another.`,
  pieces: `Each food can have ${MIN_PIECES} to ${MAX_PIECES} pieces.`,
};
