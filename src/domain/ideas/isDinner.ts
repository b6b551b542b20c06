import {
  BOILED_EGGS,
  BREAD,
  CHEESES,
  CHIPS,
  EGGS,
  FLATBREADS,
  MEAT_ALTERNATIVES,
  MELTING_CHEESES,
  NOODLES,
  PASTA,
  POTATOES,
  PROTEINS,
  PULSES,
  READY_MEALS,
  SALAD_FRUIT,
  STARCHES,
  TOMATO_BASES,
  VEGETABLES,
} from './dishes/foodSets';
import type { Ingredient } from './ingredients';
import {
  combineSelectors,
  includesFood,
  isSelected,
  selectGroups,
} from './selectors';

/** Foods that only ever accompany a dinner, so they do not count towards one. */
const ACCOMPANIMENTS = selectGroups(
  'sour_citrus',
  'preserved_vegetable',
  'nut',
  'dried_fruit',
  'crunchy_topping',
);

const STANDALONE_FOODS = combineSelectors(
  EGGS,
  MEAT_ALTERNATIVES,
  POTATOES,
  PULSES,
  PASTA,
  NOODLES,
  READY_MEALS,
  selectGroups(
    'poultry',
    'red_meat',
    'bone_in_meat',
    'mince',
    'patty',
    'sausage',
    'offal',
    'white_fish',
    'oily_fish',
    'shellfish',
    'lentil',
    'squash',
    'tinned_tomato',
    'mash',
    'finger_food',
  ),
);

const SUBSTANTIAL_FOODS = combineSelectors(
  STANDALONE_FOODS,
  PROTEINS,
  BOILED_EGGS,
  CHEESES,
  STARCHES,
  CHIPS,
  BREAD,
  FLATBREADS,
);

const FILLING_FOODS = combineSelectors(
  STANDALONE_FOODS,
  PROTEINS,
  BOILED_EGGS,
  STARCHES,
  CHIPS,
  MELTING_CHEESES,
);

/** Foods that keep meat or a starch from being dry. */
const MOIST_FOODS = combineSelectors(
  VEGETABLES,
  POTATOES,
  TOMATO_BASES,
  SALAD_FRUIT,
  READY_MEALS,
  EGGS,
  selectGroups(
    'melting_cheese',
    'crumbly_cheese',
    'soft_cheese',
    'avocado',
    'salad_vegetable',
    'sauced_bean',
    'cooking_sauce',
    'stir_in_sauce',
    'stir_fry_sauce',
    'cold_sauce',
    'cream',
    'stock',
  ),
);

/** Whether `ingredients` amount to a dinner: two main foods, or one that can stand alone. */
export function isDinner(ingredients: Ingredient[]): boolean {
  const mains = ingredients.filter(
    ingredient => ingredient.isMain && !isSelected(ingredient, ACCOMPANIMENTS),
  );
  return mains.length === 1
    ? isSelected(mains[0], STANDALONE_FOODS)
    : mains.some(({ food }) => food.category !== 'fruit');
}

/** Whether `ingredients` include a protein or a starch. */
export function isSubstantial(ingredients: Ingredient[]): boolean {
  return includesFood(ingredients, SUBSTANTIAL_FOODS);
}

/** Whether `ingredients` include a vegetable, cheese, egg or sauce. */
export function isBalanced(ingredients: Ingredient[]): boolean {
  return includesFood(ingredients, MOIST_FOODS);
}

/** Whether `ingredients` would fill a plate without their bread or crumbled cheese. */
export function isFilling(ingredients: Ingredient[]): boolean {
  return includesFood(ingredients, FILLING_FOODS);
}
