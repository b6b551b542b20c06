import type { CookingMethod } from '../foods/types';
import { calculateKcal, calculateMinutes, sumMainGrams } from './amounts';
import { EGGS, PROTEINS } from './dishes/foodSets';
import type { Dish, Requirement } from './dishes/types';
import {
  compareIngredients,
  countMainFoods,
  type Ingredient,
} from './ingredients';
import { countLoosePairs, ratePairing, type PairingTable } from './pairings';
import type { Routes } from './routes';
import { isSelected } from './selectors';
import type { OmissionReason } from './types';

const MAX_MAIN_COUNT = 8;
const MAX_FLAVOURING_COUNT = 5;
/** More raw meat or fish than this crowds a pan, and no longer cooks in its usual time. */
const MAX_FRIED_PROTEIN_GRAMS = 900;
/** More raw food than this steams in a wok. */
const MAX_STIR_FRIED_GRAMS = 1000;
/** A dozen eggs. More would not set in the minutes that the formula allows. */
const MAX_EGG_GRAMS = 600;

export interface FitOptions {
  maxMinutes: number;
  pairingTable: PairingTable;
  getRoutes: (dish: Dish) => Routes;
}

/** A dish with the ingredients that it would use. */
export interface Candidate {
  dish: Dish;
  method: CookingMethod;
  /** Most prominent first. */
  ingredients: Ingredient[];
  routes: Routes;
  /** Ingredients that suit the dish but exceed a limit. Any other unused one is incompatible. */
  omissions: Map<Ingredient, OmissionReason>;
  mainCount: number;
  kcal: number;
  hasUnusualPair: boolean;
  loosePairCount: number;
  /** Whether the steps may take the oven's preheating minutes, keep a delicate food in the pan or let finished food wait. */
  allowsShortcuts: boolean;
}

function isRequirementMet(
  {
    foods,
    minCount = 1,
    maxCount = Infinity,
    minShare = 0,
    maxShare = 1,
    minGrams = 0,
    maxGrams = Infinity,
  }: Requirement,
  ingredients: Ingredient[],
  mainGrams: number,
): boolean {
  const matches = ingredients.filter(ingredient =>
    isSelected(ingredient, foods),
  );
  const grams = sumMainGrams(matches);
  const share = grams / mainGrams;
  return (
    matches.length >= minCount &&
    matches.length <= maxCount &&
    grams >= minGrams &&
    grams <= maxGrams &&
    share >= minShare &&
    share <= maxShare
  );
}

function fitsCookware(
  { method, maxGrams }: Dish,
  ingredients: Ingredient[],
  mainGrams: number,
): boolean {
  // The egg limit is the lowest, so a lighter dish meets them all.
  if (mainGrams <= Math.min(maxGrams, MAX_EGG_GRAMS)) {
    return true;
  }
  const rawProteins = ingredients.filter(
    ingredient => ingredient.isRaw && isSelected(ingredient, PROTEINS),
  );
  const isFried = method === 'pan_fry' || method === 'stir_fry';
  const rawEggs = ingredients.filter(ingredient =>
    isSelected(ingredient, EGGS),
  );
  return (
    mainGrams <= maxGrams &&
    sumMainGrams(rawEggs) <= MAX_EGG_GRAMS &&
    !(
      method === 'stir_fry' &&
      sumMainGrams(
        ingredients.filter(
          ({ mustCook, food }) => mustCook && !food.needsWater,
        ),
      ) > MAX_STIR_FRIED_GRAMS
    ) &&
    !(isFried && sumMainGrams(rawProteins) > MAX_FRIED_PROTEIN_GRAMS)
  );
}

function applyItemLimits(ingredients: Ingredient[]): Ingredient[] {
  const mains = ingredients
    .filter(({ isMain }) => isMain)
    .slice(0, MAX_MAIN_COUNT);
  return mains.length === ingredients.length
    ? mains
    : mains.concat(
        ingredients
          .filter(({ isMain }) => !isMain)
          .slice(0, MAX_FLAVOURING_COUNT),
      );
}

