import { createWordSet } from '../createWordSet';
import { isMainCategory, isMeatOrFish } from './categoryDefaults';
import { canDescribeFood, COOKING_TOKENS } from './descriptors';
import { findFoodByTokens } from './phraseIndex';
import { tokenize } from './tokenize';
import type { FoodRef, FoodState } from './types';

/** Tokens after which a cooking word is an instruction, a denial or a flavour, or means partly cooked. */
const NEGATING_TOKENS = createWordSet(`
  be to for need until not never isnt arent aint wasnt hasnt havent southern
  nearly almost barely part partly partially
`);

/** Roasted peanuts, toasted sesame oil and mashed avocado need no reheating. */
function hasCookedState(food: FoodRef): boolean {
  return (
    isMainCategory(food.category) &&
    food.category !== 'nut' &&
    food.heat !== 'never'
  );
}

/** Frozen fried chicken and a quick roast joint need their full cooking time despite their names. */
function isSoldForCooking(tokens: string[], food: FoodRef): boolean {
  if (tokens.includes('cooked') || tokens.includes('leftover')) {
    return false;
  }
  return (
    (isMeatOrFish(food) || food.category === 'prepared') &&
    /\b(frozen|joint|in (the )?bag)\b/.test(tokens.join(' '))
  );
}

function inferFromCookingWord(
  tokens: string[],
  food: FoodRef | undefined,
): FoodState | undefined {
  const index = tokens.findIndex(
    token =>
      COOKING_TOKENS.has(token) && (!food || canDescribeFood(token, food)),
  );
  if (index === -1) {
    return undefined;
  }
  if (tokens.slice(0, index).some(token => NEGATING_TOKENS.has(token))) {
    return 'raw';
  }
  // If chicken is chosen for the unfinished "cooked rice chi", only the rice is cooked.
  const nextFood = findFoodByTokens(tokens.slice(index + 1, index + 2));
  const isOtherFoodCooked =
    isMeatOrFish(food) && nextFood !== undefined && !isMeatOrFish(nextFood);
  return isOtherFoodCooked ? undefined : 'cooked';
}

function inferFromStorage(
  tokens: string[],
  food: FoodRef,
): FoodState | undefined {
  if (tokens.includes('dried') && food.needsWater) {
    return 'raw';
  }
  const isCookedInTin =
    tokens.includes('tinned') &&
    food.heat === 'required' &&
    food.group !== 'tinned_tomato';
  // Leftover rice or pasta has been cooked. Leftover meat or vegetables may still be raw.
  const isCookedStaple =
    food.dryGramsPerPiece !== undefined &&
    /\b(leftover|microwav\w+|pouch)\b/.test(tokens.join(' '));
  if (isCookedInTin || isCookedStaple) {
    return 'cooked';
  }
  return tokens.includes('bag') && food.needsWater ? 'raw' : undefined;
}

/** Returns the state that the words of `name` give `food`, or undefined if they give none. */
export function inferState(
  name: string,
  food: FoodRef | undefined,
): FoodState | undefined {
  const tokens = tokenize(name);
  if (
    tokens.includes('raw') ||
    tokens.includes('uncooked') ||
    (food && isSoldForCooking(tokens, food))
  ) {
    return 'raw';
  }
  if (food && !hasCookedState(food)) {
    return undefined;
  }
  return (
    inferFromCookingWord(tokens, food) ??
    (food && inferFromStorage(tokens, food))
  );
}
