import { isMainCategory } from './categoryDefaults';
import { COOKING_TOKENS } from './descriptors';
import { tokenize } from './tokenize';
import type { FoodRef, FoodState } from './types';

/** Tokens after which a cooking word is an instruction: "must be cooked", "ready to roast". */
const INSTRUCTION_TOKENS = ['be', 'to', 'for', 'need', 'not', 'until'];

function hasCookingWord(tokens: string[]): boolean {
  const cookingIndex = tokens.findIndex(token => COOKING_TOKENS.has(token));
  return (
    cookingIndex >= 0 &&
    !tokens
      .slice(0, cookingIndex)
      .some(token => INSTRUCTION_TOKENS.includes(token))
  );
}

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
  if (hasCookingWord(tokens)) {
    return 'cooked';
  }
  if (!food) {
    return undefined;
  }
  const isDried = tokens.includes('dried') && food.needsWater;
  // A frozen pizza or pie needs its full cooking time rather than reheating.
  const isFrozenDish =
    tokens.includes('frozen') && food.category === 'prepared';
  if (isDried || isFrozenDish) {
    return 'raw';
  }
  const isCookedInTin =
    tokens.includes('tinned') &&
    food.heat === 'required' &&
    food.group !== 'tinned_tomato';
  // Leftover rice or pasta has been cooked. Leftover meat or vegetables may still be raw.
  const isCookedLeftover =
    tokens.includes('leftover') && food.dryGramsPerPiece !== undefined;
  return isCookedInTin || isCookedLeftover ? 'cooked' : undefined;
}
