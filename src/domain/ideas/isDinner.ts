import {
  BOILED_EGGS,
  BREAD,
  CHEESES,
  CHIPS,
  EGGS,
  FLATBREADS,
  MEAT_ALTERNATIVES,
  NOODLES,
  PASTA,
  POTATOES,
  PROTEINS,
  PULSES,
  READY_MEALS,
  STARCHES,
} from './dishes/foodSets';
import type { Ingredient } from './ingredients';
import { combineSelectors, isSelected, selectGroups } from './selectors';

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
  return ingredients.some(ingredient =>
    isSelected(ingredient, SUBSTANTIAL_FOODS),
  );
}
