import type { FoodGroup, FoodRef } from '../../foods/types';
import {
  CHIPS,
  COOKED_POTATOES,
  GREENS,
  HARDY_FOODS,
  RAW_MINCE,
} from '../dishes/foodSets';
import type { Heat } from '../dishes/types';
import type { Ingredient } from '../ingredients';
import { isSelected } from '../selectors';

const REHEAT_MINUTES = 3;
const SEAFOOD_REHEAT_MINUTES = 2;
const ROAST_POTATO_REHEAT_MINUTES = 6;
const GRAMS_PER_EXTRA_REHEAT_MINUTE = 400;
const GRAMS_PER_EXTRA_MICROWAVE_MINUTE = 250;
const MAX_EXTRA_REHEAT_MINUTES = 5;
/** Cooked food dries out if it takes all of an oven's added minutes. */
const MAX_ADDED_REHEAT_MINUTES = 3;
const GRAMS_PER_EXTRA_EGG_MINUTE = 200;
const CRISPING_MINUTES = 3;
/** Puts mince into the pan before vegetables that take as long, so that it browns. */
const BROWNING_MINUTES = 3;
const UNCROWDED_PAN_GRAMS = 250;
const UNCROWDED_TRAY_GRAMS = 600;
const GRAMS_PER_CROWDING_MINUTE = 150;
const MAX_CROWDING_MINUTES = 5;
const FIRM_VEGETABLE_GROUPS: FoodGroup[] = [
  'root',
  'onion',
  'stalk',
  'pepper',
  'soft_vegetable',
];

function getOptionalMinutes(
  ingredient: Ingredient,
  { method, optionalMinutes = 0 }: Heat,
): number {
  if (
    isSelected(ingredient, COOKED_POTATOES) ||
    isSelected(ingredient, CHIPS)
  ) {
    return method === 'pan_fry' || method === 'bake' ? CRISPING_MINUTES : 0;
  }
  if (method === 'pan_fry' && isSelected(ingredient, RAW_MINCE)) {
    return Math.max(optionalMinutes, BROWNING_MINUTES);
  }
  return isSelected(ingredient, HARDY_FOODS) ? optionalMinutes : 0;
}

function getReheatMinutes({ foodKey, category }: FoodRef): number {
  if (foodKey === 'roast_potato') {
    return ROAST_POTATO_REHEAT_MINUTES;
  }
  return category === 'fish' ? SEAFOOD_REHEAT_MINUTES : REHEAT_MINUTES;
}

function getRequiredMinutes(
  { food, grams, isRaw }: Ingredient,
  { method, addedMinutes = 0, minFirmVegetableMinutes = 0 }: Heat,
  loadGrams: number,
): number {
  if (isRaw) {
    const bulkMinutes =
      food.group === 'egg' ? Math.floor(grams / GRAMS_PER_EXTRA_EGG_MINUTE) : 0;
    const isFirm = FIRM_VEGETABLE_GROUPS.includes(food.group);
    return Math.max(
      food.cookMinutesRaw + bulkMinutes + addedMinutes,
      isFirm ? minFirmVegetableMinutes : 0,
    );
  }
  // A microwave shares its power among everything in it.
  const bulkMinutes = Math.min(
    Math.floor(
      method === 'reheat'
        ? loadGrams / GRAMS_PER_EXTRA_MICROWAVE_MINUTE
        : grams / GRAMS_PER_EXTRA_REHEAT_MINUTE,
    ),
    MAX_EXTRA_REHEAT_MINUTES,
  );
  return (
    getReheatMinutes(food) +
    bulkMinutes +
    Math.min(addedMinutes, MAX_ADDED_REHEAT_MINUTES)
  );
}

/** Raw vegetables soften more slowly in a full pan or tray, and raw meat cooks more slowly under other food. */
function getCrowdingMinutes(
  ingredient: Ingredient,
  { method }: Heat,
  loadGrams: number,
): number {
  const { food, grams, isRaw } = ingredient;
  const isInOven = method === 'bake';
  const isVegetable =
    food.category === 'vegetable' &&
    !isSelected(ingredient, GREENS) &&
    food.group !== 'tomato';
  const isFriedMeat = food.category === 'meat' && !isInOven;
  if (method === 'simmer' || !isRaw || !(isVegetable || isFriedMeat)) {
    return 0;
  }
  const crowdingGrams = isVegetable ? loadGrams : loadGrams - grams;
  const excessGrams = Math.max(
    0,
    crowdingGrams - (isInOven ? UNCROWDED_TRAY_GRAMS : UNCROWDED_PAN_GRAMS),
  );
  return Math.min(
    Math.round(excessGrams / GRAMS_PER_CROWDING_MINUTE),
    MAX_CROWDING_MINUTES,
  );
}

/** Returns the minutes of `heat` that cook or reheat `ingredient` among `loadGrams` of food. Sauces and spices need none. */
export function getHeatMinutes(
  ingredient: Ingredient,
  heat: Heat,
  loadGrams: number,
  includesOptionalMinutes: boolean,
): number {
  if (!ingredient.isMain) {
    return 0;
  }
  return (
    getRequiredMinutes(ingredient, heat, loadGrams) +
    getCrowdingMinutes(ingredient, heat, loadGrams) +
    (includesOptionalMinutes ? getOptionalMinutes(ingredient, heat) : 0)
  );
}
