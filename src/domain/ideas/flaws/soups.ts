import { calculateShare, sumMainGrams } from '../amounts';
import { ADD_HALF_OF_WATER } from '../dishes/actions/pot';
import {
  MASH,
  ONIONS,
  SAUCES,
  STARCHES,
  TOMATO_BASES,
} from '../dishes/foodSets';
import type { Candidate } from '../fitDish';
import {
  combineSelectors,
  includesFood,
  selectGroups,
  selectRaw,
} from '../selectors';

/** The water for less food than this simmers away. */
const MIN_SOUP_GRAMS = 350;

const SOUP_THICKENERS = combineSelectors(
  selectRaw('bone_in_meat'),
  STARCHES,
  MASH,
  selectGroups(
    'potato',
    'root',
    'squash',
    'bean',
    'lentil',
    'stewing_meat',
    'egg',
    'sweetcorn',
  ),
);
const RAW_POULTRY = selectRaw('poultry');
const DARK_VEGETABLES = selectGroups(
  'mushroom',
  'leafy_green',
  'floret',
  'pea',
);

export function isThinSoup({ dish, ingredients }: Candidate): boolean {
  return (
    dish.actions.includes(ADD_HALF_OF_WATER) &&
    !dish.isBlended &&
    (calculateShare(ingredients, SOUP_THICKENERS) < 0.25 ||
      sumMainGrams(ingredients) < MIN_SOUP_GRAMS) &&
    !includesFood(ingredients, SAUCES) &&
    !(
      includesFood(ingredients, RAW_POULTRY) &&
      includesFood(ingredients, ONIONS)
    )
  );
}

/** Red and green or brown vegetables blend to a muddy colour. */
export function isMuddySoup({ dish, ingredients }: Candidate): boolean {
  return (
    dish.isBlended === true &&
    includesFood(ingredients, TOMATO_BASES) &&
    includesFood(ingredients, DARK_VEGETABLES)
  );
}

/** Mozzarella sets into lumps in a soup. */
export function hasMozzarellaInSoup({ dish, ingredients }: Candidate): boolean {
  return (
    dish.presentation === 'soup' &&
    ingredients.some(({ food }) => food.foodKey === 'mozzarella')
  );
}
