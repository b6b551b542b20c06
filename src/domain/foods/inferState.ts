import { isMainCategory } from './categoryDefaults';
import { COOKING_TOKENS } from './descriptors';
import { tokenize } from './tokenize';
import type { FoodCategory, FoodRef, FoodState } from './types';

/** Categories whose leftovers have been cooked. Leftover meat or vegetables may still be raw. */
const COOKED_LEFTOVER_CATEGORIES: FoodCategory[] = [
  'grain',
  'pasta',
  'pulse',
  'prepared',
];

/** Roasted peanuts, toasted sesame oil and mashed avocado need no reheating. */
function hasCookedState(food: FoodRef): boolean {
  return (
    isMainCategory(food.category) &&
    food.category !== 'nut' &&
    food.heat !== 'never'
  );
}

/** Returns the state that the words of `name` give `food`, or undefined if they give none. */
export function inferState(
  name: string,
  food: FoodRef | undefined,
): FoodState | undefined {
  const tokens = tokenize(name);
  if (tokens.includes('raw') || tokens.includes('uncooked')) {
    return 'raw';
  }
  if (food && !hasCookedState(food)) {
    return undefined;
  }
  if (tokens.some(token => COOKING_TOKENS.has(token))) {
    return 'cooked';
  }
  if (!food) {
    return undefined;
  }
  if (tokens.includes('dried') && food.needsWater) {
    return 'raw';
  }
  const isCookedInTin =
    tokens.includes('tinned') &&
    food.heat === 'required' &&
    food.group !== 'tinned_tomato';
  const isCookedLeftover =
    tokens.includes('leftover') &&
    COOKED_LEFTOVER_CATEGORIES.includes(food.category);
  return isCookedInTin || isCookedLeftover ? 'cooked' : undefined;
}
