import { calculateShare } from '../amounts';
import {
  ALL_BREADS,
  BOILED_EGGS,
  BREAD,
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
  STARCHES,
  TINNED_FISH,
  TOMATO_BASES,
  UNCURED_MEAT,
} from '../dishes/foodSets';
import type { Candidate } from '../fitDish';
import { countMainFoods } from '../ingredients';
import { isIncidentalSide } from '../routes';
import {
  combineSelectors,
  countFoods,
  includesFood,
  isSelected,
  selectFoods,
  selectGroups,
} from '../selectors';

const MAX_LOOSE_PAIR_COUNT = 2;
const MAX_SHORT_LIST_MAIN_COUNT = 4;
const MAX_GARNISH_SHARE = 0.5;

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
const GARNISHES = combineSelectors(
  selectFoods('onion', 'red_onion', 'shallot', 'spinach'),
  selectGroups('spring_onion', 'salad_leaf'),
);
const GARNISH_CARRIERS = combineSelectors(
  STARCHES,
  POTATOES,
  EGGS,
  BREAD,
  PULSES,
);
const RICH_FOODS = combineSelectors(
  CHEESES,
  CURED_MEATS,
  GARNISHES,
  selectGroups('frying_cheese', 'avocado'),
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

/** Only cheese, cured meat and their garnishes, other than as a salad. */
export function isTooRich({ dish, ingredients }: Candidate): boolean {
  return (
    dish.presentation !== 'salad' &&
    ingredients.every(
      ingredient => !ingredient.isMain || isSelected(ingredient, RICH_FOODS),
    )
  );
}

/** Mainly onions or leaves, with no starch or egg to carry them. */
export function isMostlyGarnish({ ingredients, routes }: Candidate): boolean {
  const dishIngredients = ingredients.filter(
    ingredient => !isIncidentalSide(ingredient, routes),
  );
  return (
    !includesFood(dishIngredients, GARNISH_CARRIERS) &&
    calculateShare(dishIngredients, GARNISHES) > MAX_GARNISH_SHARE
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
