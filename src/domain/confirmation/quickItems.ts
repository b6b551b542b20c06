import { COMMON_FOOD_KEYS } from '../foods/catalog';
import { formatFoodName } from '../foods/formatPieces';
import { createItems, getItemFood } from '../foods/items';
import { type ConfirmedItem, MAX_PIECES, MIN_PIECES } from '../foods/types';
import { capitalizeText } from '../formatText';
import { isSameFoodAndState } from './rows';

const MAX_RECENT_ITEM_COUNT = 20;
const MAX_QUICK_ITEM_COUNT = 24;

function removeDuplicateItems(items: ConfirmedItem[]): ConfirmedItem[] {
  return items.filter(
    (item, index) =>
      items.findIndex(other => isSameFoodAndState(item, other)) === index,
  );
}

/** Returns `recentItems` with `confirmedItems` first, each reset to one piece and no confidence. */
export function updateRecentItems(
  recentItems: ConfirmedItem[],
  confirmedItems: ConfirmedItem[],
): ConfirmedItem[] {
  const newItems = confirmedItems.map(item => ({
    ...item,
    pieces: MIN_PIECES,
    confidence: undefined,
  }));
  return removeDuplicateItems([...newItems, ...recentItems]).slice(
    0,
    MAX_RECENT_ITEM_COUNT,
  );
}

/** Returns the items offered as one-tap chips: `recentItems`, then common foods. */
export function listQuickItems(recentItems: ConfirmedItem[]): ConfirmedItem[] {
  const commonItems = createItems(COMMON_FOOD_KEYS);
  return removeDuplicateItems([...recentItems, ...commonItems]).slice(
    0,
    MAX_QUICK_ITEM_COUNT,
  );
}

/** Returns the label of `item`, with its state if that is not the usual one: `Cooked chicken`. */
export function formatQuickItem(item: ConfirmedItem): string {
  const food = getItemFood(item);
  return item.state === food.usualState
    ? item.label
    : capitalizeText(`${item.state} ${formatFoodName(food, MAX_PIECES)}`);
}
