import { calculateShare } from '../amounts';
import {
  ALL_BREADS,
  BOILED_EGGS,
  CHEESES,
  CURED_MEATS,
  DRY_LENTILS,
  EGGS,
  FATTY_FOODS,
  FISH,
  GRAINS,
  MELTING_CHEESES,
  NOODLES,
  POTATOES,
  PROTEINS,
  PULSES,
  READY_MEALS,
  SEAFOOD,
  STAPLES,
  TINNED_FISH,
  TOMATO_BASES,
  UNCURED_MEAT,
} from '../dishes/foodSets';
import type { Candidate } from '../fitDish';
import { countMainFoods } from '../ingredients';
import {
  combineSelectors,
  countFoods,
  includesFood,
  selectGroups,
} from '../selectors';

const MAX_LOOSE_PAIR_COUNT = 2;
const MAX_SHORT_LIST_MAIN_COUNT = 4;

/** Foods that take up fat and make a topping into a dinner. */
const BASES = combineSelectors(
  STAPLES,
  ALL_BREADS,
  PULSES,
  DRY_LENTILS,
  selectGroups('sauced_bean'),
);
const SALTY_FOODS = combineSelectors(
  CHEESES,
  CURED_MEATS,
  TINNED_FISH,
  selectGroups('spring_onion', 'sour_citrus', 'preserved_vegetable'),
);
const RICH_PROTEINS = combineSelectors(PROTEINS, FATTY_FOODS);
const TINNED_FISH_CARRIERS = combineSelectors(
  STAPLES,
  ALL_BREADS,
  TOMATO_BASES,
  EGGS,
);
const BOILED_EGG_CARRIERS = combineSelectors(
  GRAINS,
  NOODLES,
  POTATOES,
  TOMATO_BASES,
  READY_MEALS,
  selectGroups('lentil'),
);

/** Unrelated proteins need other food between them, and a longer list makes a dinner without one. */
export function hasClashingProteins({
  ingredients,
  hasUnusualPair,
  mainCount,
}: Candidate): boolean {
  if (!hasUnusualPair || !includesFood(ingredients, SEAFOOD)) {
    return false;
  }
  const proteinShare = calculateShare(ingredients, PROTEINS);
  return mainCount > MAX_SHORT_LIST_MAIN_COUNT
    ? proteinShare > 0.45 && includesFood(ingredients, UNCURED_MEAT)
    : proteinShare > 0.8 && includesFood(ingredients, FISH);
}

export function isOnlyFriedSaltyFoods({
  ingredients,
  dish,
}: Candidate): boolean {
  return (
    dish.method !== 'assemble' && calculateShare(ingredients, SALTY_FOODS) === 1
  );
}

export function isMostlyProteins({ ingredients, dish }: Candidate): boolean {
  return (
    dish.isPlain === true &&
    countFoods(ingredients, PROTEINS) > 1 &&
    calculateShare(ingredients, PROTEINS) > 0.75
  );
}

export function isGreasy({ ingredients }: Candidate): boolean {
  const fattyCount = countFoods(ingredients, FATTY_FOODS);
  return (
    !includesFood(ingredients, BASES) &&
    ((fattyCount > 1 && calculateShare(ingredients, FATTY_FOODS) > 0.6) ||
      (fattyCount > 0 &&
        countMainFoods(ingredients) > 2 &&
        calculateShare(ingredients, RICH_PROTEINS) > 0.9) ||
      calculateShare(ingredients, MELTING_CHEESES) > 0.33)
  );
}

export function hasHotTinnedFishWithoutBase({
  dish,
  ingredients,
}: Candidate): boolean {
  return (
    includesFood(ingredients, TINNED_FISH) &&
    dish.presentation !== 'salad' &&
    dish.presentation !== 'patties' &&
    dish.method !== 'assemble' &&
    !includesFood(ingredients, TINNED_FISH_CARRIERS)
  );
}

export function hasHotBoiledEggWithoutBase({
  dish,
  ingredients,
}: Candidate): boolean {
  return (
    includesFood(ingredients, BOILED_EGGS) &&
    dish.presentation !== 'salad' &&
    dish.method !== 'assemble' &&
    !includesFood(ingredients, BOILED_EGG_CARRIERS)
  );
}

export function hasTooManyUnrelatedFoods({
  dish,
  mainCount,
  loosePairCount,
}: Candidate): boolean {
  return (
    loosePairCount > MAX_LOOSE_PAIR_COUNT ||
    (dish.isPlain === true && mainCount > MAX_SHORT_LIST_MAIN_COUNT)
  );
}