/** Returns the ingredient whose omission saves the most minutes; the later one on a tie. */
function findCostliestIngredient(ingredients: Ingredient[]): Ingredient {
  const reversedIngredients = [...ingredients].reverse();
  const slowestRaw = reversedIngredients
    .filter(({ item }) => item.state === 'raw')
    .sort((a, b) => b.food.cookMinutesRaw - a.food.cookMinutesRaw)[0];
  const lastCooked = reversedIngredients.find(
    ({ item }) => item.state === 'cooked',
  );
  if (!slowestRaw || !lastCooked) {
    return lastCooked ?? slowestRaw;
  }
  // Equally slow foods save time only when all are omitted, so they share that saving.
  const fasterIngredients = ingredients.filter(
    ({ item, food }) =>
      item.state === 'cooked' ||
      food.cookMinutesRaw < slowestRaw.food.cookMinutesRaw,
  );
  const withoutCooked = ingredients.filter(
    ingredient => ingredient !== lastCooked,
  );
  return calculateMinutes(fasterIngredients) <= calculateMinutes(withoutCooked)
    ? slowestRaw
    : lastCooked;
}

/**
 * Chooses the ingredients that `dish` uses, preferring earlier entries of `available`. Returns
 * undefined if they do not make that dish.
 */
export function fitDish(
  dish: Dish,
  available: Ingredient[],
  options: FitOptions,
  allowsUnusualPairs = dish.allowsUnusualPairs,
): Candidate | undefined {
  const { maxMinutes, pairingTable, getRoutes } = options;
  const essentials: Ingredient[] = [];
  for (const { foods, minCount } of dish.requires) {
    if (minCount === 0) {
      continue;
    }
    const essential = available.find(ingredient =>
      isSelected(ingredient, foods),
    );
    if (!essential) {
      return undefined;
    }
    essentials.push(essential);
  }

  // A loose or unusual pair or a second protein is worthwhile only if one dish could use everything.
  const availableMainCount = countMainFoods(available);
  const isShortList = availableMainCount <= MAX_MAIN_COUNT;
  const usualProteinCount = isShortList ? 2 : 1;
  const possibleRoutes = getRoutes(dish);
  const routes: Routes = new Map();
  const unusualIngredients: Ingredient[] = [];
  let compatible: Ingredient[] = [];
  new Set(essentials.concat(available)).forEach(ingredient => {
    const actions = possibleRoutes.get(ingredient);
    const pairing =
      actions &&
      ratePairing(ingredient, compatible, pairingTable, usualProteinCount);
    if (
      actions &&
      (pairing === 'good' ||
        (pairing === 'loose' &&
          (isShortList || essentials.includes(ingredient))) ||
        (pairing === 'unusual' && allowsUnusualPairs && isShortList))
    ) {
      routes.set(ingredient, actions);
      compatible.push(ingredient);
      if (pairing === 'unusual') {
        unusualIngredients.push(ingredient);
      }
    }
  });

  const omissions = new Map<Ingredient, OmissionReason>();
  let ingredients = applyItemLimits(compatible);
  while (ingredients.length > 0 && calculateMinutes(ingredients) > maxMinutes) {
    const costliest = findCostliestIngredient(ingredients);
    omissions.set(costliest, 'exceeds_time_limit');
    compatible = compatible.filter(ingredient => ingredient !== costliest);
    ingredients = applyItemLimits(compatible);
  }
  if (compatible.length > ingredients.length) {
    compatible
      .filter(ingredient => !ingredients.includes(ingredient))
      .forEach(ingredient => omissions.set(ingredient, 'item_limit'));
  }

  const mainCount = countMainFoods(ingredients);
  const hasUnusualPair = unusualIngredients.some(ingredient =>
    ingredients.includes(ingredient),
  );
  if (hasUnusualPair && mainCount < availableMainCount) {
    return fitDish(dish, available, options, false);
  }
  const mainGrams = sumMainGrams(ingredients);
  if (
    !dish.requires.every(requirement =>
      isRequirementMet(requirement, ingredients, mainGrams),
    ) ||
    !fitsCookware(dish, ingredients, mainGrams)
  ) {
    return undefined;
  }
  const usesWater = ingredients.some(ingredient =>
    routes.get(ingredient)?.some(({ text }) => text.includes('{water}')),
  );
  return {
    dish,
    method: usesWater ? 'simmer' : dish.method,
    ingredients: ingredients.sort(compareIngredients),
    routes,
    omissions,
    mainCount,
    kcal: calculateKcal(ingredients),
    hasUnusualPair,
    loosePairCount: countLoosePairs(ingredients, pairingTable),
    allowsShortcuts: false,
  };
}
