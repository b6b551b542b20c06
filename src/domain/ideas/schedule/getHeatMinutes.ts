import { COOKED_POTATOES, HARDY_FOODS } from '../dishes/foodSets';
import type { Heat } from '../dishes/types';
import type { Ingredient } from '../ingredients';
import { isSelected } from '../selectors';

const REHEAT_MINUTES = 3;
const GRAMS_PER_EXTRA_REHEAT_MINUTE = 400;
const MAX_EXTRA_REHEAT_MINUTES = 5;
/** Cooked food dries out if it takes all of an oven's added minutes. */
const MAX_ADDED_REHEAT_MINUTES = 3;
const CRISPING_MINUTES = 3;

function getOptionalMinutes(
  ingredient: Ingredient,
  { method, optionalMinutes = 0 }: Heat,
): number {
  if (isSelected(ingredient, COOKED_POTATOES)) {
    return method === 'pan_fry' || method === 'bake' ? CRISPING_MINUTES : 0;
  }
  return isSelected(ingredient, HARDY_FOODS) ? optionalMinutes : 0;
}

/** Returns the minutes of `heat` that cook or reheat `ingredient`. */
export function getHeatMinutes(
  ingredient: Ingredient,
  heat: Heat,
  includesOptionalMinutes: boolean,
): number {
  const { food, grams, isMain, isRaw } = ingredient;
  if (!isMain) {
    return food.cookMinutesRaw;
  }
  const { addedMinutes = 0 } = heat;
  const requiredMinutes = isRaw
    ? food.cookMinutesRaw + addedMinutes
    : REHEAT_MINUTES +
      Math.min(
        Math.floor(grams / GRAMS_PER_EXTRA_REHEAT_MINUTE),
        MAX_EXTRA_REHEAT_MINUTES,
      ) +
      Math.min(addedMinutes, MAX_ADDED_REHEAT_MINUTES);
  return (
    requiredMinutes +
    (includesOptionalMinutes ? getOptionalMinutes(ingredient, heat) : 0)
  );
}
