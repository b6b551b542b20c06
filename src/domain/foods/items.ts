import { getFood } from './catalog';
import { isMainCategory } from './categoryDefaults';
import { buildCustomFood } from './customFood';
import { MIN_PIECES, type ConfirmedItem, type FoodRef } from './types';

type ItemOptions = Partial<
  Pick<ConfirmedItem, 'pieces' | 'state' | 'confidence'>
>;

/** Returns an item of a catalog food. Its label does not depend on `pieces`: "Eggs", "Rice". */
export function createItem(
  food: FoodRef,
  {
    pieces = MIN_PIECES,
    state = food.usualState,
    confidence,
  }: ItemOptions = {},
): ConfirmedItem {
  return {
    foodKey: food.foodKey,
    label: food.pluralLabel,
    pieces,
    state,
    isMain: isMainCategory(food.category),
    ...(confidence !== undefined && { confidence }),
  };
}

/** Returns the catalog food of `item`, or a food built from `item.category` if the catalog lacks it. */
export function getItemFood(item: ConfirmedItem): FoodRef {
  return getFood(item.foodKey) ?? buildCustomFood(item);
}

/** Returns one piece of each catalog food of `foodKeys`, in its usual state. */
export function createItems(foodKeys: string[]): ConfirmedItem[] {
  return foodKeys
    .flatMap(foodKey => getFood(foodKey) ?? [])
    .map(food => createItem(food));
}
