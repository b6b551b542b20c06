import type { Ingredient } from './ingredients';
import { isSelected, type Selector } from './selectors';
import type { Basic } from './types';

export const PREPARATION_MINUTES = 5;
const MINUTES_PER_COOKED_ITEM = 3;
/** Raw foods cook in parallel, so their sum is capped at this multiple of the slowest. */
const PARALLEL_COOKING_FACTOR = 1.5;
const KCAL_PER_OIL_ML = 8;
const KCAL_PER_SERVING = 550;
const GRAMS_PER_SERVING = 400;

/** Returns the multiple of `increment` nearest to `value`. Halves round up. */
function roundToIncrement(value: number, increment: number): number {
  return Math.round(value / increment) * increment;
}

function calculateOilMl(mainGrams: number): number {
  return Math.max(5, roundToIncrement(mainGrams / 20, 5));
}

export function sumMainGrams(ingredients: Ingredient[]): number {
  return ingredients.reduce(
    (total, { isMain, grams }) => (isMain ? total + grams : total),
    0,
  );
}

/** Returns the fraction of the main weight of `ingredients` that `foods` selects. */
export function calculateShare(
  ingredients: Ingredient[],
  foods: Selector,
): number {
  return (
    sumMainGrams(
      ingredients.filter(ingredient => isSelected(ingredient, foods)),
    ) / sumMainGrams(ingredients)
  );
}

export function calculateMinutes(ingredients: Ingredient[]): number {
  let rawTotal = 0;
  let rawMaximum = 0;
  let cookedCount = 0;
  ingredients.forEach(({ item, food }) => {
    if (item.state === 'raw') {
      rawTotal += food.cookMinutesRaw;
      rawMaximum = Math.max(rawMaximum, food.cookMinutesRaw);
    } else {
      cookedCount += 1;
    }
  });
  return (
    PREPARATION_MINUTES +
    Math.ceil(Math.min(rawTotal, PARALLEL_COOKING_FACTOR * rawMaximum)) +
    MINUTES_PER_COOKED_ITEM * cookedCount
  );
}

export function calculateBasics(mainGrams: number, hasWater: boolean): Basic[] {
  const basics: Basic[] = [
    { name: 'oil', amount: calculateOilMl(mainGrams), unit: 'ml' },
    {
      name: 'salt',
      amount: Math.max(0.5, roundToIncrement(mainGrams / 200, 0.5)),
      unit: 'g',
    },
    { name: 'water', amount: roundToIncrement(mainGrams * 1.5, 5), unit: 'ml' },
    {
      name: 'seasoning',
      amount: Math.max(0.5, roundToIncrement(mainGrams / 250, 0.25)),
      unit: 'tsp',
    },
  ];
  return basics.filter(({ name }) => hasWater || name !== 'water');
}

/** Returns the energy of the whole dish, including its oil. */
export function calculateKcal(ingredients: Ingredient[]): number {
  const foodKcal =
    ingredients.reduce(
      (total, { grams, food }) => total + grams * food.kcalPer100g,
      0,
    ) / 100;
  const oilKcal = calculateOilMl(sumMainGrams(ingredients)) * KCAL_PER_OIL_ML;
  return roundToIncrement(foodKcal + oilKcal, 10);
}

/** Averages the estimates by energy and by weight, so that neither cheese nor salad skews it. */
export function estimateServingCount(kcal: number, mainGrams: number): number {
  const estimate =
    (kcal / KCAL_PER_SERVING + mainGrams / GRAMS_PER_SERVING) / 2;
  return Math.max(1, Math.round(estimate));
}
