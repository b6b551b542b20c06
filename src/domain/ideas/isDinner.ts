import { sumMainGrams } from './amounts';
import {
  EGGS,
  MEAT_ALTERNATIVES,
  NOODLES,
  PASTA,
  POTATOES,
  PULSES,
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
  selectGroups(
    'poultry',
    'red_meat',
    'bone_in_meat',
    'stewing_meat',
    'mince',
    'patty',
    'sausage',
    'offal',
    'white_fish',
    'oily_fish',
    'shellfish',
    'lentil',
    'root',
    'squash',
    'floret',
    'soft_vegetable',
    'mushroom',
    'tinned_tomato',
    'mash',
    'saucy_dish',
    'soup',
    'grain_dish',
    'baked_dish',
    'finger_food',
  ),
);

/** The least weight at which one vegetable is more than a side dish. */
const MIN_LONE_VEGETABLE_GRAMS = 150;

/** Whether `ingredients` amount to a dinner: two main foods, or one that can stand alone. */
export function isDinner(ingredients: Ingredient[]): boolean {
  const mains = ingredients.filter(
    ingredient => ingredient.isMain && !isSelected(ingredient, ACCOMPANIMENTS),
  );
  if (mains.length !== 1) {
    return mains.some(({ food }) => food.category !== 'fruit');
  }
  return (
    isSelected(mains[0], STANDALONE_FOODS) &&
    (mains[0].food.category !== 'vegetable' ||
      sumMainGrams(mains) >= MIN_LONE_VEGETABLE_GRAMS)
  );
}
