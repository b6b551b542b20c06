import { findFood } from '../../src/domain/foods/findFood';
import { createItem } from '../../src/domain/foods/items';
import type { ConfirmedItem, FoodState } from '../../src/domain/foods/types';

/** Returns an item of the catalog food called `name`, in its usual state unless `state` is given. */
export function buildItem(
  name: string,
  pieces = 1,
  state?: FoodState,
): ConfirmedItem {
  const food = findFood(name);
  if (!food) {
    throw new Error(`name must match a catalog food, received "${name}"`);
  }
  return createItem(food, { pieces, state });
}
