import type { FoodCategory, FoodGroup, FoodRef } from './types';

export type FoodKind = FoodCategory | FoodGroup;

export function isOfKind(food: FoodRef, kinds: FoodKind[]): boolean {
  return kinds.includes(food.category) || kinds.includes(food.group);
}
